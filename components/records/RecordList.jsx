import Plus from 'lucide-react-native/icons/plus';
import { EmptyState } from '@/components/shell/EmptyState';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { useOverlays } from '@/components/ui/OverlayHost';
import { pickCoat } from '@/lib/herd/face';

/** The list of a profile tab. Its add button opens `addSheet`, above the items or in the empty state. */
export function RecordList({
	animal,
	items,
	addLabel,
	addSheet,
	emptyState,
	header,
	...listProps
}) {
	const { openSheet } = useOverlays();
	const addAction = { label: addLabel, icon: Plus, onPress: () => openSheet(addSheet) };
	return (
		<List
			items={items}
			initialNumToRender={4}
			header={
				items?.length > 0 && (
					<>
						{addSheet && <Button {...addAction} />}
						{header}
					</>
				)
			}
			empty={<EmptyState {...emptyState} coat={pickCoat(animal.id)} action={addAction} />}
			{...listProps}
		/>
	);
}

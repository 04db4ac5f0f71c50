import Plus from 'lucide-react-native/icons/plus';
import { useFormContext } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { NULL_OPTION, SelectField } from '@/components/ui/form/SelectField';
import { useOverlays } from '@/components/ui/OverlayHost';
import { useHerd } from '@/context/HerdProvider';
import { UNGROUPED_NAME } from '@/lib/herd/animalFacts';
import { GroupSheet } from './GroupSheet';

export function createGroupLabels(herd, nullLabel) {
	return {
		[NULL_OPTION]: nullLabel,
		...Object.fromEntries(herd.groups.map((group) => [group.id, group.name])),
	};
}

export function GroupField() {
	const herd = useHerd();
	const { setValue } = useFormContext();
	const { openSheet } = useOverlays();

	function addGroup() {
		openSheet(
			<GroupSheet onSaved={(groupId) => setValue('groupId', groupId, { shouldDirty: true })} />,
		);
	}

	return (
		<SelectField name="groupId" label="Group" labels={createGroupLabels(herd, UNGROUPED_NAME)}>
			<Button
				label="New group"
				icon={Plus}
				variant="link"
				className="-mb-2 self-start"
				onPress={addGroup}
			/>
		</SelectField>
	);
}

import PawPrint from 'lucide-react-native/icons/paw-print';
import { Field, PickerButton } from '@/components/ui/form/Field';
import { Icon } from '@/components/ui/Icon';
import { useOverlays } from '@/components/ui/OverlayHost';
import { useHerd } from '@/context/HerdProvider';
import { isArchived, UNKNOWN_NAME } from '@/lib/herd/animalFacts';
import { AnimalPickerSheet } from './AnimalPickerSheet';
import { Avatar } from './Avatar';

/** Edits the id of one animal, or `null`. */
export function AnimalField({
	placeholder = UNKNOWN_NAME,
	excludedIds,
	preferredSexes,
	...fieldProps
}) {
	const { animalsById } = useHerd();
	const { openSheet } = useOverlays();

	function renderControl({ value, onChange, isInvalid }) {
		const animal = animalsById.get(value);
		const picker = (
			<AnimalPickerSheet
				title={fieldProps.label}
				initialIds={[value]}
				excludedIds={excludedIds}
				preferredSexes={preferredSexes}
				canShowArchived
				onPick={([id]) => onChange(id)}
			/>
		);
		return (
			<PickerButton
				label={fieldProps.label}
				text={animal && isArchived(animal) ? `${animal.name} (archived)` : animal?.name}
				placeholder={placeholder}
				leading={
					animal ? <Avatar animal={animal} size={28} /> : <Icon as={PawPrint} tone="primary" />
				}
				isInvalid={isInvalid}
				onPress={() => openSheet(picker)}
				onClear={() => onChange(null)}
			/>
		);
	}

	return <Field {...fieldProps}>{renderControl}</Field>;
}

import PawPrint from 'lucide-react-native/icons/paw-print';
import { AnimalPickerSheet } from '@/components/animal/AnimalPickerSheet';
import { InstantField } from '@/components/ui/form/DateFields';
import { Field, PickerButton } from '@/components/ui/form/Field';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { NumberField, TextField } from '@/components/ui/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { useOverlays } from '@/components/ui/OverlayHost';
import { BONDING_OUTCOME_LABELS } from '@/constants/options';
import { useHerd } from '@/context/HerdProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { validatePastInstant } from '@/lib/dateValidation';
import { formatCompanionNames } from '@/lib/herd/animalFacts';

/** A new session starts with `previousIds`, because introductions repeat with the same animals. */
export function BondingSheet({ record, animalId = record.animalIds[0], previousIds = [] }) {
	const herd = useHerd();
	const { openSheet } = useOverlays();
	const companions = herd.activeAnimals.filter(
		({ id }) => id !== animalId && previousIds.includes(id),
	);
	const { form, saveRecord } = useRecordForm({
		type: 'bondingSession',
		record,
		newRecord: {
			date: new Date().toISOString(),
			animalIds: [animalId, ...companions.map(({ id }) => id)],
			outcome: 'good',
		},
		validate: ({ date }, currentTime) => ({ date: validatePastInstant(date, currentTime) }),
	});

	function renderCompanions({ value, onChange, isInvalid }) {
		const picker = (
			<AnimalPickerSheet
				title="Who was there?"
				isMultiple
				initialIds={value}
				excludedIds={[animalId]}
				onPick={onChange}
			/>
		);
		return (
			<PickerButton
				label="With"
				text={formatCompanionNames(herd, value, animalId)}
				placeholder="Choose guinea pigs"
				leading={<Icon as={PawPrint} tone="primary" />}
				isInvalid={isInvalid}
				onPress={() => openSheet(picker)}
			/>
		);
	}

	return (
		<EditorSheet
			title={record ? 'Edit session' : 'New bonding session'}
			form={form}
			onSave={saveRecord}
		>
			<Field name="animalIds" label="With">
				{renderCompanions}
			</Field>
			<SegmentedField name="outcome" label="How did it go?" labels={BONDING_OUTCOME_LABELS} />
			<InstantField name="date" label="When" />
			<NumberField name="minutes" label="Duration" suffix="minutes" isInteger />
			<TextField name="notes" label="Notes" multiline />
		</EditorSheet>
	);
}

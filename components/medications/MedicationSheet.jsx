import { DayField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { NumberField, TextField } from '@/components/ui/form/TextField';
import { DOSE_UNIT_LABELS } from '@/constants/options';
import { useAccount } from '@/context/AccountProvider';
import { useToday } from '@/context/ClockProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { createEvenlySpacedTimes, reviseMedication } from '@/lib/care/courses';
import { medicationSchema } from '@/schemas/medication';
import { getRecord } from '@/store/recordReads';
import { DoseTimesField } from './DoseTimesField';

export function MedicationSheet({ record, animalId }) {
	const today = useToday();
	const { store } = useAccount();
	const { form, id, pickChanges } = useRecordForm({
		type: 'medication',
		record,
		newRecord: {
			animalId,
			name: '',
			doseUnit: 'ml',
			dosesPerDay: 1,
			times: createEvenlySpacedTimes(1),
			startDate: today,
		},
	});

	function fillTimes(text) {
		const { success, data: dosesPerDay } = medicationSchema.shape.dosesPerDay.safeParse(text);
		if (!success || dosesPerDay === form.getValues('times').length) return;
		const times =
			dosesPerDay === record?.dosesPerDay ? record.times : createEvenlySpacedTimes(dosesPerDay);
		form.setValue('times', times, { shouldValidate: true });
	}

	async function saveMedication(fields) {
		const storedMedication = (await store.runQuery((scope) => getRecord(scope, id))) ?? record;
		const medication = { ...storedMedication, ...pickChanges(fields), type: 'medication', id };
		await store.saveRecords([reviseMedication(storedMedication, medication, today)]);
	}

	return (
		<EditorSheet
			title={record ? 'Edit medication' : 'New medication'}
			form={form}
			onSave={saveMedication}
		>
			<TextField name="name" label="Medicine" autoFocus={!record} autoCorrect={false} />
			<NumberField
				name="doseAmount"
				label="Dose amount"
				hint={record ? 'A change applies from today.' : 'As your vet prescribed it.'}
			/>
			<SegmentedField name="doseUnit" label="Unit" labels={DOSE_UNIT_LABELS} />
			<NumberField name="dosesPerDay" label="Doses per day" isInteger onValueChange={fillTimes} />
			<DoseTimesField />
			<DayField name="startDate" label="Start date" />
			<DayField name="endDate" label="End date" placeholder="Ongoing" />
			<TextField name="note" label="Note" multiline />
		</EditorSheet>
	);
}

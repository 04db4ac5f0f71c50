import { PhotoField } from '@/components/photos/PhotoField';
import { DayField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { NumberField, TextField } from '@/components/ui/form/TextField';
import { MAX_VISIT_PHOTOS } from '@/constants/limits';
import { useToday } from '@/context/ClockProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listClinics } from '@/store/careReads';

export function VisitSheet({ record, animalId }) {
	const today = useToday();
	const clinics = useStoreQuery({ key: ['clinics'], topics: ['vetVisit'], read: listClinics });
	const { form, saveRecord } = useRecordForm({
		type: 'vetVisit',
		record,
		newRecord: { animalId, date: today, reason: '', attachmentKeys: [] },
	});

	return (
		<EditorSheet
			title={record ? 'Edit vet visit' : 'New vet visit'}
			form={form}
			onSave={saveRecord}
		>
			<TextField name="reason" label="Reason" autoFocus={!record} />
			<DayField name="date" label="Date" />
			<TextField name="clinic" label="Clinic" autoCapitalize="words" suggestions={clinics} />
			<TextField name="diagnosis" label="Diagnosis" multiline />
			<TextField name="treatment" label="Treatment" multiline />
			<NumberField name="cost" label="Cost" />
			<DayField
				name="followUpDate"
				label="Follow-up date"
				placeholder="None"
				hint="You get a reminder that morning."
			/>
			<TextField name="followUpNote" label="Follow-up note" />
			<PhotoField name="attachmentKeys" maxCount={MAX_VISIT_PHOTOS} />
		</EditorSheet>
	);
}

import { DayField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { Notice } from '@/components/ui/Notice';
import { ANIMAL_STATUS_LABELS } from '@/constants/options';
import { useToday } from '@/context/ClockProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { validatePastDay } from '@/lib/dateValidation';

const { active, ...ARCHIVED_STATUS_LABELS } = ANIMAL_STATUS_LABELS;

export function ArchiveSheet({ animal }) {
	const today = useToday();
	const { form, saveRecord } = useRecordForm({
		type: 'animal',
		record: animal,
		extraValues: { status: 'rehomed', statusDate: today },
		validate: ({ statusDate }) => ({ statusDate: validatePastDay(statusDate, today) }),
	});

	return (
		<EditorSheet title={`Archive ${animal.name}`} form={form} onSave={saveRecord}>
			<SegmentedField name="status" label="Reason" labels={ARCHIVED_STATUS_LABELS} />
			<DayField name="statusDate" label="Date" />
			<Notice
				message={`${animal.name} will leave Today and your reminders. Every record and photo stays, under Archived in your herd.`}
			/>
		</EditorSheet>
	);
}

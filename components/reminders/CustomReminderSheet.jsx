import { InstantField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { TextField } from '@/components/ui/form/TextField';
import { REMINDER_REPEAT_LABELS } from '@/constants/options';
import { useToday } from '@/context/ClockProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { addDays, createLocalDate, getLocalTimeOfDay } from '@/lib/dates';
import { validateFutureInstant } from '@/lib/dateValidation';
import { DEFAULT_REMINDER_TIME } from '@/lib/reminders/sourceReminders';

export function CustomReminderSheet({ record }) {
	const today = useToday();
	const { form, saveRecord } = useRecordForm({
		type: 'reminder',
		record,
		newRecord: {
			kind: 'custom',
			title: '',
			fireAt: createLocalDate(addDays(today, 1), DEFAULT_REMINDER_TIME).toISOString(),
			repeat: 'none',
			done: false,
		},
		validate: ({ fireAt, repeat }, currentTime) => ({
			fireAt:
				repeat === 'none' &&
				fireAt !== record?.fireAt &&
				validateFutureInstant(fireAt, currentTime),
		}),
	});

	function saveReminder(fields) {
		const isRescheduled = fields.fireAt !== record?.fireAt || fields.repeat !== record.repeat;
		if (!isRescheduled) return saveRecord(fields);
		return saveRecord({
			...fields,
			done: false,
			time: fields.repeat === 'daily' ? getLocalTimeOfDay(fields.fireAt) : null,
		});
	}

	return (
		<EditorSheet
			title={record ? 'Edit reminder' : 'New reminder'}
			form={form}
			onSave={saveReminder}
		>
			<TextField name="title" label="Title" autoFocus={!record} />
			<InstantField name="fireAt" label="When" />
			<SegmentedField name="repeat" label="Repeat" labels={REMINDER_REPEAT_LABELS} />
		</EditorSheet>
	);
}

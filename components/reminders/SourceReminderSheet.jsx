import { DayField, TimeField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/context/AccountProvider';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createLocalDate } from '@/lib/dates';
import { validateFutureInstant } from '@/lib/dateValidation';
import { getRecordNoun } from '@/lib/recordText';
import { createOverride } from '@/lib/reminders/reminders';
import { daySchema, timeOfDaySchema } from '@/schemas/fields';
import { reminderSchema } from '@/schemas/reminder';

const formSchema = reminderSchema
	.pick({ title: true })
	.extend({ day: daySchema, time: timeOfDaySchema });

export function SourceReminderSheet({ reminder }) {
	const { store } = useAccount();
	const { title, day, time } = reminder;
	const form = useSchemaForm({
		schema: formSchema,
		defaultValues: { title, day, time },
		validate: (values, currentTime) => ({
			day:
				reminder.repeat === 'none' &&
				(values.day !== day || values.time !== time) &&
				validateFutureInstant(createLocalDate(values.day, values.time), currentTime),
		}),
	});

	function saveReminder(changes) {
		return store.saveRecords([
			createOverride(reminder, { ...changes, done: reminder.done && changes.day === day }),
		]);
	}

	return (
		<EditorSheet title="Edit reminder" form={form} onSave={saveReminder}>
			<TextField name="title" label="Title" />
			{reminder.repeat === 'none' && <DayField name="day" label="Date" />}
			<TimeField name="time" label="Time" />
			<Notice
				message={`This changes only the reminder, not the ${getRecordNoun(reminder.source.type)}. If that moves, the reminder moves with it.`}
			/>
		</EditorSheet>
	);
}

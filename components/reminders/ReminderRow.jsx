import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pill from 'lucide-react-native/icons/pill';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { DELETE_ACTION, useRecordActions } from '@/components/records/useRecordActions';
import { MenuButton } from '@/components/ui/MenuButton';
import { ActionRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { formatFrequency } from '@/lib/care/tasks';
import { formatRelativeDay, formatTimeOfDay } from '@/lib/dateFormat';
import { createDoneEdits, createReminderEdit } from '@/lib/reminders/occurrences';
import { joinDetails } from '@/lib/textFormat';
import { CustomReminderSheet } from './CustomReminderSheet';
import { SourceReminderSheet } from './SourceReminderSheet';

const KIND_ICONS = {
	followup: Stethoscope,
	medication: Pill,
	task: ListChecks,
	due: Baby,
	custom: Bell,
};

export function ReminderRow({ reminder, day }) {
	const today = useToday();
	const { createEditAction, createUndoableDeleteAction, saveWithToast } = useRecordActions();
	const { title, source, record, done } = reminder;
	const isRepeating = reminder.repeat !== 'none';

	function saveChanges(changes, message) {
		return saveWithToast([createReminderEdit(reminder, changes)], message, [
			createReminderEdit(reminder, {}),
		]);
	}

	function markDone() {
		const { edit, undoEdit } = createDoneEdits(reminder, day, new Date().toISOString());
		return saveWithToast([edit], `Done: ${title}`, [undoEdit]);
	}

	const editAction = createEditAction(
		source ? <SourceReminderSheet reminder={reminder} /> : <CustomReminderSheet record={record} />,
	);
	const actions = [
		// A dose or a task cannot be recorded for a future day.
		!done &&
			(!isRepeating || day === today) && { label: 'Mark done', icon: Check, onPress: markDone },
		done && {
			label: 'Mark not done',
			icon: RotateCcw,
			onPress: () => saveChanges({ done: false }, 'Reminder reopened'),
		},
		editAction,
		source
			? { ...DELETE_ACTION, onPress: () => saveChanges({ dismissed: true }, 'Reminder deleted') }
			: createUndoableDeleteAction(record),
	];

	return (
		<ActionRow
			icon={done ? Check : KIND_ICONS[reminder.kind]}
			title={title}
			detail={joinDetails([
				(done || day < today) && formatRelativeDay(day, today),
				formatTimeOfDay(reminder.time),
				isRepeating && formatFrequency(reminder.weekdays),
				reminder.detail,
			])}
			control={<MenuButton title={title} actions={actions} />}
			onPress={source ? () => router.navigate(reminder.path) : editAction.onPress}
		/>
	);
}

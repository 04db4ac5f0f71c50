import Bell from 'lucide-react-native/icons/bell';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useRecordActions } from '@/components/records/useRecordActions';
import { EmptyState } from '@/components/shell/EmptyState';
import { FirstPullGate } from '@/components/shell/FirstPullGate';
import { Button, IconButton } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { useOverlays } from '@/components/ui/OverlayHost';
import { Screen, TitleBar } from '@/components/ui/Screen';
import { runAction } from '@/components/ui/toast';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { formatRelativeDay } from '@/lib/dateFormat';
import { buildAgenda, createReminderEdit } from '@/lib/reminders/occurrences';
import { formatCount } from '@/lib/textFormat';
import { readReminderRecords, REMINDER_TOPICS } from '@/store/careReads';
import { CustomReminderSheet } from './CustomReminderSheet';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { NotificationProblemNotice } from './NotificationProblemNotice';
import { ReminderRow } from './ReminderRow';

function getSectionTitle({ reminder, day }, today) {
	if (reminder.done) return 'Done';
	return day < today ? 'Overdue' : formatRelativeDay(day, today);
}

function RestoreRemindersButton({ reminders }) {
	const { saveWithToast } = useRecordActions();
	const edits = reminders.map((reminder) => createReminderEdit(reminder, { dismissed: false }));
	return (
		<Button
			label={`Bring back ${formatCount(reminders.length, 'deleted reminder')}`}
			variant="link"
			onPress={() => runAction(() => saveWithToast(edits, 'Back in your list'))}
		/>
	);
}

export function RemindersScreen() {
	const herd = useHerd();
	const today = useToday();
	const { openSheet } = useOverlays();
	const records = useStoreQuery({
		key: ['reminderRecords', today],
		topics: REMINDER_TOPICS,
		read: readReminderRecords,
	});
	const agenda = useMemo(
		() => records && buildAgenda({ herd, ...records }, today),
		[herd, records, today],
	);
	const addReminder = () => openSheet(<CustomReminderSheet />);

	return (
		<Screen hasTabBar>
			<TitleBar title="Reminders">
				<IconButton label="New reminder" icon={CirclePlus} size={30} onPress={addReminder} />
			</TitleBar>
			<List
				items={agenda?.items}
				renderItem={({ reminder, day }) => <ReminderRow reminder={reminder} day={day} />}
				getSection={(item) => getSectionTitle(item, today)}
				isJoined
				header={<NotificationProblemNotice />}
				footer={
					<>
						{agenda?.dismissedReminders.length > 0 && (
							<RestoreRemindersButton reminders={agenda.dismissedReminders} />
						)}
						{agenda?.items.length > 0 && <ExactAlarmNotice />}
					</>
				}
				empty={
					<FirstPullGate>
						<EmptyState
							icon={Bell}
							title="Nothing coming up"
							message="Doses, follow-ups and due dates appear here by themselves. You can add your own too."
							action={{ label: 'Add reminder', icon: Plus, onPress: addReminder }}
						/>
					</FirstPullGate>
				}
			/>
		</Screen>
	);
}

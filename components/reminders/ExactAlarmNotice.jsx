import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { Notice } from '@/components/ui/Notice';
import { runAction } from '@/components/ui/toast';
import { useAccount } from '@/context/AccountProvider';
import { hasExactAlarmSetting, openExactAlarmSetting } from '@/device/exactAlarms';

/** Expo cannot read the setting, so the notice stays after the owner has switched it on. */
export function ExactAlarmNotice() {
	const { notificationScheduler } = useAccount();
	if (!hasExactAlarmSetting()) return null;

	async function openSetting() {
		await openExactAlarmSetting();
		// An alarm that was scheduled as inexact stays inexact.
		notificationScheduler.invalidateSchedule();
	}

	return (
		<Notice
			icon={AlarmClock}
			message="Android can ring late unless Cavy Keep is allowed under Alarms & reminders."
			action={{ label: 'Check the setting', onPress: () => runAction(openSetting) }}
		/>
	);
}

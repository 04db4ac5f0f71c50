import BellOff from 'lucide-react-native/icons/bell-off';
import { useSyncExternalStore } from 'react';
import { Notice } from '@/components/ui/Notice';
import { runAction } from '@/components/ui/toast';
import { useAccount } from '@/context/AccountProvider';
import { useServices } from '@/context/ServicesProvider';

export function NotificationProblemNotice() {
	const { notifications } = useServices();
	const { notificationScheduler } = useAccount();
	const problem = useSyncExternalStore(
		notificationScheduler.problem.subscribe,
		notificationScheduler.problem.getValue,
	);
	if (!problem) return null;

	const content = {
		denied: {
			title: 'Notifications are off',
			action: { label: 'Open settings', onPress: () => runAction(notifications.openSettings) },
		},
		failed: {
			title: 'Notifications couldn’t be set',
			action: { label: 'Try again', onPress: notificationScheduler.scheduleReconciliation },
		},
	};
	return (
		<Notice
			tone="warning"
			icon={BellOff}
			message="Your reminders are still listed in the app, but they won’t ring."
			{...content[problem]}
		/>
	);
}

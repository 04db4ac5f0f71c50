import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'reminders';

function convertPermission({ granted, canAskAgain }) {
	return { isGranted: granted, canRequest: canAskAgain };
}

export const notifications = {
	async getPermission() {
		// Android 13 shows its prompt only once a channel exists. iOS ignores the call.
		await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
			name: 'Reminders',
			importance: Notifications.AndroidImportance.HIGH,
		});
		return convertPermission(await Notifications.getPermissionsAsync());
	},

	async requestPermission() {
		return convertPermission(await Notifications.requestPermissionsAsync());
	},

	openSettings: () => Linking.openSettings(),

	async listScheduledIds() {
		const requests = await Notifications.getAllScheduledNotificationsAsync();
		return requests.map((request) => request.identifier);
	},

	async scheduleNotification({ id, fireTime, title, body, path }) {
		await Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title, body, sound: true, data: { path } },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date: fireTime,
				channelId: CHANNEL_ID,
			},
		});
	},

	cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

	async clearNotifications() {
		await Notifications.cancelAllScheduledNotificationsAsync();
		await Notifications.dismissAllNotificationsAsync();
	},

	/** Displays notifications in the foreground too, and calls `listener(path)` when one is tapped. */
	subscribeToTaps(listener) {
		Notifications.setNotificationHandler({
			handleNotification: async () => ({
				shouldShowBanner: true,
				shouldShowList: true,
				shouldPlaySound: true,
				shouldSetBadge: false,
			}),
		});
		function handleResponse(response) {
			Notifications.clearLastNotificationResponse();
			listener(response.notification.request.content.data.path);
		}
		const launchResponse = Notifications.getLastNotificationResponse();
		if (launchResponse) handleResponse(launchResponse);
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		return () => subscription.remove();
	},
};

import { Platform } from 'react-native';
import { hasExactAlarmSetting } from '@/device/exactAlarms';
import { notifications } from '@/device/notifications';
import { notificationModules } from './support/notificationModules';

const {
	ExpoNotificationChannelManager,
	ExpoNotificationPresenter,
	ExpoNotificationScheduler,
	ExpoNotificationsEmitter,
} = notificationModules;

test('a notification reaches the native scheduler with a date trigger and the channel', async () => {
	const fireTime = Date.UTC(2030, 0, 1);
	await notifications.scheduleNotification({
		id: 'id',
		fireTime,
		title: 'Hay',
		body: 'All groups',
		path: '/today',
	});
	expect(ExpoNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
		'id',
		expect.objectContaining({ title: 'Hay', data: { path: '/today' } }),
		{ type: 'date', timestamp: fireTime, channelId: 'reminders' },
	);
});

test('reading the permission creates the channel, on Android only', async () => {
	await notifications.getPermission();
	const channelIds = ExpoNotificationChannelManager.setNotificationChannelAsync.mock.calls.map(
		([id]) => id,
	);
	expect(channelIds).toEqual(Platform.select({ android: ['reminders'], ios: [] }));
});

test('a permission that has never been asked for can be requested', async () => {
	expect(await notifications.getPermission()).toEqual({ isGranted: false, canRequest: true });
});

test('an accepted prompt grants the permission', async () => {
	expect(await notifications.requestPermission()).toMatchObject({ isGranted: true });
});

test('clearing removes the scheduled and the delivered notifications', async () => {
	await notifications.clearNotifications();
	expect(ExpoNotificationScheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
	expect(ExpoNotificationPresenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that launched the app reports its path', () => {
	const listener = jest.fn();
	ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValueOnce({
		notification: { request: { content: { data: { path: '/today' } } } },
	});
	notifications.subscribeToTaps(listener);
	expect(listener).toHaveBeenCalledWith('/today');
});

test.each([
	[30, false],
	[34, Platform.OS === 'android'],
])('on system version %i, having an exact alarm setting is %s', (version, expected) => {
	jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
	expect(hasExactAlarmSetting()).toBe(expected);
});

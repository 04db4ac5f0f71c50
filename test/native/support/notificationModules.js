// Android 13 reports `denied` before it has ever prompted.
const INITIAL_PERMISSION = { status: 'denied', granted: false, canAskAgain: true };

/** The native side of expo-notifications, so that its JavaScript runs unmocked. */
export const notificationModules = {
	ExpoNotificationChannelGroupManager: {},
	ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
	ExpoNotificationPermissionsModule: {
		getPermissionsAsync: async () => INITIAL_PERMISSION,
		requestPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
	},
	ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
	ExpoNotificationScheduler: {
		scheduleNotificationAsync: jest.fn(),
		getAllScheduledNotificationsAsync: async () => [],
		cancelAllScheduledNotificationsAsync: jest.fn(),
	},
	ExpoNotificationsEmitter: {
		removeListeners: () => {},
		getLastNotificationResponse: jest.fn(),
		clearLastNotificationResponse: jest.fn(),
	},
	ExpoTopicSubscriptionModule: {},
};

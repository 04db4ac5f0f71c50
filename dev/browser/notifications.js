import { UserFacingError } from '@/lib/errors';

const STORAGE_KEY = 'scheduledNotifications';
const POLL_INTERVAL_MS = 1000;

function loadSchedule() {
	return JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? [];
}

function saveSchedule(schedule) {
	localStorage.setItem(STORAGE_KEY, JSON.stringify(schedule));
}

function cancelNotification(id) {
	saveSchedule(loadSchedule().filter((notification) => notification.id !== id));
}

async function getPermission() {
	const { state } = await navigator.permissions.query({ name: 'notifications' });
	return { isGranted: state === 'granted', canRequest: state === 'prompt' };
}

/** Implements `device/notifications.js` with Web Notifications, which fire while the tab is open. */
export const notifications = {
	getPermission,
	requestPermission: () => Notification.requestPermission().then(getPermission),
	openSettings() {
		throw new UserFacingError('Allow notifications from the icon beside the address bar.');
	},
	listScheduledIds: async () => loadSchedule().map((notification) => notification.id),
	scheduleNotification: async (notification) => saveSchedule([...loadSchedule(), notification]),
	cancelNotification,
	clearNotifications: async () => localStorage.removeItem(STORAGE_KEY),
	subscribeToTaps(listener) {
		const intervalId = setInterval(() => {
			for (const { id, title, body, path, fireTime } of loadSchedule()) {
				if (fireTime > Date.now()) continue;
				cancelNotification(id);
				new Notification(title, { body }).addEventListener('click', () => listener(path));
			}
		}, POLL_INTERVAL_MS);
		return () => clearInterval(intervalId);
	},
};

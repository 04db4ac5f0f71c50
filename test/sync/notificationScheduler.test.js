import { jest } from '@jest/globals';
import { createNotificationScheduler } from '../../sync/notificationScheduler.js';
import { createPhone } from '../support/phone.js';
import { createRecord } from '../support/records.js';

const reminder = createRecord('reminder', { fireAt: '2026-06-02T09:00:00.000Z' });
let phone;
let permission;
let scheduledById;
let notifications;
let scheduler;

beforeEach(async () => {
	phone = await createPhone({ getCurrentTime: () => Date.parse('2026-06-01T12:00Z') });
	permission = { isGranted: true };
	scheduledById = new Map();
	notifications = {
		getPermission: async () => permission,
		requestPermission: jest.fn(async () => permission),
		listScheduledIds: async () => [...scheduledById.keys()],
		scheduleNotification: jest.fn(async (notification) =>
			scheduledById.set(notification.id, notification),
		),
		cancelNotification: async (id) => scheduledById.delete(id),
	};
	jest.useFakeTimers();
	scheduler = createNotificationScheduler({ store: phone.store, notifications });
	scheduler.startScheduler();
});

afterEach(() => {
	jest.useRealTimers();
});

async function saveAndReconcile(record) {
	await phone.saveRecords(record);
	await jest.runAllTimersAsync();
}

test('replaces the notification of an edited reminder', async () => {
	await saveAndReconcile(reminder);
	await saveAndReconcile({ ...reminder, title: 'Order hay' });
	expect([...scheduledById.values()]).toMatchObject([{ title: 'Order hay' }]);
});

test('leaves an unchanged notification scheduled', async () => {
	await saveAndReconcile(reminder);
	await saveAndReconcile(createRecord('animal'));
	expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('cancels another owner’s notifications on start', async () => {
	scheduledById.set('other', {});
	await jest.runAllTimersAsync();
	expect(scheduledById.size).toBe(0);
});

test('reports a scheduling failure', async () => {
	notifications.scheduleNotification.mockRejectedValue(new Error('unavailable'));
	await saveAndReconcile(reminder);
	expect(scheduler.problem.getValue()).toBe('failed');
});

describe('without permission', () => {
	beforeEach(() => {
		permission = { isGranted: false, canRequest: true };
	});

	test('does not ask before a reminder needs it', async () => {
		await saveAndReconcile(createRecord('animal'));
		expect(notifications.requestPermission).not.toHaveBeenCalled();
	});

	test('asks once and then reports the refusal', async () => {
		await saveAndReconcile(reminder);
		await saveAndReconcile(reminder);
		expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
		expect(scheduler.problem.getValue()).toBe('denied');
	});
});

test('schedules an unchanged notification again after the schedule is invalidated', async () => {
	await saveAndReconcile(reminder);
	scheduler.invalidateSchedule();
	await saveAndReconcile(reminder);
	expect(notifications.scheduleNotification).toHaveBeenCalledTimes(2);
});

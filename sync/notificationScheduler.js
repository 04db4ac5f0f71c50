import pLimit from 'p-limit';
import { buildHerd } from '../lib/herd/herd.js';
import { createObservable } from '../lib/observable.js';
import { planNotifications } from '../lib/reminders/notificationPlan.js';
import { readReminderRecords, REMINDER_TOPICS } from '../store/careReads.js';
import { HERD_TOPICS, readHerdRecords } from '../store/herdReads.js';
import { getLocalValue, setLocalValue } from '../store/localValues.js';

const DEBOUNCE_MS = 400;
const TOPICS = [...HERD_TOPICS, ...REMINDER_TOPICS];

async function readPlan(scope) {
	const herd = buildHerd(await readHerdRecords(scope));
	return planNotifications({ herd, ...(await readReminderRecords(scope)) }, scope.currentTime);
}

/**
 * Keeps the phone's scheduled notifications equal to the plan for the stored records. Its `problem` is
 * `denied`, `failed` or `null`.
 */
export function createNotificationScheduler({ store, notifications }) {
	const enqueue = pLimit(1);
	const problem = createObservable(null);
	let timeoutId;
	let isScheduleStale = false;
	let unsubscribeFromStore = null;

	async function applyPlan(plan) {
		const scheduledIds = await notifications.listScheduledIds();
		const currentIds = isScheduleStale
			? []
			: plan.map(({ id }) => id).filter((id) => scheduledIds.includes(id));
		isScheduleStale = false;
		for (const id of scheduledIds) {
			if (!currentIds.includes(id)) await notifications.cancelNotification(id);
		}
		for (const notification of plan) {
			if (!currentIds.includes(notification.id))
				await notifications.scheduleNotification(notification);
		}
	}

	/** Makes the next reconciliation schedule every notification again. */
	function invalidateSchedule() {
		isScheduleStale = true;
	}

	/** Asks once, when the first reminder needs it. Android would allow a second prompt after a refusal. */
	async function handleMissingPermission(permission, plan) {
		const hasAsked = await store.runQuery((scope) =>
			getLocalValue(scope, 'hasRequestedNotifications'),
		);
		if (hasAsked || !permission.canRequest) {
			problem.setValue('denied');
		} else if (plan.length > 0) {
			await store.runTransaction((scope) =>
				setLocalValue(scope, 'hasRequestedNotifications', true),
			);
			// Not awaited, because the prompt can stay open indefinitely.
			notifications.requestPermission().then(scheduleReconciliation, reportFailure);
		}
	}

	async function reconcileSchedule() {
		const plan = await store.runQuery(readPlan);
		const permission = await notifications.getPermission();
		// Without permission, another owner's schedule must still be cleared.
		await applyPlan(permission.isGranted ? plan : []);
		if (permission.isGranted) problem.setValue(null);
		else await handleMissingPermission(permission, plan);
	}

	function reportFailure() {
		problem.setValue('failed');
	}

	function scheduleReconciliation() {
		clearTimeout(timeoutId);
		if (!unsubscribeFromStore) return;
		timeoutId = setTimeout(() => enqueue(reconcileSchedule).catch(reportFailure), DEBOUNCE_MS);
	}

	function startScheduler() {
		unsubscribeFromStore = store.subscribeToChanges((changes) => {
			if (TOPICS.some((topic) => changes.has(topic))) scheduleReconciliation();
		});
		scheduleReconciliation();
	}

	/** Resolves once the running reconciliation has ended. */
	async function stopScheduler() {
		unsubscribeFromStore?.();
		unsubscribeFromStore = null;
		clearTimeout(timeoutId);
		await enqueue(() => {});
	}

	return { problem, startScheduler, stopScheduler, scheduleReconciliation, invalidateSchedule };
}

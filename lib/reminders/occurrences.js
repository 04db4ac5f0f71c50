import { createDoseRecord, listDoses } from '../care/doses.js';
import { createCompletion, matchesWeekdays } from '../care/tasks.js';
import { sortByKey } from '../collections.js';
import { addDays } from '../dates.js';
import { createOverride, listReminders } from './reminders.js';

/** How long a done reminder or a past follow-up stays in the list. */
export const RECENT_DAY_COUNT = 30;

function isDoneToday({ source, dose, doneDay }, { doseRecords, completions }, today) {
	if (!source) return doneDay === today;
	if (!dose) return completions.some(({ taskId, date }) => taskId === source.id && date === today);
	return !listDoses(source, today, doseRecords).some(
		({ slot, record }) => slot === dose.slot && !record,
	);
}

/** Lists up to `maxCount` days on which `reminder` is still to do. A repeating one starts at `today`. */
export function listPendingDays(reminder, { records, today, maxCount }) {
	if (reminder.done || reminder.dismissed) return [];
	if (reminder.repeat === 'none') return [reminder.day];

	const days = [];
	for (
		let day = reminder.day > today ? reminder.day : today;
		days.length < maxCount;
		day = addDays(day, 1)
	) {
		if (reminder.lastDay && day > reminder.lastDay) break;
		const isDone = day === today && isDoneToday(reminder, records, today);
		if (matchesWeekdays(reminder.weekdays, day) && !isDone) days.push(day);
	}
	return days;
}

/**
 * Returns the content of the Reminders screen: `items` holds the next `{ id, reminder, day }` of each
 * pending reminder in time order, followed by the recently done ones.
 */
export function buildAgenda(records, today) {
	const reminders = listReminders(records, today);
	const pendingItems = reminders.flatMap((reminder) =>
		listPendingDays(reminder, { records, today, maxCount: 1 }).map((day) => ({
			id: reminder.id,
			reminder,
			day,
		})),
	);
	const doneItems = reminders
		.filter(
			({ done, dismissed, day }) => done && !dismissed && day >= addDays(today, -RECENT_DAY_COUNT),
		)
		.map((reminder) => ({ id: reminder.id, reminder, day: reminder.day }));
	return {
		items: [
			...sortByKey(
				pendingItems,
				({ day, reminder }) => `${day} ${reminder.time} ${reminder.title}`,
			),
			...doneItems,
		],
		dismissedReminders: reminders.filter((reminder) => reminder.dismissed),
	};
}

/** Returns the edit that applies `changes` to a reminder of any kind. */
export function createReminderEdit(reminder, changes) {
	return reminder.source ? createOverride(reminder, changes) : { ...reminder.record, ...changes };
}

/** Returns the `edit` that marks `reminder` done on `day`, and its `undoEdit`. */
export function createDoneEdits(reminder, day, doneAt) {
	const { source, dose, repeat } = reminder;
	if (repeat === 'none') {
		return {
			edit: createReminderEdit(reminder, { done: true }),
			undoEdit: createReminderEdit(reminder, { done: false }),
		};
	}
	if (!source) {
		return {
			edit: createReminderEdit(reminder, { doneDay: day }),
			undoEdit: createReminderEdit(reminder, { doneDay: null }),
		};
	}
	const edit = dose
		? createDoseRecord(source, day, dose, doneAt)
		: createCompletion(source, day, doneAt);
	return { edit, undoEdit: { ...edit, deleted: true } };
}

import { indexById } from '../collections.js';
import { createLocalDate, getLocalDay, getLocalTimeOfDay } from '../dates.js';
import { listSourceReminders } from './sourceReminders.js';

export const REMINDERS_PATH = '/reminders';

function getStoredSchedule({ fireAt, time }) {
	return { day: getLocalDay(fireAt), time: time ?? getLocalTimeOfDay(fireAt) };
}

/** Differs after the source is rescheduled, also when it returns to an earlier date or time. */
function getSourceSchedule({ repeat, day, time, source }) {
	return `${repeat === 'none' ? day : time}/${source.rescheduledAt ?? 'initial'}`;
}

/** The owner's title always stays. Their other changes stay until the source is rescheduled. */
function applyOverride(original, override) {
	const reminder = { ...original, original, done: false, dismissed: false };
	if (!override) return reminder;

	const title = override.title === override.sourceTitle ? original.title : override.title;
	if (override.sourceSchedule !== getSourceSchedule(original)) return { ...reminder, title };

	const { day, time } = getStoredSchedule(override);
	return {
		...reminder,
		title,
		dismissed: Boolean(override.dismissed),
		done: override.done,
		day: original.repeat === 'none' ? day : original.day,
		time,
	};
}

/** Returns the record that stores `changes` to a reminder that has a source. */
export function createOverride(reminder, changes) {
	const { id, kind, source, original, repeat, title, day, time, done, dismissed } = {
		...reminder,
		...changes,
	};
	return {
		type: 'reminder',
		id,
		kind,
		sourceId: source.id,
		title,
		fireAt: createLocalDate(day, time).toISOString(),
		repeat,
		done,
		dismissed,
		sourceTitle: original.title,
		sourceSchedule: getSourceSchedule(original),
		time,
	};
}

function convertCustomRecord(record) {
	return {
		...record,
		record,
		...getStoredSchedule(record),
		weekdays: [],
		path: REMINDERS_PATH,
	};
}

/**
 * Lists every reminder as `{ id, kind, title, detail, day, time, repeat, weekdays, lastDay, done,
 * dismissed, path }`, with either its `source` or, when it is custom, its own `record`.
 */
export function listReminders(records, today) {
	const overridesById = indexById(records.reminders);
	return [
		...listSourceReminders(records, today).map((reminder) =>
			applyOverride(reminder, overridesById.get(reminder.id)),
		),
		...records.reminders
			.filter((record) => record.kind === 'custom' || !record.sourceId)
			.map(convertCustomRecord),
	];
}

import { indexById } from '../collections.js';
import { createLocalDate, getLocalDay, getLocalTimeOfDay } from '../dates.js';
import { listSourceReminders } from './sourceReminders.js';

export const REMINDERS_PATH = '/reminders';

function getStoredSchedule({ fireAt, time }) {
	return { day: getLocalDay(fireAt), time: time ?? getLocalTimeOfDay(fireAt) };
}

/** The part of the source that decides when its reminder fires. */
function getSourceSchedule({ repeat, day, time }) {
	return repeat === 'none' ? day : time;
}

/**
 * The owner's title always stays. Their date and time stay until the source is rescheduled, which also
 * makes a one-off reminder new again: neither done nor deleted.
 */
function applyOverride(original, override) {
	const reminder = { ...original, original, done: false, dismissed: false };
	if (!override) return reminder;

	const isOneOff = original.repeat === 'none';
	const title = override.title === override.sourceTitle ? original.title : override.title;
	const dismissed = Boolean(override.dismissed);
	if (override.sourceSchedule !== getSourceSchedule(original)) {
		return { ...reminder, title, dismissed: dismissed && !isOneOff };
	}
	const { day, time } = getStoredSchedule(override);
	return {
		...reminder,
		title,
		dismissed,
		done: override.done,
		day: isOneOff ? day : original.day,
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

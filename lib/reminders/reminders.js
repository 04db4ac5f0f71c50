import { indexById } from '../collections.js';
import {
	addDays,
	countDaysBetween,
	createLocalDate,
	getLocalDay,
	getLocalTimeOfDay,
	getMinuteOfDay,
	shiftTimeOfDay,
} from '../dates.js';
import { listSourceReminders } from './sourceReminders.js';

export const REMINDERS_PATH = '/reminders';

/** A changed time is kept as an offset, so the reminder still moves with its source. */
function applyOverride(original, override) {
	if (!override) return { ...original, original, done: false, dismissed: false };
	return {
		...original,
		original,
		title: override.title === override.sourceTitle ? original.title : override.title,
		day: addDays(original.day, override.offsetDays ?? 0),
		time: shiftTimeOfDay(original.time, override.offsetMinutes ?? 0),
		done: override.done && override.sourceDay === original.day,
		dismissed: Boolean(override.dismissed),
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
		sourceDay: original.day,
		offsetDays: countDaysBetween(original.day, day),
		offsetMinutes: getMinuteOfDay(time) - getMinuteOfDay(original.time),
	};
}

function convertCustomRecord(record) {
	return {
		...record,
		record,
		day: getLocalDay(record.fireAt),
		time: record.time ?? getLocalTimeOfDay(record.fireAt),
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

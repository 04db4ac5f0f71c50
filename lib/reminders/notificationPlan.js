import { groupItems, sortByKey } from '../collections.js';
import { createLocalDate, getLocalDay } from '../dates.js';
import { formatCount, formatList } from '../textFormat.js';
import { listPendingDays } from './occurrences.js';
import { listReminders, REMINDERS_PATH } from './reminders.js';

/** iOS discards pending notifications beyond this number. */
export const MAX_NOTIFICATIONS = 64;

const MAX_LISTED_TITLES = 6;
const REOPEN_MESSAGE = 'Open Cavy Keep to keep your reminders coming.';

function describeReminders(reminders) {
	if (reminders.length === 1) {
		const [{ title, detail = '', path }] = reminders;
		return { title, body: detail, path };
	}
	const titles = reminders.slice(0, MAX_LISTED_TITLES).map((reminder) => reminder.title);
	if (reminders.length > titles.length) titles.push(`${reminders.length - titles.length} more`);
	const areAllOnChecklist = reminders.every(({ kind }) => kind === 'medication' || kind === 'task');
	return {
		title: formatCount(reminders.length, 'reminder'),
		body: formatList(titles),
		path: areAllOnChecklist ? '/today' : REMINDERS_PATH,
	};
}

/**
 * Lists the `{ id, fireTime, title, body, path }` that the phone should have scheduled, soonest first.
 * Reminders due in the same minute share a notification. The id encodes the content, so comparing ids
 * finds every difference from the current schedule.
 */
export function planNotifications(records, currentTime) {
	const today = getLocalDay(currentTime);
	// One more day for a time that has passed today, and one to detect that the limit is exceeded.
	const options = { today, records, maxCount: MAX_NOTIFICATIONS + 2 };
	const occurrences = listReminders(records, today)
		.flatMap((reminder) =>
			listPendingDays(reminder, options).map((day) => ({
				reminder,
				fireTime: createLocalDate(day, reminder.time).getTime(),
			})),
		)
		.filter(({ fireTime }) => fireTime > currentTime);
	const groups = sortByKey(
		groupItems(occurrences, ({ fireTime }) => fireTime),
		([fireTime]) => fireTime,
	);

	return groups.slice(0, MAX_NOTIFICATIONS).map(([fireTime, group], index) => {
		const notification = { fireTime, ...describeReminders(group.map(({ reminder }) => reminder)) };
		if (index === MAX_NOTIFICATIONS - 1 && groups.length > MAX_NOTIFICATIONS) {
			notification.body = `${notification.body}\n${REOPEN_MESSAGE}`.trim();
		}
		return { id: JSON.stringify(notification), ...notification };
	});
}

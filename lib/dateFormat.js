import {
	addDays,
	countDaysBetween,
	getLocalDay,
	getLocalTimeOfDay,
	parseDay,
	parseTimeOfDay,
} from './dates.js';
import { formatCount } from './textFormat.js';

const FORMAT_OPTIONS = {
	dayMonth: { day: 'numeric', month: 'short' },
	dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
	fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
	month: { month: 'short' },
	monthYear: { month: 'long', year: 'numeric' },
	shortMonthYear: { month: 'short', year: 'numeric' },
	hour: { hour: 'numeric' },
	time: { timeStyle: 'short' },
	weekday: { weekday: 'long' },
	shortWeekday: { weekday: 'short' },
};

const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const REFERENCE_SUNDAY = '2023-01-01';

const formatters = {};

// Formatters are slow to construct and capture the time zone. They are cached in UTC and given
// wall-clock values, so that they stay correct when the phone changes zone.
function formatWallClock(utcTimestamp, formatName) {
	formatters[formatName] ??= new Intl.DateTimeFormat(undefined, {
		...FORMAT_OPTIONS[formatName],
		timeZone: 'UTC',
	});
	return formatters[formatName].format(utcTimestamp);
}

/** Formats `day` in the phone's locale. `formatName` is a key of `FORMAT_OPTIONS`. */
export function formatDayAs(day, formatName) {
	const { year, month, dayOfMonth } = parseDay(day);
	return formatWallClock(Date.UTC(year, month - 1, dayOfMonth), formatName);
}

/** "31 Dec", or "31 Dec 2026" when `day` is outside the year of `today`. */
export function formatDay(day, today) {
	const isCurrentYear = parseDay(day).year === parseDay(today).year;
	return formatDayAs(day, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
}

/** "Today", "Yesterday" or "Tomorrow", and otherwise as `formatDay`. */
export function formatRelativeDay(day, today) {
	return RELATIVE_DAY_LABELS[countDaysBetween(today, day)] ?? formatDay(day, today);
}

/** 0 is Sunday. */
export function formatWeekday(weekday, formatName = 'weekday') {
	return formatDayAs(addDays(REFERENCE_SUNDAY, weekday), formatName);
}

export function formatTimeOfDay(timeOfDay, formatName = 'time') {
	const { hours, minutes } = parseTimeOfDay(timeOfDay);
	return formatWallClock(Date.UTC(2000, 0, 1, hours, minutes), formatName);
}

export function formatInstantTime(instant) {
	return formatTimeOfDay(getLocalTimeOfDay(instant));
}

/** "Today, 09:12" */
export function formatInstant(instant, today) {
	return `${formatRelativeDay(getLocalDay(instant), today)}, ${formatInstantTime(instant)}`;
}

/** "today", "yesterday", "9 days ago", "3 months ago" or "2 years ago". */
export function formatDaysAgo(dayCount) {
	if (dayCount <= 0) return 'today';
	if (dayCount === 1) return 'yesterday';
	if (dayCount <= 60) return `${dayCount} days ago`;
	if (dayCount < 365) return `${formatCount(Math.floor(dayCount / 30.4), 'month')} ago`;
	return `${formatCount(Math.floor(dayCount / 365), 'year')} ago`;
}

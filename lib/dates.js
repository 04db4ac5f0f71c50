import { subMonths } from 'date-fns/subMonths';

// A "day" is a `YYYY-MM-DD` calendar day, a "time of day" is wall-clock `HH:mm`, and an "instant" is
// an ISO string, a Date or epoch milliseconds. Conversions between them use the local time zone.

export const MS_PER_MINUTE = 60 * 1000;
export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

function padNumber(value, width = 2) {
	return String(value).padStart(width, '0');
}

export function createDay(year, month, dayOfMonth) {
	return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(dayOfMonth)}`;
}

export function createTimeOfDay(hours, minutes) {
	return `${padNumber(hours)}:${padNumber(minutes)}`;
}

export function parseDay(day) {
	const [year, month, dayOfMonth] = day.split('-').map(Number);
	return { year, month, dayOfMonth };
}

export function parseTimeOfDay(timeOfDay) {
	const [hours, minutes] = timeOfDay.split(':').map(Number);
	return { hours, minutes };
}

export function getLocalDay(instant) {
	const date = new Date(instant);
	return createDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function getLocalTimeOfDay(instant) {
	const date = new Date(instant);
	return createTimeOfDay(date.getHours(), date.getMinutes());
}

/**
 * Returns the Date at which the local clock shows `timeOfDay` on `day`. A time that a clock change
 * skips moves forward by the gap; a time that it repeats resolves to the first occurrence.
 */
export function createLocalDate(day, timeOfDay = '00:00') {
	const { year, month, dayOfMonth } = parseDay(day);
	const { hours, minutes } = parseTimeOfDay(timeOfDay);
	return new Date(year, month - 1, dayOfMonth, hours, minutes);
}

/** Numbers the days consecutively, so that day arithmetic is independent of the time zone. */
function getDayNumber(day) {
	const { year, month, dayOfMonth } = parseDay(day);
	return Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;
}

export function addDays(day, dayCount) {
	return new Date((getDayNumber(day) + dayCount) * MS_PER_DAY).toISOString().slice(0, 10);
}

export function subtractMonths(day, monthCount) {
	return getLocalDay(subMonths(createLocalDate(day), monthCount));
}

/** Negative when `toDay` precedes `fromDay`. */
export function countDaysBetween(fromDay, toDay) {
	return getDayNumber(toDay) - getDayNumber(fromDay);
}

/** 0 is Sunday. */
export function getWeekday(day) {
	return createLocalDate(day).getDay();
}

function getMinuteOfDay(timeOfDay) {
	const { hours, minutes } = parseTimeOfDay(timeOfDay);
	return hours * 60 + minutes;
}

/** Stays within the day: the result is clamped to 00:00 and 23:59. */
export function shiftTimeOfDay(timeOfDay, minuteCount) {
	const minuteOfDay = Math.min(
		Math.max(getMinuteOfDay(timeOfDay) + minuteCount, 0),
		MINUTES_PER_DAY - 1,
	);
	return createTimeOfDay(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

import { getCalendars } from 'expo-localization';

/** Lists the weekdays in the order of the phone's calendar. 0 is Sunday, which Expo numbers 1. */
export function listWeekdays() {
	const firstWeekday = (getCalendars()[0].firstWeekday ?? 2) - 1;
	return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

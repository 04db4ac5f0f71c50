import { formatDay, formatInstant } from '../dateFormat.js';
import { addDays, createLocalDate, getLocalDay } from '../dates.js';

describe.each(['America/Los_Angeles', 'America/Santiago', 'Europe/Berlin', 'Pacific/Auckland'])(
	'in %s',
	(timeZone) => {
		beforeEach(() => setTimeZone(timeZone));

		test.each(['00:00', '23:59'])('%s belongs to its own day', (time) => {
			expect(getLocalDay(createLocalDate('2027-09-05', time))).toBe('2027-09-05');
		});

		test('a day is displayed as itself', () => {
			expect(formatDay('2027-01-07', '2027-01-07')).toBe('7 Jan');
		});

		test('days are added across a clock change', () => {
			expect(addDays('2027-03-01', 59)).toBe('2027-04-29');
		});

		test('an instant is displayed in local time', () => {
			expect(formatInstant(new Date('2027-01-07T23:30'), '2027-01-08')).toBe('Yesterday, 23:30');
		});
	},
);

test('a day outside this year shows its year', () => {
	expect(formatDay('2026-12-31', '2027-01-07')).toBe('31 Dec 2026');
});

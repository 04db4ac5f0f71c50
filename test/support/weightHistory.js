import * as fc from 'fast-check';
import { MAX_GRAMS, MIN_GRAMS } from '../../constants/limits.js';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../lib/dates.js';

export const LAST_HISTORY_DAY = '2027-01-07';

const gramsArbitrary = fc.oneof(
	fc.constant(900),
	fc.integer({ min: 850, max: 1000 }),
	fc.integer({ min: MIN_GRAMS, max: MAX_GRAMS }),
);

/** Histories with equal times, equal weights, several entries in a day and gaps of years. */
export const weightHistoryArbitrary = fc
	.tuple(
		fc.constantFrom(0, MS_PER_MINUTE, MS_PER_DAY / 8, MS_PER_DAY, 7 * MS_PER_DAY, 90 * MS_PER_DAY),
		fc.array(fc.tuple(fc.nat(40), gramsArbitrary), { minLength: 1, maxLength: 30 }),
	)
	.map(([stepMs, readings]) =>
		readings.map(([stepCount, grams], index) => ({
			id: `entry-${index}`,
			grams,
			measuredAt: new Date(
				Date.parse(`${LAST_HISTORY_DAY}T09:00Z`) - stepCount * stepMs,
			).toISOString(),
		})),
	);

/** Converts `{ localDateTime: grams }` to entries. A key without a time is a UTC midnight. */
export function createEntries(gramsByLocalTime) {
	return Object.entries(gramsByLocalTime).map(([localTime, grams]) => ({
		id: localTime,
		grams,
		measuredAt: new Date(localTime).toISOString(),
	}));
}

import * as fc from 'fast-check';
import { createEntries, weightHistoryArbitrary } from '../../../test/support/weightHistory.js';
import { describeAlert } from '../alertText.js';
import { summarizeWeights } from '../summary.js';
import { WEIGHT_HISTORIES } from './weightHistories.js';

function findAlert(gramsByLocalTime, birthDays) {
	return summarizeWeights(createEntries(gramsByLocalTime), birthDays).alert;
}

test.each(WEIGHT_HISTORIES)('$description gives the alert level $level', (history) => {
	setTimeZone(history.timeZone ?? 'UTC');
	const alert = findAlert(history.gramsByLocalTime);
	expect([alert?.level, alert?.lossPercent]).toEqual([history.level, history.lossPercent]);
});

test('the order of entry never changes the summary', () => {
	const shuffledPairs = weightHistoryArbitrary.chain((entries) =>
		fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
	);
	fc.assert(
		fc.property(shuffledPairs, ([entries, shuffledEntries]) => {
			expect(summarizeWeights(shuffledEntries)).toEqual(summarizeWeights(entries));
		}),
	);
});

test('a loss of 4.96% reads 4.9% in the watch note', () => {
	expect(findAlert({ '2026-06-01': 2016, '2026-06-08': 1916 })).toMatchObject({
		level: 'note',
		lossPercent: 4.9,
	});
});

test('the watch note includes an entry exactly 90 days old', () => {
	expect(findAlert({ '2026-06-02': 1100, '2026-08-24': 1000, '2026-08-31': 995 }).level).toBe(
		'note',
	);
});

test('the watch note ignores entries up to the day of the last birth', () => {
	expect(findAlert({ '2026-06-01T23:00': 1300, '2026-06-03': 900 }, ['2026-06-01'])).toBeNull();
});

test.each([
	[1019, 'steady'],
	[981, 'steady'],
	[1020, 'up'],
	[980, 'down'],
])('the trend from 1000 g to %i g is %s', (grams, direction) => {
	expect(
		summarizeWeights(createEntries({ '2026-06-01': 1000, '2026-06-02': grams })).trend.direction,
	).toBe(direction);
});

describe('alert text', () => {
	const getMessage = (alert) => describeAlert(alert, 'g', '2026-06-08').message;

	test('states the banner’s facts', () => {
		expect(getMessage(findAlert({ '2026-06-01': 900, '2026-06-08': 820 }))).toBe(
			'Down 8.9% (80 g) from 900 g on 1 Jun',
		);
	});

	test('mentions a birth between the two entries', () => {
		expect(
			getMessage(findAlert({ '2026-06-01': 1300, '2026-06-08': 900 }, ['2026-06-04'])),
		).toMatch('She gave birth on 4 Jun.');
	});

	test('states the watch note’s facts', () => {
		expect(getMessage(findAlert({ '2026-06-05': 1000, '2026-06-08': 880 }))).toBe(
			'Down 120 g (12.0%) since 5 Jun. If this worries you, contact a vet.',
		);
	});
});

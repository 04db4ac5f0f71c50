import * as fc from 'fast-check';
import {
	createEntries,
	LAST_HISTORY_DAY,
	weightHistoryArbitrary,
} from '../../../test/support/weightHistory.js';
import { createRange } from '../../collections.js';
import { addDays } from '../../dates.js';
import { describePeriod, selectRange } from '../../weight/ranges.js';
import { summarizeWeights } from '../../weight/summary.js';
import { downsamplePoints, findNearestPoint } from '../points.js';
import { estimateLabelWidth } from '../timeTicks.js';
import { buildSparklinePath, buildWeightChart } from '../weightChart.js';

const today = LAST_HISTORY_DAY;

function buildChart(unsortedEntries, { range = 'all', ...options } = {}) {
	const { entries, alert } = summarizeWeights(unsortedEntries);
	const period = selectRange(entries, range, today);
	return (
		period.statistics &&
		buildWeightChart({ period, alert, unit: 'g', today, width: 330, height: 184, ...options })
	);
}

function parsePath(path) {
	return path
		.split(/[MLZ]/)
		.filter(Boolean)
		.map((pair) => pair.split(',').map(Number));
}

function listOffCanvasPoints(path, width, height) {
	return parsePath(path).filter(([x, y]) => !(x >= 0 && x <= width && y >= 0 && y <= height));
}

function assertForAnyChart(checkChart) {
	const optionsArbitrary = fc.record({
		range: fc.constantFrom('month', 'halfYear', 'all'),
		unit: fc.constantFrom('g', 'oz'),
		width: fc.integer({ min: 240, max: 700 }),
	});
	fc.assert(
		fc.property(weightHistoryArbitrary, optionsArbitrary, (entries, options) => {
			const chart = buildChart(entries, options);
			fc.pre(chart !== null);
			checkChart(chart);
		}),
	);
}

describe('for any history', () => {
	test('no point is NaN or off the canvas', () => {
		assertForAnyChart(({ linePath, width, height }) =>
			expect(listOffCanvasPoints(linePath, width, height)).toEqual([]),
		);
	});

	test('no sparkline point is NaN or off the canvas', () => {
		assertForAnyChart(({ points }) =>
			expect(
				listOffCanvasPoints(
					buildSparklinePath(
						points.map(({ entry }) => entry),
						48,
						26,
					),
					48,
					26,
				),
			).toEqual([]),
		);
	});

	test('date labels stay on the canvas without colliding', () => {
		assertForAnyChart(({ timeTicks, width }) => {
			const edges = timeTicks.flatMap(({ label, labelX }) =>
				[-0.5, 0.5].map((side) => Math.round(labelX + side * estimateLabelWidth(label))),
			);
			const positions = [-1, ...edges, width];
			expect(positions).toEqual([...positions].sort((first, second) => first - second));
		});
	});

	test('both axes have labels', () => {
		assertForAnyChart(({ timeTicks, weightTicks }) => {
			expect(timeTicks.length).toBeGreaterThanOrEqual(1);
			expect(weightTicks.length).toBeGreaterThanOrEqual(2);
		});
	});
});

function measureDrop(lossGrams) {
	const { points, plot } = buildChart(
		createEntries({ '2026-12-31': 1000, [today]: 1000 - lossGrams }),
	);
	return (points[1].y - points[0].y) / (plot.bottom - plot.top);
}

test('a loss of 50 g spans at least 30% of the plot', () => {
	expect(measureDrop(50)).toBeGreaterThan(0.3);
});

test('a loss of 5 g spans at most 5% of the plot', () => {
	expect(measureDrop(5)).toBeLessThanOrEqual(0.05);
});

test.each([
	['g', ['800', '850', '900', '950']],
	['oz', ['28', '30', '32', '34']],
])('ticks are round in %s', (unit, labels) => {
	const chart = buildChart(createEntries({ '2026-12-31': 900, [today]: 820 }), { unit });
	expect(chart.weightTicks.map((tick) => tick.label)).toEqual(labels);
});

test('the two entries that a banner compares are marked', () => {
	const chart = buildChart(createEntries({ '2026-12-31': 900, '2027-01-05': 850, [today]: 820 }));
	expect([chart.baselinePoint.entry.grams, chart.latestPoint.entry.grams]).toEqual([900, 820]);
});

test('the line enters at the left edge when an entry precedes the range', () => {
	const chart = buildChart(createEntries({ '2026-10-01': 1000, [today]: 990 }), { range: 'month' });
	expect(parsePath(chart.linePath)[0][0]).toBe(chart.plot.left);
});

test('downsampling 2,000 entries keeps the highest and the lowest', () => {
	const gramsByDay = Object.fromEntries(
		createRange(0, 2000).map((index) => [addDays(today, -index), 900 + (index % 7)]),
	);
	const { points } = buildChart(
		createEntries({ ...gramsByDay, '2024-03-03': 1400, '2024-03-04': 600 }),
	);
	const keptGrams = downsamplePoints(points).map((point) => point.entry.grams);
	expect(keptGrams.length).toBeLessThan(600);
	expect(keptGrams).toEqual(expect.arrayContaining([600, 1400]));
});

test('a touch picks between entries of one day by height', () => {
	const { points } = buildChart(
		createEntries({ '2026-01-01': 900, '2027-01-07T08:00': 820, '2027-01-07T19:00': 880 }),
	);
	expect(findNearestPoint(points, { x: 330, y: points[1].y })).toBe(points[1]);
});

test('only events within the range are marked', () => {
	const events = [
		{ id: 'old visit', kind: 'visit', firstDay: '2026-01-01', lastDay: '2026-01-01' },
		{ id: 'ongoing course', kind: 'medication', firstDay: '2026-01-01' },
	];
	const { marks } = buildChart(createEntries({ [today]: 900 }), { range: 'month', events });
	expect(marks.map((mark) => mark.id)).toEqual(['ongoing course']);
});

test('the summary for a screen reader gives the figures in words', () => {
	const period = selectRange(createEntries({ '2027-01-01': 900, [today]: 820 }), 'month', today);
	expect(describePeriod(period, 'g', today)).toBe(
		'Weight chart with 2 weights, from 900 g on 1 Jan to 820 g on 7 Jan. Change −80 g, lowest 820 g, highest 900 g.',
	);
});

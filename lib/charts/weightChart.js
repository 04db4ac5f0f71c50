import { scaleLinear, scaleTime } from 'd3-scale';
import { createLocalDate } from '../dates.js';
import { formatNumber } from '../textFormat.js';
import { isBannerAlert } from '../weight/summary.js';
import { GRAMS_PER_UNIT } from '../weight/units.js';
import { createLinePath, downsamplePoints } from './points.js';
import { createTimeTicks } from './timeTicks.js';

const MARGIN = { top: 10, right: 10, bottom: 36, left: 40 };
// With this span a loss of 50 g is half the height, and 5 g of noise is flat.
const MIN_SPAN_GRAMS = 100;
const WEIGHT_TICK_COUNT = 3;
const MAX_DOT_COUNT = 40;
const MARK_OFFSET = 11;
const MARK_RADIUS = 4;
const SPARKLINE_PADDING = 2;

function createReading(entry) {
	return { entry, time: Date.parse(entry.measuredAt), grams: entry.grams };
}

function calculateGramsDomain(readings) {
	const lowest = readings.reduce((minimum, { grams }) => Math.min(minimum, grams), Infinity);
	const highest = readings.reduce((maximum, { grams }) => Math.max(maximum, grams), 0);
	const padding = Math.max(0, MIN_SPAN_GRAMS - (highest - lowest)) / 2;
	return [lowest - padding, highest + padding];
}

/** Starts with the reading at which the line from the preceding entry crosses the left edge. */
function listLineReadings({ entries, precedingEntry, startTime }) {
	const readings = entries.map(createReading);
	if (!precedingEntry) return readings;
	const preceding = createReading(precedingEntry);
	const interpolateGrams = scaleLinear(
		[preceding.time, readings[0].time],
		[preceding.grams, readings[0].grams],
	);
	return [{ time: startTime, grams: interpolateGrams(startTime) }, ...readings];
}

/** The kinds differ by shape, so that they can be told apart without colour. */
export function createMarkPath(kind, startX, endX, y) {
	const radius = MARK_RADIUS;
	const x = (startX + endX) / 2;
	if (kind === 'visit')
		return `M${x},${y - radius}L${x + radius},${y}L${x},${y + radius}L${x - radius},${y}Z`;
	if (kind === 'birth') return `M${x},${y - radius}L${x + radius},${y + radius}H${x - radius}Z`;
	const left = Math.min(startX, x - radius / 2);
	return `M${left},${y - radius / 2}H${2 * x - left}V${y + radius / 2}H${left}Z`;
}

function createMarks(events, timeScale, y) {
	const [start, end] = timeScale.domain();
	return events.flatMap(({ id, kind, firstDay, lastDay }) => {
		const eventStart = createLocalDate(firstDay);
		const eventEnd = lastDay ? createLocalDate(lastDay, '23:59') : end;
		if (eventStart > end || eventEnd < start) return [];
		return { id, kind, path: createMarkPath(kind, timeScale(eventStart), timeScale(eventEnd), y) };
	});
}

/**
 * Computes the geometry of a `period` that has entries (see `selectPeriod`). `events` holds
 * `{ id, kind, firstDay, lastDay }`, where a missing `lastDay` means ongoing. `baselinePoint` and
 * `latestPoint` are the entries that a banner compares, when they lie in the period.
 */
export function buildWeightChart({ period, alert, events = [], unit, today, width, height }) {
	const plot = {
		left: MARGIN.left,
		right: width - MARGIN.right,
		top: MARGIN.top,
		bottom: height - MARGIN.bottom,
	};
	const readings = listLineReadings(period);
	const timeScale = scaleTime([period.startTime, period.endTime], [plot.left, plot.right]).clamp(
		true,
	);
	const unitDomain = calculateGramsDomain(readings).map((grams) => grams / GRAMS_PER_UNIT[unit]);
	const weightScale = scaleLinear(unitDomain, [plot.bottom, plot.top]).nice(WEIGHT_TICK_COUNT);

	const linePoints = readings.map(({ entry, time, grams }) => ({
		entry,
		x: timeScale(time),
		y: weightScale(grams / GRAMS_PER_UNIT[unit]),
	}));
	const points = linePoints.filter((point) => point.entry);
	const comparedEntries = isBannerAlert(alert) ? [alert.baseline, alert.latest] : [];
	const [baselinePoint, latestPoint] = comparedEntries.map(({ id }) =>
		points.findLast((point) => point.entry.id === id),
	);

	return {
		width,
		height,
		plot,
		points,
		dots: points.length <= MAX_DOT_COUNT ? points : [points.at(-1)],
		linePath: createLinePath(downsamplePoints(linePoints)),
		baselinePoint,
		latestPoint,
		lossPath:
			latestPoint &&
			createLinePath(
				downsamplePoints(linePoints.slice(Math.max(0, linePoints.indexOf(baselinePoint)))),
			),
		weightTicks: weightScale
			.ticks(WEIGHT_TICK_COUNT)
			.map((value) => ({ label: formatNumber(value), y: weightScale(value) })),
		timeTicks: createTimeTicks(timeScale, width, today),
		marks: createMarks(events, timeScale, plot.bottom + MARK_OFFSET),
	};
}

export function buildSparklinePath(sortedEntries, width, height) {
	const readings = sortedEntries.map(createReading);
	const timeScale = scaleLinear(
		[readings[0].time, readings.at(-1).time],
		[SPARKLINE_PADDING, width - SPARKLINE_PADDING],
	);
	const weightScale = scaleLinear(calculateGramsDomain(readings), [
		height - SPARKLINE_PADDING,
		SPARKLINE_PADDING,
	]);
	return createLinePath(
		readings.map(({ time, grams }) => ({ x: timeScale(time), y: weightScale(grams) })),
	);
}

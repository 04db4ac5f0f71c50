import { formatDayAs } from '../dateFormat.js';
import { getLocalDay, parseDay } from '../dates.js';

export const AXIS_FONT_SIZE = 11;

const MAX_CHARACTER_WIDTH = AXIS_FONT_SIZE * 0.56;
const MIN_LABEL_GAP = 8;
const TARGET_TICK_SPACING = 56;

export function estimateLabelWidth(label) {
	// Characters from U+2E80 up (Chinese, Japanese, Korean) are twice as wide.
	return label.replace(/[\u2E80-\uFFFF]/g, '00').length * MAX_CHARACTER_WIDTH;
}

/** The first label of each year other than the current one includes the year. */
function createLabels(days, today) {
	const isMonthly = days.length > 1 && days.every((day) => day.endsWith('-01'));
	const isYearly = isMonthly && days.every((day) => day.endsWith('-01-01'));
	const [shortFormat, yearFormat] = isMonthly
		? ['month', 'shortMonthYear']
		: ['dayMonth', 'dayMonthYear'];
	return days.map((day, index) => {
		const { year } = parseDay(day);
		if (isYearly) return String(year);
		const startsYear = index === 0 || parseDay(days[index - 1]).year !== year;
		return formatDayAs(day, startsYear && year !== parseDay(today).year ? yearFormat : shortFormat);
	});
}

function createTicks(dates, timeScale, chartWidth, today) {
	return createLabels(dates.map(getLocalDay), today).map((label, index) => {
		const halfWidth = estimateLabelWidth(label) / 2;
		const x = timeScale(dates[index]);
		return { label, x, labelX: Math.min(Math.max(x, halfWidth), chartWidth - halfWidth) };
	});
}

function hasCollision(ticks) {
	return ticks.slice(1).some((tick, index) => {
		const previous = ticks[index];
		const requiredDistance =
			(estimateLabelWidth(tick.label) + estimateLabelWidth(previous.label)) / 2 + MIN_LABEL_GAP;
		return tick.labelX - previous.labelX < requiredDistance;
	});
}

/** Returns evenly spaced ticks at local midnights whose labels fit `chartWidth` without colliding. */
export function createTimeTicks(timeScale, chartWidth, today) {
	const midnights = timeScale
		.ticks(Math.floor(chartWidth / TARGET_TICK_SPACING))
		.filter((date) => getLocalDay(date - 1) !== getLocalDay(date));
	for (let stride = 1; stride <= midnights.length; stride += 1) {
		// Counting back from the end keeps the most recent date.
		const dates = midnights.filter((_, index) => (midnights.length - 1 - index) % stride === 0);
		const ticks = createTicks(dates, timeScale, chartWidth, today);
		if (!hasCollision(ticks)) return ticks;
	}
	return [];
}

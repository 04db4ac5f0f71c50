import { formatDay } from '../dateFormat.js';
import { addDays, createLocalDate, getLocalDay, subtractMonths } from '../dates.js';
import { formatCount } from '../textFormat.js';
import { formatWeight, formatWeightChange } from './units.js';

export const WEIGHT_RANGE_LABELS = { month: '1 month', halfYear: '6 months', all: 'All' };

const RANGE_MONTHS = { month: 1, halfYear: 6 };

function calculateStatistics(entries) {
	if (entries.length === 0) return null;
	const weights = entries.map((entry) => entry.grams);
	return {
		changeGrams: weights.at(-1) - weights[0],
		lowestGrams: weights.reduce((lowest, grams) => Math.min(lowest, grams)),
		highestGrams: weights.reduce((highest, grams) => Math.max(highest, grams)),
	};
}

/**
 * Selects the entries from `firstDay` to `lastDay` inclusive, with the `precedingEntry` from which the
 * chart's line enters. `statistics` is `null` when the period has no entry.
 */
export function selectPeriod(sortedEntries, firstDay, lastDay) {
	const start = createLocalDate(firstDay).toISOString();
	const end = createLocalDate(addDays(lastDay, 1)).toISOString();
	const entries = sortedEntries.filter(({ measuredAt }) => measuredAt >= start && measuredAt < end);
	return {
		startTime: Date.parse(start),
		endTime: Date.parse(end) - 1,
		entries,
		precedingEntry: sortedEntries.findLast(({ measuredAt }) => measuredAt < start),
		statistics: calculateStatistics(entries),
	};
}

/** Selects a key of `WEIGHT_RANGE_LABELS`, counting back from `endDay`. `sortedEntries` is not empty. */
export function selectRange(sortedEntries, range, endDay) {
	const firstDay =
		range === 'all'
			? getLocalDay(sortedEntries[0].measuredAt)
			: subtractMonths(endDay, RANGE_MONTHS[range]);
	const latestDay = getLocalDay(sortedEntries.at(-1).measuredAt);
	return selectPeriod(sortedEntries, firstDay, latestDay > endDay ? latestDay : endDay);
}

/** The chart of a period with entries, in words. */
export function describePeriod({ entries, statistics }, unit, today) {
	const describeEntry = (entry) =>
		`${formatWeight(entry.grams, unit)} on ${formatDay(getLocalDay(entry.measuredAt), today)}`;
	if (entries.length === 1) return `Weight chart with one weight: ${describeEntry(entries[0])}.`;
	return [
		`Weight chart with ${formatCount(entries.length, 'weight')},`,
		`from ${describeEntry(entries[0])} to ${describeEntry(entries.at(-1))}.`,
		`Change ${formatWeightChange(statistics.changeGrams, unit)},`,
		`lowest ${formatWeight(statistics.lowestGrams, unit)},`,
		`highest ${formatWeight(statistics.highestGrams, unit)}.`,
	].join(' ');
}

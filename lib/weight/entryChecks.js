import { formatDaysAgo } from '../dateFormat.js';
import { countDaysBetween, getLocalDay } from '../dates.js';
import { compareEntries } from './summary.js';
import { formatWeight, formatWeightChange } from './units.js';

const TYPO_PERCENT = 20;
const TYPO_GRAMS = 100;

/** Returns the entry of `sortedEntries` that precedes `entry` (`{ id, measuredAt }`), if any. */
export function findPreviousEntry(sortedEntries, entry) {
	return sortedEntries.findLast(
		(other) => other.id !== entry.id && compareEntries(other, entry) < 0,
	);
}

/** Returns `null` unless `grams` is more than both 20% and 100 g away from `previousEntry`. */
export function createTypoQuestion(previousEntry, grams, unit) {
	if (!previousEntry) return null;
	const differenceGrams = Math.abs(grams - previousEntry.grams);
	if (differenceGrams <= TYPO_GRAMS || differenceGrams * 100 <= previousEntry.grams * TYPO_PERCENT)
		return null;
	return `Was ${formatWeight(previousEntry.grams, unit)}. Is ${formatWeight(grams, unit)} right?`;
}

export function getEntryAgeInDays(entry, today) {
	return countDaysBetween(getLocalDay(entry.measuredAt), today);
}

/** "1,176 g, 7 days ago" */
export function describeLastWeight(entry, unit, today) {
	return `${formatWeight(entry.grams, unit)}, ${formatDaysAgo(getEntryAgeInDays(entry, today))}`;
}

/** "+4 g from 1,008 g" */
export function describeChangeFrom(previousEntry, grams, unit) {
	const change =
		grams === previousEntry.grams
			? 'No change'
			: formatWeightChange(grams - previousEntry.grams, unit);
	return `${change} from ${formatWeight(previousEntry.grams, unit)}`;
}

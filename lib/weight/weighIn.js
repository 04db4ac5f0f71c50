import { formatLossPercent } from './alertText.js';
import {
	createTypoQuestion,
	describeChangeFrom,
	describeLastWeight,
	findPreviousEntry,
} from './entryChecks.js';
import { isBannerAlert, summarizeWeights } from './summary.js';
import { describeWeightLimits, formatWeight, parseWeight } from './units.js';

/**
 * A draft maps animal ids to `{ id, text, unit, typedAt }`. Each reading keeps its own unit and time,
 * so a draft that is finished days later still saves what was measured.
 */
export const EMPTY_DRAFT = { readings: {}, measuredAt: null };

/** `grams` is `null` when the text is not a valid weight. `measuredAt` overrides the time of typing. */
export function convertReading(animalId, { id, text, unit, typedAt }, measuredAt) {
	return {
		type: 'weightEntry',
		id,
		animalId,
		grams: parseWeight(text, unit),
		measuredAt: measuredAt ?? typedAt,
	};
}

/** Skips blank readings, and the readings of animals that are not in `animals`. */
export function listDraftEntries(draft, animals) {
	return animals
		.filter((animal) => draft.readings[animal.id]?.text.trim())
		.map((animal) => convertReading(animal.id, draft.readings[animal.id], draft.measuredAt));
}

/**
 * Returns the `{ level, text }` under an animal's name, where `level` is `neutral`, `warning` or
 * `urgent`. `entry` is absent while the field is blank. Until `isComplete`, more digits may follow, so
 * an invalid or unlikely value is not pointed out.
 */
export function describeReading({ storedEntries, entry, isComplete, unit, today }) {
	const lastEntry = storedEntries.at(-1);
	const idleHint = {
		level: 'neutral',
		text: lastEntry ? describeLastWeight(lastEntry, unit, today) : 'First weight',
	};
	if (!entry) return idleHint;
	if (entry.grams === null)
		return isComplete ? { level: 'urgent', text: describeWeightLimits(unit) } : idleHint;

	const previousEntry = findPreviousEntry(storedEntries, entry);
	if (!previousEntry) return idleHint;
	const question = createTypoQuestion(previousEntry, entry.grams, unit);
	if (question) return isComplete ? { level: 'warning', text: question } : idleHint;

	const { alert } = summarizeWeights([...storedEntries, entry]);
	if (isBannerAlert(alert) && alert.latest === entry) {
		return {
			level: alert.level,
			text: `Down ${formatLossPercent(alert)} from ${formatWeight(alert.baseline.grams, unit)}`,
		};
	}
	return { level: 'neutral', text: describeChangeFrom(previousEntry, entry.grams, unit) };
}

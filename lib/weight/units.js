import { MAX_GRAMS, MIN_GRAMS } from '../../constants/limits.js';
import { parseNumberCandidates } from '../../schemas/typedNumber.js';
import { formatNumber } from '../textFormat.js';

export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125 };

const STEPS_PER_OUNCE = 20;
const UNIT_SUFFIX = /(kg|g|grams?|oz|ounces?)\.?$/;
const UNIT_BY_INITIAL = { g: 'g', k: 'kg', o: 'oz' };

/** Ounces are rounded to 0.05, so that tenths and quarters come back as they were typed. */
export function convertGrams(grams, unit) {
	if (unit === 'g') return grams;
	return Math.round((grams / GRAMS_PER_UNIT.oz) * STEPS_PER_OUNCE) / STEPS_PER_OUNCE;
}

export function formatWeight(grams, unit) {
	return `${formatNumber(convertGrams(grams, unit))} ${unit}`;
}

/** "+4 g", "−80 g" or "0 g" */
export function formatWeightChange(changeGrams, unit) {
	const amount = formatWeight(Math.abs(changeGrams), unit);
	if (changeGrams === 0) return amount;
	return `${changeGrams > 0 ? '+' : '−'}${amount}`;
}

/**
 * Returns whole grams, or `null` when `text` is not a weight within the limits. A typed unit overrides
 * `unit`. At most one reading of "1,012" can be within the limits, so no input is ambiguous.
 */
export function parseWeight(text, unit) {
	const normalizedText = text.trim().toLowerCase();
	const typedUnit = UNIT_BY_INITIAL[UNIT_SUFFIX.exec(normalizedText)?.[1][0]];
	const candidates = parseNumberCandidates(normalizedText.replace(UNIT_SUFFIX, ''));
	return (
		candidates
			.map((value) => Math.round(value * GRAMS_PER_UNIT[typedUnit ?? unit]))
			.find((grams) => grams >= MIN_GRAMS && grams <= MAX_GRAMS) ?? null
	);
}

export function describeWeightLimits(unit) {
	return `Enter a weight from ${formatNumber(convertGrams(MIN_GRAMS, unit))} to ${formatWeight(MAX_GRAMS, unit)}.`;
}

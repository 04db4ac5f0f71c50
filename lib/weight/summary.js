import { groupItems, sortByKey } from '../collections.js';
import { addDays, createLocalDate, getLocalDay } from '../dates.js';

export const BASELINE_MIN_DAYS = 6;
export const WATCH_WINDOW_DAYS = 90;

const WARNING_PERCENT = 5;
const URGENT_PERCENT = 10;
const WATCH_PERCENT = 10;
const WATCH_GRAMS = 85;
const STEADY_PERCENT = 2;

/** Orders by `measuredAt`, and equal times by id so that every phone agrees. */
export function compareEntries(first, second) {
	if (first.measuredAt !== second.measuredAt) return first.measuredAt < second.measuredAt ? -1 : 1;
	if (first.id === second.id) return 0;
	return first.id < second.id ? -1 : 1;
}

function getDayStart(day) {
	return createLocalDate(day).toISOString();
}

function reachesPercent(changeGrams, referenceGrams, percent) {
	return changeGrams * 100 >= referenceGrams * percent;
}

/** Rounds to one decimal, but never up onto a threshold: 4.96 gives 4.9. */
function calculateLossPercent(lossGrams, referenceGrams) {
	const tenths = Math.round((lossGrams * 1000) / referenceGrams);
	const isRoundedOntoThreshold = [WARNING_PERCENT, URGENT_PERCENT].some(
		(percent) => tenths === percent * 10 && !reachesPercent(lossGrams, referenceGrams, percent),
	);
	return (isRoundedOntoThreshold ? tenths - 1 : tenths) / 10;
}

function createAlert(level, baseline, latest) {
	const lossGrams = baseline.grams - latest.grams;
	return {
		level,
		baseline,
		latest,
		lossGrams,
		lossPercent: calculateLossPercent(lossGrams, baseline.grams),
	};
}

function findBannerAlert(entries, birthDays) {
	const latest = entries.at(-1);
	const latestDay = getLocalDay(latest.measuredAt);
	const cutoff = getDayStart(addDays(latestDay, 1 - BASELINE_MIN_DAYS));
	const baseline = entries.findLast((entry) => entry.measuredAt < cutoff);
	if (!baseline) return null;

	const lossGrams = baseline.grams - latest.grams;
	if (!reachesPercent(lossGrams, baseline.grams, WARNING_PERCENT)) return null;
	const level = reachesPercent(lossGrams, baseline.grams, URGENT_PERCENT) ? 'urgent' : 'warning';
	const baselineDay = getLocalDay(baseline.measuredAt);
	const birthDay = birthDays.findLast((day) => day >= baselineDay && day <= latestDay);
	return { ...createAlert(level, baseline, latest), birthDay };
}

function findWatchAlert(entries, birthDays) {
	const latest = entries.at(-1);
	const windowStartDay = addDays(getLocalDay(latest.measuredAt), -WATCH_WINDOW_DAYS);
	const lastBirthDay = birthDays.at(-1);
	const cutoff = getDayStart(
		lastBirthDay >= windowStartDay ? addDays(lastBirthDay, 1) : windowStartDay,
	);
	const highest = entries
		.filter((entry) => entry.measuredAt >= cutoff)
		.reduce((maximum, entry) => (entry.grams >= maximum.grams ? entry : maximum), latest);

	const lossGrams = highest.grams - latest.grams;
	const isNotable =
		lossGrams >= WATCH_GRAMS || reachesPercent(lossGrams, highest.grams, WATCH_PERCENT);
	return isNotable ? createAlert('note', highest, latest) : null;
}

function calculateTrend(previous, latest) {
	const changeGrams = latest.grams - previous.grams;
	if (!reachesPercent(Math.abs(changeGrams), previous.grams, STEADY_PERCENT))
		return { direction: 'steady', changeGrams };
	return { direction: changeGrams > 0 ? 'up' : 'down', changeGrams };
}

/**
 * Applies the weight rules to one animal's entries, in any order. `birthDays` lists the days on which
 * she gave birth, ascending. `alert.level` is `urgent` (the red banner), `warning` (the amber banner)
 * or `note` (the watch note). `latest`, `trend` and `alert` are `null` when there is none.
 */
export function summarizeWeights(unsortedEntries, birthDays = []) {
	const entries = [...unsortedEntries].sort(compareEntries);
	const latest = entries.at(-1) ?? null;
	if (entries.length < 2) return { entries, latest, trend: null, alert: null };
	return {
		entries,
		latest,
		trend: calculateTrend(entries.at(-2), latest),
		alert: findBannerAlert(entries, birthDays) ?? findWatchAlert(entries, birthDays),
	};
}

export function isBannerAlert(alert) {
	return alert?.level === 'warning' || alert?.level === 'urgent';
}

/** Lists `{ animal, alert }` for the active animals with an alert in `entries`, largest loss first. */
export function listHerdAlerts(herd, entries) {
	const entriesByAnimalId = groupItems(entries, (entry) => entry.animalId);
	const alerts = herd.activeAnimals
		.map((animal) => ({
			animal,
			alert: summarizeWeights(
				entriesByAnimalId.get(animal.id) ?? [],
				herd.birthDaysByMotherId.get(animal.id),
			).alert,
		}))
		.filter(({ alert }) => alert);
	return sortByKey(alerts, ({ alert }) => -alert.lossPercent);
}

import { formatDay } from '../dateFormat.js';
import { addDays, countDaysBetween } from '../dates.js';
import { formatCount, joinDetails } from '../textFormat.js';

const MIN_GESTATION_DAYS = 59;
const MAX_GESTATION_DAYS = 72;

/** A mating fixes the window. A noticed pregnancy has only what the owner entered. */
export function getDueWindow({ startKind, startDate, dueFrom = null, dueTo = null }) {
	if (startKind === 'noticed') return { dueFrom, dueTo };
	return {
		dueFrom: addDays(startDate, MIN_GESTATION_DAYS),
		dueTo: addDays(startDate, MAX_GESTATION_DAYS),
	};
}

export function formatDueWindow({ dueFrom, dueTo }, today) {
	if (!dueFrom) return 'Due date not set';
	if (!dueTo || dueTo === dueFrom) return `Due from ${formatDay(dueFrom, today)}`;
	return `Due ${formatDay(dueFrom, today)} to ${formatDay(dueTo, today)}`;
}

function describeTimeToBirth({ dueFrom, dueTo }, today) {
	if (!dueFrom) return null;
	if (today < dueFrom)
		return `${formatCount(countDaysBetween(today, dueFrom), 'day')} until she is due`;
	return dueTo && today > dueTo
		? 'Past her due window. If this worries you, contact a vet.'
		: 'Due any day';
}

/** Returns `{ text, fraction }`. `fraction` is `null` unless the mating day is known. */
export function describeProgress(pregnancy, today) {
	const dayCount = countDaysBetween(pregnancy.startDate, today);
	const isMatingKnown = pregnancy.startKind === 'mating';
	const elapsedText = isMatingKnown
		? `Day ${dayCount}`
		: `${formatCount(dayCount, 'day')} since you noticed`;
	return {
		text: joinDetails([elapsedText, describeTimeToBirth(pregnancy, today)]),
		fraction: isMatingKnown ? Math.min(dayCount / MAX_GESTATION_DAYS, 1) : null,
	};
}

/** "Due 29 Apr to 12 May", "Born 3 May · 3 pups · 1 stillborn" or "Pregnancy lost". */
export function formatOutcome(pregnancy, today) {
	if (pregnancy.state === 'expected') return formatDueWindow(pregnancy, today);
	if (pregnancy.state === 'lost') return 'Pregnancy lost';
	const { pupCount, stillbornCount, birthDate } = pregnancy;
	return joinDetails([
		birthDate && `Born ${formatDay(birthDate, today)}`,
		formatCount(pupCount ?? 0, 'pup'),
		stillbornCount > 0 && `${stillbornCount} stillborn`,
	]);
}

/** A surprise litter starts on its birth date, so its start is not worth showing. */
export function formatPregnancyStart({ startKind, startDate, birthDate }, today) {
	if (startDate === birthDate) return null;
	return `${startKind === 'mating' ? 'Mated' : 'First noticed'} ${formatDay(startDate, today)}`;
}

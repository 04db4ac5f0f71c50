import { differenceInMonths } from 'date-fns/differenceInMonths';
import { ANIMAL_STATUS_LABELS, SEX_LABELS } from '../../constants/options.js';
import { formatDay } from '../dateFormat.js';
import { countDaysBetween, createLocalDate } from '../dates.js';
import { formatCount, formatList, joinDetails } from '../textFormat.js';

export const UNKNOWN_NAME = 'Unknown';
export const UNGROUPED_NAME = 'Ungrouped';

export function isArchived(animal) {
	return animal.status !== 'active';
}

function formatDuration(firstDay, lastDay) {
	const dayCount = Math.max(0, countDaysBetween(firstDay, lastDay));
	if (dayCount < 14) return formatCount(dayCount, 'day');
	const monthCount = differenceInMonths(
		createLocalDate(lastDay, '12:00'),
		createLocalDate(firstDay, '12:00'),
	);
	if (monthCount < 4) return `${Math.floor(dayCount / 7)} wk`;
	if (monthCount < 12) return `${monthCount} mo`;
	const years = `${Math.floor(monthCount / 12)} y`;
	return monthCount % 12 === 0 ? years : `${years} ${monthCount % 12} mo`;
}

/** "2 y 3 mo", "~4 y" when estimated, or `null` without a birth date. Age stops at death. */
export function formatAge(animal, today) {
	const lastDay = animal.status === 'deceased' ? animal.statusDate : today;
	if (!animal.birthDate || !lastDay) return null;
	return `${animal.birthEstimated ? '~' : ''}${formatDuration(animal.birthDate, lastDay)}`;
}

export function formatSex(animal) {
	return animal.sex === 'unknown' ? 'Sex unknown' : SEX_LABELS[animal.sex];
}

/** "Rehomed 3 Jan", or `null` for an active animal. */
export function formatArchiveStatus(animal, today) {
	if (!isArchived(animal)) return null;
	const label = ANIMAL_STATUS_LABELS[animal.status];
	return animal.statusDate ? `${label} ${formatDay(animal.statusDate, today)}` : label;
}

/** "Female · Abyssinian · 2 y 3 mo · The girls" */
export function formatKeyFacts(animal, herd, today) {
	return joinDetails([
		formatSex(animal),
		animal.breed,
		formatAge(animal, today),
		herd.groupsById.get(animal.groupId)?.name,
	]);
}

export function getAnimalName(herd, animalId) {
	return herd.animalsById.get(animalId)?.name ?? UNKNOWN_NAME;
}

/** Lists the `[label, value]` of each fact that `formatKeyFacts` omits. */
export function listFurtherFacts(animal, herd, today) {
	const { motherId, fatherId } = herd.parentsById.get(animal.id) ?? {};
	const birthDate = animal.birthDate && formatDay(animal.birthDate, today);
	return [
		['Born', birthDate && animal.birthEstimated ? `${birthDate} (estimated)` : birthDate],
		['Colour and markings', animal.colour],
		['Mother', getAnimalName(herd, motherId)],
		['Father', getAnimalName(herd, fatherId)],
		['Status', formatArchiveStatus(animal, today)],
		['Notes', animal.notes],
	].filter(([, value]) => value);
}

export function getAnimalPath(animalId, tab) {
	return `/animals/${encodeURIComponent(animalId)}${tab ? `?tab=${tab}` : ''}`;
}

/** Names each of `animalIds` other than `animalId`. */
export function formatCompanionNames(herd, animalIds, animalId) {
	return formatList(animalIds.filter((id) => id !== animalId).map((id) => getAnimalName(herd, id)));
}

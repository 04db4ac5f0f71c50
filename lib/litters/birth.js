import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import { addDays, createLocalDate } from '../dates.js';
import { validatePastDay } from '../dateValidation.js';
import { stampChangedLinks } from '../family/parentLinks.js';
import { DEFAULT_REMINDER_TIME } from '../reminders/sourceReminders.js';
import { formatCount } from '../textFormat.js';

const SEPARATION_AGE_DAYS = 21;

export function getSeparationDay(birthDate) {
	return addDays(birthDate, SEPARATION_AGE_DAYS);
}

export function createSeparationReminderId(pregnancyId) {
	return `${pregnancyId}-separation`;
}

function getPupIdPrefix(pregnancy) {
	return `${pregnancy.id}-pup-`;
}

/** Includes the pups that another phone's version of the litter left out of `pupIds`. */
export function listPups(herd, pregnancy) {
	return herd.animals.filter(
		({ id }) => pregnancy.pupIds.includes(id) || id.startsWith(getPupIdPrefix(pregnancy)),
	);
}

/** "Hazel’s pup 2". The mother's name is shortened to keep within the name limit. */
export function createDefaultPupName(mother, number) {
	const suffix = `’s pup ${number}`;
	return [...mother.name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

/** `pregnancy` is undefined for a surprise litter, and afterwards starts on its birth date. */
function hasOwnStart(pregnancy) {
	return Boolean(pregnancy) && pregnancy.startDate !== pregnancy.birthDate;
}

function validatePupCount(pupCount, stillbornCount, profileCount) {
	if (pupCount < profileCount)
		return `This litter has ${formatCount(profileCount, 'pup profile')}. Delete any made by mistake first.`;
	return pupCount === 0 && !stillbornCount ? 'Enter how many pups were born.' : null;
}

export function validateBirth({ herd, pregnancy, today }, { birthDate, pupCount, stillbornCount }) {
	const profileCount = pregnancy ? listPups(herd, pregnancy).length : 0;
	const isBeforeStart = hasOwnStart(pregnancy) && birthDate < pregnancy.startDate;
	const startName = pregnancy?.startKind === 'mating' ? 'the mating' : 'you noticed the pregnancy';
	return {
		birthDate: isBeforeStart
			? `The birth can’t be before ${startName}.`
			: validatePastDay(birthDate, today),
		pupCount: validatePupCount(pupCount ?? 0, stillbornCount, profileCount),
	};
}

function createPups(litter, mother, newPups, savedAt) {
	const parents = { motherId: mother.id, fatherId: litter.fatherId };
	return newPups.map((pup, index) => ({
		type: 'animal',
		// Derived, so that saving twice, or on two phones, writes the same pups.
		id: `${getPupIdPrefix(litter)}${litter.pupIds.length + index + 1}`,
		...pup,
		...parents,
		...stampChangedLinks(null, parents, savedAt),
		birthDate: litter.birthDate,
		birthEstimated: false,
		groupId: mother.groupId,
		status: 'active',
		createdAt: savedAt,
	}));
}

/** Carries a corrected birth date or sire to the existing pups that still have the old one. */
function correctPups(herd, pregnancy, litter, savedAt) {
	const changedFields = ['birthDate', 'fatherId'].filter(
		(field) => (pregnancy[field] ?? null) !== (litter[field] ?? null),
	);
	const pups = listPups(herd, pregnancy);
	return pups.flatMap((pup) => {
		const fields = changedFields.filter(
			(field) => (pup[field] ?? null) === (pregnancy[field] ?? null),
		);
		if (fields.length === 0) return [];
		const changes = Object.fromEntries(fields.map((field) => [field, litter[field]]));
		return { ...pup, ...changes, ...stampChangedLinks(pup, changes, savedAt) };
	});
}

/** Returns the edits that record `birth` (`{ birthDate, pupCount, stillbornCount, fatherId }`) and its `newPups`. */
export function planBirth({ herd, id, mother, pregnancy, birth, newPups, savedAt }) {
	const start = hasOwnStart(pregnancy) ? {} : { startKind: 'noticed', startDate: birth.birthDate };
	const litter = {
		type: 'pregnancy',
		id,
		motherId: mother.id,
		pupIds: [],
		...pregnancy,
		...birth,
		...start,
		state: 'born',
	};
	litter.pupIds = [...new Set([...litter.pupIds, ...listPups(herd, litter).map((pup) => pup.id)])];
	const pups = createPups(litter, mother, newPups, savedAt);
	return [
		{ ...litter, pupIds: [...litter.pupIds, ...pups.map((pup) => pup.id)] },
		...pups,
		...(pregnancy ? correctPups(herd, pregnancy, litter, savedAt) : []),
	];
}

/** Returns no edit when the stored reminder is already right, so that the owner's changes to it stay. */
export function planSeparationReminder({
	litter,
	mother,
	isEnabled,
	storedReminder,
	previousBirthDate,
}) {
	if (!isEnabled || !litter.pupCount)
		return storedReminder ? [{ ...storedReminder, deleted: true }] : [];
	if (storedReminder && previousBirthDate === litter.birthDate) return [];
	return [
		{
			type: 'reminder',
			id: createSeparationReminderId(litter.id),
			kind: 'custom',
			sourceId: litter.id,
			title:
				storedReminder?.title ??
				`${mother.name}’s pups are 3 weeks old: time to separate the males`,
			fireAt: createLocalDate(
				getSeparationDay(litter.birthDate),
				DEFAULT_REMINDER_TIME,
			).toISOString(),
			repeat: 'none',
			done: false,
		},
	];
}

import { groupItems, indexById } from '../collections.js';
import { resolveParentLinks } from '../family/parentLinks.js';
import { sortByName } from '../textFormat.js';
import { isArchived, UNGROUPED_NAME } from './animalFacts.js';

export const ALL_ANIMALS_FILTER = 'all';
export const UNGROUPED_ID = 'ungrouped';

const MAX_ANIMALS_WITHOUT_SEARCH = 10;

function indexBirthDays(pregnancies) {
	const births = pregnancies.filter(
		(pregnancy) => pregnancy.state === 'born' && pregnancy.birthDate,
	);
	const birthsByMotherId = groupItems(births, (birth) => birth.motherId);
	return new Map(
		[...birthsByMotherId].map(([motherId, litters]) => [
			motherId,
			litters.map((litter) => litter.birthDate).sort(),
		]),
	);
}

/** Indexes the records that most screens share. An animal whose group is deleted counts as ungrouped. */
export function buildHerd({ animals, groups = [], pregnancies = [], preferences }) {
	const sortedAnimals = sortByName(animals);
	const activeAnimals = sortedAnimals.filter((animal) => !isArchived(animal));
	const groupsById = indexById(groups);
	return {
		animals: sortedAnimals,
		activeAnimals,
		animalsById: indexById(animals),
		groups: sortByName(groups),
		groupsById,
		membersByGroupId: groupItems(activeAnimals, ({ groupId }) =>
			groupsById.has(groupId) ? groupId : UNGROUPED_ID,
		),
		parentsById: resolveParentLinks(animals),
		pregnancies,
		birthDaysByMotherId: indexBirthDays(pregnancies),
		isSearchable: animals.length > MAX_ANIMALS_WITHOUT_SEARCH,
		weightUnit: preferences?.weightUnit ?? 'g',
	};
}

/** "Ungrouped" follows the groups when it has members and there is at least one group. */
export function listGroupsWithUngrouped({ groups, membersByGroupId }) {
	if (groups.length === 0 || !membersByGroupId.has(UNGROUPED_ID)) return groups;
	return [...groups, { id: UNGROUPED_ID, name: UNGROUPED_NAME }];
}

/** Lists `{ id, name, animals }` for the whole herd, then for each group with members. */
export function listGroupFilters(herd) {
	return [
		{ id: ALL_ANIMALS_FILTER, name: 'All', animals: herd.activeAnimals },
		...listGroupsWithUngrouped(herd)
			.map((group) => ({ ...group, animals: herd.membersByGroupId.get(group.id) }))
			.filter((filter) => filter.animals),
	];
}

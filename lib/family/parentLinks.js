import { sortByKey } from '../collections.js';

export const MOTHER_ROLE = {
	name: 'mother',
	idField: 'motherId',
	linkedAtField: 'motherLinkedAt',
	sexes: ['female'],
};
export const FATHER_ROLE = {
	name: 'father',
	idField: 'fatherId',
	linkedAtField: 'fatherLinkedAt',
	sexes: ['male', 'neutered male'],
};
export const PARENT_ROLES = [MOTHER_ROLE, FATHER_ROLE];

/** True when `childId` is `parentId` or one of its ancestors. */
export function wouldCreateCycle(parentsById, childId, parentId) {
	const ancestorIds = new Set([parentId]);
	// A Set's iterator also visits the items added during the loop.
	for (const ancestorId of ancestorIds) {
		Object.values(parentsById.get(ancestorId)).forEach((id) => ancestorIds.add(id));
	}
	return ancestorIds.has(childId);
}

/**
 * Maps each animal's id to `{ motherId?, fatherId? }`. Links are added from oldest to newest, and one
 * is omitted when its parent is deleted or when it would close a cycle.
 */
export function resolveParentLinks(animals) {
	const parentsById = new Map(animals.map((animal) => [animal.id, {}]));
	const links = animals
		.flatMap((animal) =>
			PARENT_ROLES.map(({ idField, linkedAtField }) => ({
				childId: animal.id,
				parentId: animal[idField],
				idField,
				sortKey: `${animal[linkedAtField] ?? animal.updatedAt} ${animal.id} ${idField}`,
			})),
		)
		.filter((link) => parentsById.has(link.parentId));

	for (const { childId, parentId, idField } of sortByKey(links, (link) => link.sortKey)) {
		if (!wouldCreateCycle(parentsById, childId, parentId))
			parentsById.get(childId)[idField] = parentId;
	}
	return parentsById;
}

/** Returns the `…LinkedAt` fields for the parents that differ between `previousAnimal` and `animal`. */
export function stampChangedLinks(previousAnimal, animal, linkedAt) {
	const changedRoles = PARENT_ROLES.filter(
		({ idField }) => animal[idField] && animal[idField] !== previousAnimal?.[idField],
	);
	return Object.fromEntries(changedRoles.map((role) => [role.linkedAtField, linkedAt]));
}

import { formatList } from '../textFormat.js';
import { FATHER_ROLE, MOTHER_ROLE, PARENT_ROLES, wouldCreateCycle } from './parentLinks.js';

function validateParent(herd, child, role) {
	const parent = herd.animalsById.get(child[role.idField]);
	if (!parent) return null;
	if (wouldCreateCycle(herd.parentsById, child.id, parent.id)) {
		return `${parent.name} is descended from ${child.name}, so this would make a loop in the family tree.`;
	}
	if (role.sexes.includes(parent.sex)) return null;
	return `A ${role.name} must be ${role.sexes[0]}, and ${parent.name}’s sex is ${parent.sex}.`;
}

function validateSexChange(herd, animal) {
	const storedAnimal = herd.animalsById.get(animal.id);
	if (!storedAnimal || storedAnimal.sex === animal.sex) return null;
	for (const role of PARENT_ROLES.filter(({ sexes }) => !sexes.includes(animal.sex))) {
		const children = herd.animals.filter(
			({ id }) => herd.parentsById.get(id)[role.idField] === animal.id,
		);
		const hasLitter = herd.pregnancies.some((pregnancy) => pregnancy[role.idField] === animal.id);
		if (children.length === 0 && !hasLitter) continue;
		const offspring =
			children.length > 0 ? formatList(children.map((child) => child.name)) : 'a litter';
		return `${animal.name} is the ${role.name} of ${offspring}, so must stay ${role.sexes[0]}.`;
	}
	return null;
}

/** Maps `sex`, `motherId` and `fatherId` to an error message or `null`. */
export function validateFamilyLinks(herd, animal) {
	return {
		sex: validateSexChange(herd, animal),
		motherId: validateParent(herd, animal, MOTHER_ROLE),
		fatherId: validateParent(herd, animal, FATHER_ROLE),
	};
}

export function validateSire(herd, fatherId) {
	return validateParent(herd, { fatherId }, FATHER_ROLE);
}

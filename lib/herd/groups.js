import { GROUP_COLOURS } from '../../constants/palette.js';
import { formatCount, normalizeForSearch } from '../textFormat.js';
import { UNGROUPED_NAME } from './animalFacts.js';

export function pickNextGroupColour(herd) {
	return GROUP_COLOURS[herd.groups.length % GROUP_COLOURS.length].hex;
}

export function validateGroupName(herd, { id, name }) {
	const namesake = herd.groups.find(
		(group) => group.id !== id && normalizeForSearch(group.name) === normalizeForSearch(name),
	);
	return namesake ? `You already have a group called ${namesake.name}.` : null;
}

/**
 * Returns the `edits` that delete `group` and switch its tasks off, and a `message` saying so. Its
 * members count as ungrouped without an edit, which could beat another phone's offline edit of them.
 */
export function planGroupDeletion(group, animals, tasks) {
	const members = animals.filter((animal) => animal.groupId === group.id);
	const groupTasks = tasks.filter((task) => task.groupId === group.id);
	const sentences = [
		members.length > 0
			? `${formatCount(members.length, 'guinea pig')} will move to ${UNGROUPED_NAME}.`
			: 'It has no guinea pigs.',
		groupTasks.length > 0 &&
			`Its ${formatCount(groupTasks.length, 'care task')} will be switched off.`,
	];
	return {
		message: sentences.filter(Boolean).join(' '),
		edits: [
			{ ...group, deleted: true },
			...groupTasks.map(({ type, id }) => ({ type, id, groupId: null, active: false })),
		],
	};
}

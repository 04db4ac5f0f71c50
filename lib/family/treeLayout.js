import { hierarchy, tree } from 'd3-hierarchy';
import { groupItems } from '../collections.js';
import { isArchived } from '../herd/animalFacts.js';
import { capitalizeText } from '../textFormat.js';
import { PARENT_ROLES } from './parentLinks.js';

export const NODE_WIDTH = 88;
export const NODE_HEIGHT = 116;

const ROW_GAP = 32;
const COLUMN_GAP = 4;
const ANCESTOR_GENERATIONS = 3;
const DESCENDANT_GENERATIONS = 2;
const GENERATION_PREFIXES = ['', 'grand', 'great-grand'];
const CHILD_NOUNS = { female: 'daughter', male: 'son', 'neutered male': 'son', unknown: 'child' };

function createRelative(animal, noun, nearerRelative) {
	return {
		animal,
		generation: nearerRelative.generation + 1,
		relation: capitalizeText(GENERATION_PREFIXES[nearerRelative.generation] + noun),
	};
}

/** A missing parent is a relative without an `animal`, and has no parents of its own. */
function listParents(herd, relative) {
	if (!relative.animal || relative.generation === ANCESTOR_GENERATIONS) return [];
	const parentIds = herd.parentsById.get(relative.animal.id);
	return PARENT_ROLES.map((role) =>
		createRelative(herd.animalsById.get(parentIds[role.idField]), role.name, relative),
	);
}

function listChildren(linksByParentId, relative) {
	if (relative.generation === DESCENDANT_GENERATIONS) return [];
	return (linksByParentId.get(relative.animal.id) ?? []).map(({ child }) =>
		createRelative(child, CHILD_NOUNS[child.sex], relative),
	);
}

/** `direction` is -1 for the ancestors above the root, and 1 for the descendants below it. */
function layOutBranch(root, listRelatives, direction) {
	const layOutTree = tree()
		.nodeSize([NODE_WIDTH + COLUMN_GAP, direction * (NODE_HEIGHT + ROW_GAP)])
		.separation(() => 1);
	const branch = layOutTree(hierarchy(root, listRelatives));
	const edgeOffset = (direction * NODE_HEIGHT) / 2;
	return {
		nodes: branch.descendants().map(({ data, x, y }) => ({ ...data, x, y })),
		linkPath: branch
			.links()
			.map(
				({ source, target }) =>
					`M${source.x},${source.y + edgeOffset}V${(source.y + target.y) / 2}H${target.x}V${target.y - edgeOffset}`,
			)
			.join(''),
	};
}

/**
 * Lays out the relatives around `animal`, whose node is centred on (0, 0). An animal that is related
 * in two ways gets two nodes. `bounds` encloses every node.
 */
export function layOutFamilyTree(herd, animal) {
	const links = herd.animals.flatMap((child) =>
		Object.values(herd.parentsById.get(child.id)).map((parentId) => ({ parentId, child })),
	);
	const linksByParentId = groupItems(links, (link) => link.parentId);
	const root = { animal, generation: 0 };
	const ancestors = layOutBranch(root, (relative) => listParents(herd, relative), -1);
	const descendants = layOutBranch(root, (relative) => listChildren(linksByParentId, relative), 1);
	const nodes = [...ancestors.nodes, ...descendants.nodes.slice(1)].map((node, index) => ({
		...node,
		id: String(index),
	}));

	const left = Math.min(...nodes.map(({ x }) => x)) - NODE_WIDTH / 2;
	const top = ancestors.nodes.at(-1).y - NODE_HEIGHT / 2;
	const width = Math.max(...nodes.map(({ x }) => x)) + NODE_WIDTH / 2 - left;
	const height = descendants.nodes.at(-1).y + NODE_HEIGHT / 2 - top;
	return {
		nodes,
		linkPath: ancestors.linkPath + descendants.linkPath,
		bounds: { left, top, width, height },
	};
}

/** "Mother", or "Mother (deceased)" for an archived relative. */
export function formatRelation({ animal, relation }) {
	return animal && isArchived(animal) ? `${relation} (${animal.status})` : relation;
}

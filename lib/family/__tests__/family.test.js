import * as fc from 'fast-check';
import { createLargestFamily } from '../../../test/support/largestFamily.js';
import { createRecord } from '../../../test/support/records.js';
import { buildHerd } from '../../herd/herd.js';
import { wouldCreateCycle } from '../parentLinks.js';
import { validateFamilyLinks } from '../parentValidation.js';
import { layOutFamilyTree, NODE_HEIGHT, NODE_WIDTH } from '../treeLayout.js';

const ANIMAL_COUNT = 12;

function createAnimal(id, fields) {
	return createRecord('animal', { id, name: id, ...fields });
}

const idArbitrary = fc.nat(ANIMAL_COUNT - 1).map(String);

/** Links are unconstrained, so a herd can contain cycles and animals related in several ways. */
const herdArbitrary = fc
	.array(fc.record({ motherId: fc.option(idArbitrary), fatherId: fc.option(idArbitrary) }), {
		minLength: ANIMAL_COUNT,
		maxLength: ANIMAL_COUNT,
	})
	.map((links) =>
		buildHerd({ animals: links.map((parents, index) => createAnimal(String(index), parents)) }),
	);

function listLineage(herd, id) {
	return [
		id,
		...Object.values(herd.parentsById.get(id)).flatMap((parentId) => listLineage(herd, parentId)),
	];
}

function listOverlappingNodes({ nodes }) {
	return nodes.filter((node) =>
		nodes.some(
			(other) =>
				other !== node &&
				Math.abs(other.x - node.x) < NODE_WIDTH &&
				Math.abs(other.y - node.y) < NODE_HEIGHT,
		),
	);
}

describe('cycles', () => {
	test('no resolved animal is its own ancestor', () => {
		fc.assert(
			fc.property(herdArbitrary, idArbitrary, (herd, id) => {
				expect(listLineage(herd, id).slice(1)).not.toContain(id);
			}),
		);
	});

	test('are detected exactly when the child is in the parent’s lineage', () => {
		fc.assert(
			fc.property(herdArbitrary, idArbitrary, idArbitrary, (herd, childId, parentId) => {
				expect(wouldCreateCycle(herd.parentsById, childId, parentId)).toBe(
					listLineage(herd, parentId).includes(childId),
				);
			}),
		);
	});

	test('made by two phones lose their newest link', () => {
		const animals = [
			createAnimal('A', { motherId: 'B', motherLinkedAt: '2027-01-02T00:00:00.000Z' }),
			createAnimal('B', {
				motherId: 'A',
				motherLinkedAt: '2027-01-01T00:00:00.000Z',
				updatedAt: '2027-01-03T00:00:00.000Z',
			}),
		];
		expect(Object.fromEntries(buildHerd({ animals }).parentsById)).toEqual({
			A: {},
			B: { motherId: 'A' },
		});
	});
});

describe('validation', () => {
	const mother = createAnimal('Hazel');
	const herd = buildHerd({
		animals: [
			mother,
			createAnimal('Pip', { sex: 'neutered male', motherId: 'Hazel' }),
			createAnimal('Clover', { motherId: 'Hazel' }),
		],
	});

	test('refuses a male mother', () => {
		expect(validateFamilyLinks(herd, { motherId: 'Pip' }).motherId).toBe(
			'A mother must be female, and Pip’s sex is neutered male.',
		);
	});

	test('accepts a neutered father', () => {
		expect(validateFamilyLinks(herd, { fatherId: 'Pip' }).fatherId).toBeNull();
	});

	test('names the children when a mother’s sex changes', () => {
		expect(validateFamilyLinks(herd, { ...mother, sex: 'male' }).sex).toBe(
			'Hazel is the mother of Clover and Pip, so must stay female.',
		);
	});
});

describe('the tree', () => {
	test('has no overlapping nodes for any herd', () => {
		fc.assert(
			fc.property(herdArbitrary, idArbitrary, (herd, id) => {
				expect(listOverlappingNodes(layOutFamilyTree(herd, herd.animalsById.get(id)))).toEqual([]);
			}),
		);
	});

	test('fits 14 ancestors, 20 children and 60 grandchildren', () => {
		const animals = createLargestFamily();
		const layout = layOutFamilyTree(buildHerd({ animals }), animals[0]);
		expect([layout.nodes.length, listOverlappingNodes(layout)]).toEqual([95, []]);
	});

	test('has nothing above an unknown parent', () => {
		const animal = createAnimal('Pip', { motherId: 'deleted' });
		const { nodes } = layOutFamilyTree(buildHerd({ animals: [animal] }), animal);
		expect(nodes.slice(1)).toMatchObject([
			{ relation: 'Mother', animal: undefined },
			{ relation: 'Father', animal: undefined },
		]);
	});
});

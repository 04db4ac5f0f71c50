import { createRecord } from '../../../test/support/records.js';
import { buildHerd } from '../../herd/herd.js';
import { planBirth, planSeparationReminder, validateBirth } from '../birth.js';
import { getDueWindow } from '../pregnancy.js';

const mother = createRecord('animal', { id: 'animal', groupId: 'girls' });
const pregnancy = createRecord('pregnancy', { id: 'litter', startDate: '2027-03-01' });
const birth = { birthDate: '2027-05-03', pupCount: 1, stillbornCount: 1, fatherId: 'sire' };
const options = {
	herd: buildHerd({ animals: [mother] }),
	id: pregnancy.id,
	mother,
	pregnancy,
	birth,
	newPups: [{ name: 'Pip', sex: 'male' }],
};

test('a noticed pregnancy has no due dates', () => {
	expect(getDueWindow({ startKind: 'noticed', startDate: '2027-03-01' })).toEqual({
		dueFrom: null,
		dueTo: null,
	});
});

test('a birth cannot precede the mating', () => {
	expect(validateBirth(options, { ...birth, birthDate: '2027-02-28' }).birthDate).toBe(
		'The birth can’t be before the mating.',
	);
});

test('a pup gets its parents, birth date and group', () => {
	expect(planBirth(options).slice(1)).toMatchObject([
		{
			name: 'Pip',
			motherId: mother.id,
			fatherId: 'sire',
			birthDate: birth.birthDate,
			groupId: 'girls',
		},
	]);
});

test('saving a birth twice writes the same pups', () => {
	expect(planBirth(options)).toEqual(planBirth(options));
});

test('a corrected birth date reaches the existing pups', () => {
	const [litter, pup] = planBirth(options);
	const edits = planBirth({
		...options,
		herd: buildHerd({ animals: [mother, pup] }),
		pregnancy: litter,
		birth: { ...birth, birthDate: '2027-05-02' },
		newPups: [],
	});
	expect(edits.slice(1)).toMatchObject([{ id: pup.id, birthDate: '2027-05-02' }]);
});

test('the separation reminder is at 09:00, three weeks after the birth', () => {
	expect(
		planSeparationReminder({ litter: { id: 'litter', ...birth }, mother, isEnabled: true }),
	).toMatchObject([{ fireAt: '2027-05-24T09:00:00.000Z' }]);
});

test('the pup count cannot fall below the number of profiles', () => {
	const [litter, pup] = planBirth(options);
	expect(
		validateBirth(
			{ herd: buildHerd({ animals: [pup] }), pregnancy: litter },
			{ ...birth, pupCount: 0 },
		).pupCount,
	).toMatch('1 pup profile');
});

test('a new pup never takes the id of one that is missing from pupIds', () => {
	const [, pup] = planBirth(options);
	const [litter] = planBirth({ ...options, herd: buildHerd({ animals: [mother, pup] }) });
	expect(litter.pupIds).toEqual(['litter-pup-1', 'litter-pup-2']);
});

test('a surprise litter’s start follows its corrected birth date', () => {
	const [litter] = planBirth({ ...options, pregnancy: undefined });
	const [corrected] = planBirth({
		...options,
		pregnancy: litter,
		birth: { ...litter, birthDate: '2027-05-02' },
	});
	expect(corrected.startDate).toBe('2027-05-02');
});

import { describeCascade } from '../../lib/recordText.js';
import { listDescendants, selectRecords } from '../../store/recordReads.js';
import { createPhone } from '../support/phone.js';
import { createRecord, createTombstone } from '../support/records.js';

const animal = createRecord('animal', { id: 'animal' });
const ownedRecords = [
	createRecord('medication', { id: 'medication' }),
	...['weightEntry', 'weightEntry', 'healthLog', 'doseRecord', 'vetVisit', 'pregnancy'].map(
		(type) => createRecord(type),
	),
];
const unownedRecords = [
	createRecord('animal', { id: 'child', motherId: animal.id }),
	createRecord('weightEntry', { animalId: 'child' }),
	createRecord('pregnancy', { motherId: 'child', fatherId: animal.id }),
	createRecord('bondingSession'),
];
let phone;

beforeEach(async () => {
	phone = await createPhone();
	await phone.saveRecords(animal, ...ownedRecords, ...unownedRecords);
});

test('the confirmation counts what the animal owns', async () => {
	const descendants = await phone.store.runQuery((scope) => listDescendants(scope, [animal.id]));
	expect(describeCascade(descendants)).toBe(
		'This also deletes 7 linked records: 2 weights, 1 health log, 1 medication, 1 dose, 1 vet visit and 1 pregnancy.',
	);
});

test('children, sired litters and shared sessions are all that stays', async () => {
	await phone.saveRecords(createTombstone(animal));
	const records = await phone.store.runQuery((scope) =>
		selectRecords(scope, 'SELECT * FROM records WHERE deleted = 0', []),
	);
	expect(records.map(({ id }) => id).sort()).toEqual(unownedRecords.map(({ id }) => id).sort());
});

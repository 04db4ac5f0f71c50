import { initializeDatabase } from '../../store/database.js';
import { createOwnerStore } from '../../store/ownerStore.js';
import { getRecord, listRecords } from '../../store/recordReads.js';
import { createPhone } from '../support/phone.js';
import { createRecord, createTombstone } from '../support/records.js';

const animal = createRecord('animal', { id: 'animal' });
let phone;
let otherOwnerStore;

beforeEach(async () => {
	phone = await createPhone();
	otherOwnerStore = createOwnerStore({
		database: phone.database,
		ownerId: 'other',
		getCurrentTime: Date.now,
	});
	await phone.saveRecords(animal);
});

test('another owner on the same phone reads nothing', async () => {
	expect(await otherOwnerStore.runQuery((scope) => listRecords(scope, { type: 'animal' }))).toEqual(
		[],
	);
});

test('erasing one owner keeps the other’s records', async () => {
	await otherOwnerStore.saveRecords([animal]);
	await phone.store.eraseData();
	expect(await otherOwnerStore.runQuery((scope) => getRecord(scope, animal.id))).not.toBeNull();
});

test('erasing an owner empties every table', async () => {
	await phone.addPhoto('photo');
	await phone.store.eraseData();
	const tables = await phone.connection.getAllAsync(
		"SELECT name FROM sqlite_schema WHERE type = 'table'",
	);
	const rows = await Promise.all(
		tables.map(({ name }) => phone.connection.getAllAsync(`SELECT * FROM ${name}`)),
	);
	expect(rows).toEqual([[], [], [], []]);
});

test('reopening the database keeps the records', async () => {
	await initializeDatabase(phone.connection);
	expect(await phone.getRecord(animal.id)).not.toBeNull();
});

test('one invalid edit cancels the whole save', async () => {
	const save = phone.saveRecords(
		createRecord('group', { id: 'group' }),
		createRecord('weightEntry', { grams: 49 }),
	);
	await expect(save).rejects.toThrow('Enter a weight from 50 to 2500 g.');
	expect(await phone.getRecord('group')).toBeNull();
});

test('a record cannot be added to a deleted animal', async () => {
	await phone.saveRecords(createTombstone(animal));
	await expect(phone.saveRecords(createRecord('weightEntry'))).rejects.toThrow(
		'This guinea pig has been deleted',
	);
});

test('text with quotes and backslashes is stored unchanged', async () => {
	const notes = `'); DROP TABLE records; -- "quoted" \\u0041 \n🐹`;
	await phone.saveRecords({ ...animal, notes });
	expect(await phone.getRecord(animal.id)).toMatchObject({ notes });
});

test('records with equal dates are listed in id order', async () => {
	await phone.saveRecords(
		createRecord('weightEntry', { id: 'b' }),
		createRecord('weightEntry', { id: 'a' }),
	);
	const entries = await phone.store.runQuery((scope) =>
		listRecords(scope, { type: 'weightEntry', parentId: animal.id }),
	);
	expect(entries.map((entry) => entry.id)).toEqual(['a', 'b']);
});

import { MAX_PUSH_RECORDS } from '../../constants/limits.js';
import { RECORD_TYPES } from '../../schemas/recordTypes.js';
import { createMemoryServer } from '../doubles/memoryBackend.js';
import { createHttpBackend } from '../support/phone.js';
import { createRecord, createTombstone, PNG_BYTES } from '../support/records.js';
import { setUpServer } from '../support/serverSuite.js';

const EARLIER = '2026-05-01T09:00:00.000Z';
const LATER = '2026-07-01T09:00:00.000Z';

const server = setUpServer();

function createWeights(count) {
	return Array.from({ length: count }, () => createRecord('weightEntry'));
}

describe.each([
	['in-memory backend', async () => createMemoryServer().createBackend()],
	['real server', async () => createHttpBackend(server, await server.createSession())],
])('%s', (_name, createBackend) => {
	const animal = createRecord('animal', { id: 'animal' });
	let backend;

	beforeEach(async () => {
		backend = await createBackend();
	});

	const pushRecords = async (...records) => (await backend.pushRecords(records)).results;
	const pullRecords = async () => (await backend.pullRecords()).records;
	const uploadPhoto = (key, bytes = PNG_BYTES) => backend.uploadPhoto(key, new Blob([bytes]));

	describe('push', () => {
		test.each(Object.keys(RECORD_TYPES))('stores a %s unchanged', async (type) => {
			const record = createRecord(type);
			expect(await pushRecords(record)).toEqual([{ id: record.id, status: 'saved' }]);
			expect(await pullRecords()).toEqual([record]);
		});

		test('keeps the later edit and returns it to the earlier one', async () => {
			await pushRecords(animal);
			const results = await pushRecords({ ...animal, name: 'Old', updatedAt: EARLIER });
			expect(results).toEqual([{ id: animal.id, status: 'superseded', record: animal }]);
		});

		test('keeps its own copy when updatedAt is equal', async () => {
			await pushRecords(animal);
			await pushRecords({ ...animal, name: 'Other' });
			expect(await pullRecords()).toEqual([animal]);
		});

		test('keeps the newest of two records with one id', async () => {
			const newest = { ...animal, name: 'Newest', updatedAt: LATER };
			await pushRecords(newest, animal);
			expect(await pullRecords()).toEqual([newest]);
		});

		test('rejects an invalid record without blocking the others', async () => {
			const results = await pushRecords(createRecord('weightEntry', { grams: 49 }), null, animal);
			expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected', 'saved']);
		});

		test('rejects an updatedAt more than 5 minutes ahead', async () => {
			const [result] = await pushRecords({
				...animal,
				updatedAt: new Date(Date.now() + 360_000).toISOString(),
			});
			expect(result.error.code).toBe('clock_ahead');
		});

		test('rejects an id that belongs to another type', async () => {
			const [, result] = await pushRecords(
				animal,
				createRecord('group', { id: animal.id, updatedAt: LATER }),
			);
			expect(result.error.code).toBe('type_conflict');
		});

		test('removes NUL and unpaired surrogates from text', async () => {
			await pushRecords({ ...animal, name: 'Bis\0cuit 🐹\ud83d' });
			expect(await pullRecords()).toMatchObject([{ name: 'Biscuit 🐹' }]);
		});

		test('refuses a batch over the limit with 413', async () => {
			await expect(backend.pushRecords(createWeights(MAX_PUSH_RECORDS + 1))).rejects.toMatchObject({
				status: 413,
			});
		});
	});

	describe('deletes', () => {
		test('cascade through every level', async () => {
			await pushRecords(
				animal,
				createRecord('medication', { id: 'medication' }),
				createRecord('doseRecord'),
			);
			await pushRecords(createTombstone(animal));
			expect((await pullRecords()).map((record) => record.deleted)).toEqual([true, true, true]);
		});

		test('cascade to a child that arrives later', async () => {
			await pushRecords(createTombstone(animal));
			const results = await pushRecords(createRecord('weightEntry', { updatedAt: LATER }));
			expect(results).toMatchObject([{ status: 'superseded', record: { deleted: true } }]);
		});

		test('of an animal beat a later edit', async () => {
			await pushRecords({ ...animal, updatedAt: LATER });
			await pushRecords(createTombstone(animal));
			await pushRecords({ ...animal, updatedAt: LATER });
			expect(await pullRecords()).toEqual([createTombstone(animal)]);
		});

		test('of a dose are undone by a later edit', async () => {
			const dose = createRecord('doseRecord', { updatedAt: LATER });
			await pushRecords(createTombstone(dose));
			await pushRecords(dose);
			expect(await pullRecords()).toEqual([dose]);
		});
	});

	describe('pull', () => {
		test('returns an old edit that was pushed after the cursor', async () => {
			await pushRecords(animal);
			const { cursor } = await backend.pullRecords();
			const oldEdit = createRecord('group', { updatedAt: EARLIER });
			await pushRecords(oldEdit);
			expect((await backend.pullRecords(cursor)).records).toEqual([oldEdit]);
		});

		test('pages through records with equal updatedAt without a gap', async () => {
			await pushRecords(...createWeights(MAX_PUSH_RECORDS));
			await pushRecords(animal);
			const firstPage = await backend.pullRecords();
			expect(firstPage.hasMore).toBe(true);
			expect(await backend.pullRecords(firstPage.cursor)).toMatchObject({
				records: [animal],
				hasMore: false,
			});
		});

		test('sets resync on every request from a cursor that it never gave', async () => {
			await pushRecords(animal);
			expect((await backend.pullRecords(LATER)).resync).toBe(true);
			expect((await backend.pullRecords(LATER)).resync).toBe(true);
		});
	});

	describe('photos', () => {
		test('keep the first upload of a key', async () => {
			await uploadPhoto('photo');
			await uploadPhoto('photo', Buffer.concat([PNG_BYTES, PNG_BYTES]));
			expect(Buffer.from(await backend.downloadPhoto('photo'))).toEqual(PNG_BYTES);
		});

		test('are refused when the bytes are not an image', async () => {
			await expect(uploadPhoto('photo', '<svg></svg>')).rejects.toMatchObject({ status: 415 });
		});

		test.each([
			['replaced', { ...animal, photoKey: 'other', updatedAt: LATER }],
			['deleted with the animal', createTombstone(animal)],
		])('are removed when %s', async (_description, edit) => {
			await uploadPhoto('photo');
			await pushRecords({ ...animal, photoKey: 'photo' });
			await pushRecords(edit);
			await expect(backend.downloadPhoto('photo')).rejects.toMatchObject({ status: 404 });
		});

		test('survive a conditional delete while a record references them', async () => {
			await uploadPhoto('photo');
			await pushRecords({ ...animal, photoKey: 'photo' });
			await backend.deleteUnreferencedPhoto('photo');
			expect(await backend.downloadPhoto('photo')).toHaveLength(PNG_BYTES.length);
		});
	});

	test('answers 401 after the account is deleted', async () => {
		await backend.deleteAccount();
		await expect(backend.pullRecords()).rejects.toMatchObject({ status: 401 });
	});
});

import { ApiError, createOfflineError } from '../../api/apiError.js';
import { MS_PER_DAY } from '../../lib/dates.js';
import { mergeServerRecords } from '../../store/serverRecords.js';
import { pushEdits } from '../../sync/push.js';
import { restoreRecords } from '../../sync/recordSync.js';
import { createMemoryServer } from '../doubles/memoryBackend.js';
import { createPhone } from '../support/phone.js';
import { createRecord, createTombstone } from '../support/records.js';

const animal = createRecord('animal', { id: 'animal' });
const weight = createRecord('weightEntry', { id: 'weight' });
const group = createRecord('group', { id: 'group' });
let server;
let phone;
let otherPhone;

beforeEach(async () => {
	server = createMemoryServer({ pageSize: 2 });
	phone = await createPhone({ backend: server.createBackend() });
	otherPhone = await createPhone({ backend: server.createBackend() });
});

async function saveOnBothPhones(...records) {
	await phone.saveRecords(...records);
	await phone.runSync();
	await otherPhone.runSync();
}

async function getServerRecord(id) {
	const newPhone = await createPhone({ backend: server.createBackend() });
	await newPhone.runSync();
	return newPhone.getRecord(id);
}

/** Replaces a backend method of `phone` with `handleCall(argument, originalMethod)`. */
function overrideBackend(methodName, handleCall) {
	const originalMethod = phone.backend[methodName];
	phone.backend[methodName] = (argument) => handleCall(argument, originalMethod);
}

describe('concurrent edits', () => {
	test.each([400, -400])('keep an edit made with the clock wrong by %i days', async (dayCount) => {
		let clockErrorMs = 0;
		phone = await createPhone({
			backend: server.createBackend(),
			getCurrentTime: () => Date.now() + clockErrorMs,
		});
		await saveOnBothPhones(animal);
		clockErrorMs = dayCount * MS_PER_DAY;
		await saveOnBothPhones({ ...animal, name: 'Edited' });
		expect(await otherPhone.getRecord(animal.id)).toMatchObject({ name: 'Edited' });
	});

	test('keep an edit made while its push is in flight', async () => {
		overrideBackend('pushRecords', async (records, pushRecords) => {
			if (records[0].name === animal.name) await phone.saveRecords({ ...animal, name: 'Edited' });
			return pushRecords(records);
		});
		await saveOnBothPhones(animal);
		expect(await otherPhone.getRecord(animal.id)).toMatchObject({ name: 'Edited' });
	});

	test('adopt the server’s copy when updatedAt is equal', async () => {
		const getCurrentTime = () => Date.UTC(2026, 0, 1);
		phone = await createPhone({ backend: server.createBackend(), getCurrentTime });
		otherPhone = await createPhone({ backend: server.createBackend(), getCurrentTime });
		await otherPhone.saveRecords({ ...animal, name: 'Second' });
		await saveOnBothPhones({ ...animal, name: 'First' });
		expect(await otherPhone.getRecord(animal.id)).toMatchObject({ name: 'First' });
	});

	test('drop a weight added to an animal that was deleted elsewhere', async () => {
		await saveOnBothPhones(animal);
		await otherPhone.saveRecords(weight);
		await saveOnBothPhones(createTombstone(animal));
		expect(await otherPhone.getRecord(weight.id)).toBeNull();
	});
});

describe('refusals', () => {
	test.each([401, 429, 500])('leave edits waiting after a %i', async (status) => {
		phone.backend = server.createBackend({ status });
		await phone.saveRecords(animal);
		await expect(phone.runSync()).rejects.toMatchObject({ status });
		expect(await phone.getBackupState()).toMatchObject({ waitingEditCount: 1, failedEdits: [] });
	});

	test('halve the batch after a 413', async () => {
		const batchSizes = [];
		overrideBackend('pushRecords', (records, pushRecords) => {
			batchSizes.push(records.length);
			if (records.length > 2) throw new ApiError({ status: 413 });
			return pushRecords(records);
		});
		await saveOnBothPhones(animal, weight, group);
		expect(batchSizes).toEqual([3, 2, 1]);
	});

	describe('of one record', () => {
		beforeEach(async () => {
			await saveOnBothPhones(weight);
			overrideBackend('pushRecords', (records, pushRecords) =>
				pushRecords(records.map((record) => ({ ...record, grams: 1 }))),
			);
			await saveOnBothPhones(animal, { ...weight, grams: 1000 });
		});

		test('mark only that record failed, with the reason', async () => {
			expect(await phone.getBackupState()).toMatchObject({
				waitingEditCount: 0,
				failedEdits: [
					{ record: { id: weight.id }, errorMessage: 'Enter a weight from 50 to 2500 g.' },
				],
			});
		});

		test('revert to the server’s version when discarded', async () => {
			await restoreRecords(phone, [weight.id]);
			expect(await phone.getRecord(weight.id)).toMatchObject({ grams: weight.grams });
		});
	});
});

describe('restore', () => {
	function runAfterFirstPage(action) {
		overrideBackend('pullRecords', async (since, pullRecords) => {
			const page = await pullRecords(since);
			if (!since) await action();
			return page;
		});
	}

	test('changes nothing when the download is interrupted', async () => {
		await saveOnBothPhones(animal, group, weight);
		runAfterFirstPage(() =>
			overrideBackend('pullRecords', () => Promise.reject(createOfflineError())),
		);
		await expect(restoreRecords(phone)).rejects.toMatchObject({ code: 'offline' });
		expect(await phone.getRecord(weight.id)).not.toBeNull();
	});

	test('keeps an edit made during the download', async () => {
		await saveOnBothPhones(animal);
		runAfterFirstPage(() => phone.saveRecords(weight));
		await restoreRecords(phone);
		await phone.runSync();
		expect(await getServerRecord(weight.id)).not.toBeNull();
	});

	test('replaces a damaged local copy', async () => {
		await saveOnBothPhones(animal);
		await phone.connection.execAsync('DELETE FROM records');
		await restoreRecords(phone);
		expect(await phone.getRecord(animal.id)).not.toBeNull();
	});
});

describe('a killed app', () => {
	test.each(['records', 'pending_edits'])(
		'saves nothing when the write to %s fails',
		async (table) => {
			phone = await createPhone({
				beforeStatement(sql) {
					if (sql.includes(`INTO ${table}`)) throw new Error('killed');
				},
			});
			await expect(phone.saveRecords(animal)).rejects.toThrow('killed');
			expect(await phone.getRecord(animal.id)).toBeNull();
			expect(await phone.getBackupState()).toMatchObject({ waitingEditCount: 0 });
		},
	);

	test('pulls the interrupted page again', async () => {
		await saveOnBothPhones(animal);
		let isKilled = true;
		phone = await createPhone({
			backend: server.createBackend(),
			beforeStatement(sql) {
				if (isKilled && sql.includes('INTO records')) throw new Error('killed');
			},
		});
		await expect(phone.runSync()).rejects.toThrow('killed');
		isKilled = false;
		await phone.runSync();
		expect(await phone.getRecord(animal.id)).not.toBeNull();
	});
});

describe('a server restored from an older dump', () => {
	test.each([
		['a sync', () => phone.runSync()],
		['a restore', () => restoreRecords(phone)],
	])('gets the lost records back through %s', async (_description, runOperation) => {
		const restoreDump = server.createDump();
		await saveOnBothPhones(animal);
		restoreDump();
		await runOperation();
		expect(await getServerRecord(animal.id)).not.toBeNull();
	});

	test('gets back an edit that was pushed but never pulled', async () => {
		const restoreDump = server.createDump();
		await phone.saveRecords(animal);
		await pushEdits(phone);
		restoreDump();
		await phone.runSync();
		expect(await getServerRecord(animal.id)).not.toBeNull();
	});
});

describe('data from a newer app', () => {
	test('keeps an unknown field through an edit', async () => {
		await saveOnBothPhones({ ...animal, microchip: '985' });
		await otherPhone.saveRecords({ type: 'animal', id: animal.id, name: 'Edited' });
		await otherPhone.runSync();
		expect(await getServerRecord(animal.id)).toMatchObject({ name: 'Edited', microchip: '985' });
	});

	test('keeps a record of an unknown type', async () => {
		const record = createRecord('nailTrim', { paws: 4 });
		await phone.store.runTransaction((scope) => mergeServerRecords(scope, [record]));
		expect(await phone.getRecord(record.id)).toEqual(record);
	});
});

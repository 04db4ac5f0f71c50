import assert from 'node:assert/strict';
import { createOfflineError } from '../../api/apiError.js';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../lib/dates.js';
import { UserFacingError } from '../../lib/errors.js';
import { listStoredRecords, selectRecords } from '../../store/recordReads.js';
import { restoreRecords, syncRecords } from '../../sync/recordSync.js';
import { createMemoryServer, interceptBackend } from '../doubles/memoryBackend.js';
import { createPhone } from '../support/phone.js';
import { createRandom } from '../support/random.js';
import { createRecord } from '../support/records.js';
import { createWriteHistory } from './writeHistory.js';

const PHONE_COUNT = 3;
const STEP_COUNT = 120;
const CLOCK_ERRORS_MS = [
	0,
	4 * MS_PER_MINUTE,
	6 * MS_PER_MINUTE,
	400 * MS_PER_DAY,
	-2 * MS_PER_DAY,
];

class SimulatedKill extends Error {}

function listLiveRecords(phone) {
	return phone.store.runQuery((scope) =>
		selectRecords(scope, 'SELECT * FROM records WHERE deleted = 0', []),
	);
}

function createRandomEdit({ random }, liveRecords, newId) {
	const target = random.pickItem(liveRecords);
	if (!target || random.getBoolean(0.1)) return createRecord('animal', { id: newId });
	if (random.getBoolean(target.type === 'doseRecord' ? 0.5 : 0.1))
		return { ...target, deleted: true };
	if (target.type === 'animal' && random.getBoolean(0.5)) {
		return createRecord(random.pickItem(['weightEntry', 'medication']), {
			id: newId,
			animalId: target.id,
		});
	}
	if (target.type === 'medication' && random.getBoolean(0.7)) {
		return createRecord('doseRecord', { id: `${target.id}:dose`, medicationId: target.id });
	}
	return target;
}

async function editRecord(world, phone) {
	const writeId = `write-${world.history.getWriteCount()}`;
	const edit = createRandomEdit(world, await listLiveRecords(phone), writeId);
	const [replacedVersion] = await phone.store.runQuery((scope) =>
		listStoredRecords(scope, [edit.id]),
	);
	const [record] = await phone.saveRecords({ ...edit, writeId });
	world.history.addWrite(record, replacedVersion);
}

async function createUnreliablePhone(world) {
	const conditions = { isOffline: false, clockErrorMs: world.random.pickItem(CLOCK_ERRORS_MS) };
	const shouldInjectFault = (probability) =>
		world.hasFaults && world.random.getBoolean(probability);
	const phone = await createPhone({
		getCurrentTime: () => world.currentTime + conditions.clockErrorMs,
		beforeStatement() {
			if (shouldInjectFault(0.01)) throw new SimulatedKill();
		},
		backend: interceptBackend(world.server.createBackend(), async (sendCall) => {
			world.currentTime += world.random.getInteger(0, 3);
			if (conditions.isOffline || shouldInjectFault(0.07)) throw createOfflineError();
			// A duplicated request, an edit in flight, and a dropped response.
			if (shouldInjectFault(0.1)) await sendCall();
			const response = await sendCall();
			if (shouldInjectFault(0.1)) await editRecord(world, phone);
			if (shouldInjectFault(0.07)) throw createOfflineError();
			return response;
		}),
	});
	return Object.assign(phone, { conditions });
}

async function runStep(world, phone) {
	const { random } = world;
	const percentile = random.getInteger(1, 100);
	world.currentTime += random.pickItem([0, 1, 1000, 10 * MS_PER_MINUTE]);
	if (percentile <= 45) await editRecord(world, phone);
	else if (percentile <= 80) await syncRecords(phone);
	else if (percentile <= 85) await restoreRecords(phone);
	else if (percentile <= 92) phone.conditions.isOffline = random.getBoolean(0.4);
	else if (percentile <= 96) phone.conditions.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
	else if (percentile <= 99) world.restoreDump = world.server.createDump();
	else world.restoreDump?.();
}

async function assertConvergence(world, phones) {
	world.hasFaults = false;
	for (const phone of [...phones, ...phones]) {
		phone.conditions.isOffline = false;
		await syncRecords(phone);
	}
	const newPhone = await createUnreliablePhone(world);
	await syncRecords(newPhone);
	const expectedRecords = await listLiveRecords(newPhone);
	for (const phone of [...phones, newPhone]) {
		assert.deepEqual(await listLiveRecords(phone), expectedRecords);
		await phone.connection.closeAsync();
	}
	return expectedRecords;
}

/** Throws when the phones diverge or a write is lost, and otherwise returns the number of writes. */
export async function runSimulation(seed) {
	const world = {
		random: createRandom(seed),
		history: createWriteHistory(),
		currentTime: Date.UTC(2027, 0, 1),
		hasFaults: true,
		server: createMemoryServer({ getCurrentTime: () => world.currentTime, pageSize: 5 }),
	};
	const phones = [];
	while (phones.length < PHONE_COUNT) phones.push(await createUnreliablePhone(world));

	for (let step = 0; step < STEP_COUNT; step += 1) {
		try {
			await runStep(world, world.random.pickItem(phones));
		} catch (error) {
			if (!(error instanceof SimulatedKill || error instanceof UserFacingError)) throw error;
		}
	}
	world.history.assertNoLostWrite(await assertConvergence(world, phones));
	return world.history.getWriteCount();
}

import { jest } from '@jest/globals';
import { createSyncEngine } from '../../sync/syncEngine.js';
import { createMemoryServer } from '../doubles/memoryBackend.js';
import { createPhone } from '../support/phone.js';
import { createRecord } from '../support/records.js';

let faults;
let server;
let phone;
let engine;

beforeEach(async () => {
	faults = {};
	server = createMemoryServer();
	phone = await createPhone({ backend: server.createBackend(faults) });
	jest.useFakeTimers();
	engine = createSyncEngine(phone);
	engine.startSync();
	await jest.advanceTimersByTimeAsync(1);
});

afterEach(() => {
	jest.useRealTimers();
});

async function countWaitingEditsAfter(durationMs) {
	await jest.advanceTimersByTimeAsync(durationMs);
	return (await phone.getBackupState()).waitingEditCount;
}

test('syncs on start', async () => {
	expect((await phone.getBackupState()).lastBackupAt).not.toBeNull();
});

test('pushes within a second of an edit', async () => {
	await phone.saveRecords(createRecord('animal'));
	expect(await countWaitingEditsAfter(1000)).toBe(0);
});

test('pulls another phone’s edit within a minute', async () => {
	await server.createBackend().pushRecords([createRecord('animal', { id: 'animal' })]);
	await jest.advanceTimersByTimeAsync(60_000);
	expect(await phone.getRecord('animal')).not.toBeNull();
});

test('retries within 20 seconds after an hour offline', async () => {
	faults.isOffline = true;
	await phone.saveRecords(createRecord('animal'));
	expect(await countWaitingEditsAfter(3_600_000)).toBe(1);
	faults.isOffline = false;
	expect(await countWaitingEditsAfter(20_000)).toBe(0);
});

test('waits for Retry-After even when another edit is saved', async () => {
	Object.assign(faults, { status: 429, retryAfterMs: 50_000 });
	await expect(engine.backUpNow()).rejects.toMatchObject({ status: 429 });
	faults.status = null;
	await phone.saveRecords(createRecord('animal'));
	expect(await countWaitingEditsAfter(49_000)).toBe(1);
	expect(await countWaitingEditsAfter(2000)).toBe(0);
});

test('saves an edit while a slow request is in flight', async () => {
	faults.delayMs = 10_000;
	engine.scheduleSync();
	await jest.advanceTimersByTimeAsync(1000);
	await phone.saveRecords(createRecord('animal'));
	expect(engine.status.getValue().isRunning).toBe(true);
});

test('sends nothing after it is stopped', async () => {
	await phone.saveRecords(createRecord('animal'));
	await engine.stopSync();
	expect(await countWaitingEditsAfter(120_000)).toBe(1);
});

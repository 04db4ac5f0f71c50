import pLimit from 'p-limit';
import { createObservable } from '../lib/observable.js';
import { requeueEdits } from '../store/pendingEdits.js';
import { setPhotoState } from '../store/photos.js';
import { syncPhotos } from './photoSync.js';
import { restoreRecords, syncRecords } from './recordSync.js';

const EDIT_DEBOUNCE_MS = 400;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 1000;
// With the request timeout of 30 s, a retry starts within a minute of the network's return.
const MAX_RETRY_DELAY_MS = 20_000;

function getRetryDelay(failureCount) {
	return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Decides when to sync, runs one operation at a time, and publishes `{ isRunning, error, downloadedCount }`. */
export function createSyncEngine({ store, backend, photoStorage }) {
	const enqueue = pLimit(1);
	const status = createObservable({ isRunning: false, error: null, downloadedCount: 0 });
	let failureCount = 0;
	let rateLimitEndTime = 0;
	let timeoutId;
	let unsubscribeFromStore = null;

	const context = {
		store,
		backend,
		photoStorage,
		reportProgress: (recordCount) =>
			updateStatus({ downloadedCount: status.getValue().downloadedCount + recordCount }),
		shouldYield: () => enqueue.pendingCount > 0 || !isStarted(),
	};

	function isStarted() {
		return unsubscribeFromStore !== null;
	}

	function updateStatus(fields) {
		status.setValue({ ...status.getValue(), ...fields });
	}

	function runOperation(syncOperation) {
		return enqueue(async () => {
			if (!isStarted()) return;
			updateStatus({ isRunning: true, downloadedCount: 0 });
			try {
				await syncOperation();
				failureCount = 0;
				updateStatus({ isRunning: false, error: null });
				if (timeoutId === undefined) scheduleSync(POLL_INTERVAL_MS);
			} catch (error) {
				failureCount += 1;
				rateLimitEndTime = performance.now() + (error.retryAfterMs ?? 0);
				updateStatus({ isRunning: false, error });
				scheduleSync(getRetryDelay(failureCount));
				throw error;
			}
		});
	}

	function syncAll() {
		return runOperation(async () => {
			await syncRecords(context);
			await syncPhotos(context);
		});
	}

	/** Replaces the scheduled sync. Its error reaches the owner through the status. */
	function scheduleSync(delayMs = 0) {
		clearTimeout(timeoutId);
		if (!isStarted()) return;
		timeoutId = setTimeout(
			() => {
				timeoutId = undefined;
				if (enqueue.pendingCount === 0) syncAll().catch(() => {});
			},
			Math.max(delayMs, rateLimitEndTime - performance.now()),
		);
	}

	/** Retries the failed edits and photos too, and rejects when the sync fails. */
	async function backUpNow() {
		await store.runTransaction(async (scope) => {
			await requeueEdits(scope, 'failed');
			await setPhotoState(scope, { fromState: 'failed', state: 'waiting' });
		});
		await syncAll();
	}

	async function restoreBackup(discardedIds) {
		await runOperation(() => restoreRecords(context, discardedIds));
		scheduleSync();
	}

	function startSync() {
		unsubscribeFromStore = store.subscribeToChanges((changes) => {
			if (changes.has('localEdit')) scheduleSync(EDIT_DEBOUNCE_MS);
		});
		scheduleSync();
	}

	/** Resolves once the running operation has ended, after which the engine writes nothing. */
	async function stopSync() {
		unsubscribeFromStore?.();
		unsubscribeFromStore = null;
		clearTimeout(timeoutId);
		await enqueue(() => {});
	}

	return {
		startSync,
		stopSync,
		scheduleSync,
		backUpNow,
		restoreBackup,
		status,
	};
}

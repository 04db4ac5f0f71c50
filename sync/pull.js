import { getLocalValue, setLocalValue } from '../store/localValues.js';
import { enqueueAllRecords, requeueEdits } from '../store/pendingEdits.js';
import { setPhotoState } from '../store/photos.js';
import { mergeServerRecords } from '../store/serverRecords.js';
import { saveClockOffset } from './clockOffset.js';

async function prepareResync(scope) {
	await enqueueAllRecords(scope);
	await setPhotoState(scope, { fromState: 'uploaded', state: 'waiting' });
	await setLocalValue(scope, 'cursor', null);
}

async function savePage(scope, page) {
	await saveClockOffset(scope, page.serverTime);
	await mergeServerRecords(scope, page.records);
	await setLocalValue(scope, 'cursor', page.cursor);
	if (page.hasMore) return;
	// A saved edit that a complete pull did not return was lost in a rollback of the server.
	await requeueEdits(scope, 'acknowledged');
	await setLocalValue(scope, 'lastBackupAt', scope.currentTime);
}

/** Pulls every page after the stored cursor. Returns false when the server asked for a resync. */
export async function pullChanges({ store, backend, reportProgress }) {
	let cursor = await store.runQuery((scope) => getLocalValue(scope, 'cursor'));
	let recordCount = 0;
	while (true) {
		const page = await backend.pullRecords(cursor);
		if (page.resync) {
			await store.runTransaction(prepareResync);
			return false;
		}
		await store.runTransaction((scope) => savePage(scope, page));
		if (!page.hasMore) return true;
		cursor = page.cursor;
		recordCount += page.records.length;
		reportProgress(recordCount);
	}
}

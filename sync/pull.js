import { getLocalValue, setLocalValue } from '../store/localValues.js';
import { enqueueAllRecords, requeueEdits } from '../store/pendingEdits.js';
import { mergeServerRecords } from '../store/serverRecords.js';
import { saveClockOffset } from './clockOffset.js';

// Ids are random, so each commit rewrites most index pages. Fewer commits make a first pull faster.
const PAGES_PER_COMMIT = 20;

async function prepareResync(scope) {
	await enqueueAllRecords(scope);
	await setLocalValue(scope, 'cursor', null);
}

async function savePages(scope, pages) {
	const lastPage = pages.at(-1);
	await saveClockOffset(scope, lastPage.serverTime);
	for (const page of pages) await mergeServerRecords(scope, page.records);
	await setLocalValue(scope, 'cursor', lastPage.cursor);
	if (lastPage.hasMore) return;
	// A saved edit that a complete pull did not return was lost in a rollback of the server.
	await requeueEdits(scope, 'acknowledged');
	await setLocalValue(scope, 'lastBackupAt', scope.currentTime);
	// The account has answered, so it still exists.
	await setLocalValue(scope, 'isDeletionRequested', false);
}

/** Downloads the pages after `cursor`, stopping at the last one, a resync or `maxPageCount`. */
export async function downloadPages({ backend, reportProgress }, cursor, maxPageCount = Infinity) {
	const pages = [];
	let page = { cursor };
	do {
		page = await backend.pullRecords(page.cursor);
		pages.push(page);
		reportProgress(page.records.length);
	} while (page.hasMore && !page.resync && pages.length < maxPageCount);
	return pages;
}

/** Pulls everything after the stored cursor. Returns false when the server asked for a resync. */
export async function pullChanges(context) {
	const { store } = context;
	while (true) {
		const cursor = await store.runQuery((scope) => getLocalValue(scope, 'cursor'));
		const pages = await downloadPages(context, cursor, PAGES_PER_COMMIT);
		const { resync, hasMore } = pages.at(-1);
		await store.runTransaction(resync ? prepareResync : (scope) => savePages(scope, pages));
		if (resync || !hasMore) return !resync;
	}
}

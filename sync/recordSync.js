import { UserFacingError } from '../lib/errors.js';
import { getLocalValue, setLocalValue } from '../store/localValues.js';
import { clearEdits, countWaitingEdits } from '../store/pendingEdits.js';
import { replaceRecords } from '../store/serverRecords.js';
import { downloadPages, pullChanges } from './pull.js';
import { pushEdits } from './push.js';

// A `context` is `{ store, backend, photoStorage, reportProgress, shouldYield }`.

/** Pushes and pulls until the phone and the server hold the same records. */
export async function syncRecords(context) {
	while (true) {
		await pushEdits(context);
		const isPullComplete = await pullChanges(context);
		if (isPullComplete && (await context.store.runQuery(countWaitingEdits)) === 0) return;
	}
}

/**
 * Downloads every record, then replaces the local copy in one transaction. Pending edits survive,
 * except those of `discardedIds`, which revert to the server's version.
 */
export async function restoreRecords(context, discardedIds = []) {
	// A rolled-back server must first get back what only this phone still has.
	await syncRecords(context);
	const pages = await downloadPages(context, null);
	const { cursor } = pages.at(-1);
	await context.store.runTransaction(async (scope) => {
		const isRolledBack =
			pages.some((page) => page.resync) || cursor < (await getLocalValue(scope, 'cursor'));
		if (isRolledBack)
			throw new UserFacingError('The backup changed while restoring. Please try again.');
		await clearEdits(scope, discardedIds);
		await replaceRecords(scope, pages);
		await setLocalValue(scope, 'cursor', cursor);
	});
}

import { MAX_CLOCK_AHEAD_MS } from '../constants/limits.js';
import { groupItems, indexById } from '../lib/collections.js';
import { createUpdatedAt } from './localEdits.js';
import { getLocalValue } from './localValues.js';
import { clearEdits, getPreviousVersions, setEditState } from './pendingEdits.js';
import { listStoredRecords } from './recordReads.js';
import { writeRecords } from './recordWrites.js';

function listIds(items) {
	return items.map((item) => item.id);
}

function classifyResult(result) {
	return result.error?.code === 'clock_ahead' ? 'clockAhead' : result.status;
}

/** The new `updatedAt` must still beat each replaced version that the server can have accepted. */
async function restampRecords(scope, records, serverTime) {
	const previousVersionsById = await getPreviousVersions(scope, listIds(records));
	const restampedRecords = records.map((record) => {
		const acceptableVersions = previousVersionsById
			.get(record.id)
			.filter((updatedAt) => Date.parse(updatedAt) <= serverTime + MAX_CLOCK_AHEAD_MS);
		return { ...record, updatedAt: createUpdatedAt(serverTime, acceptableVersions) };
	});
	await writeRecords(scope, restampedRecords);
}

/** A record edited since it was sent ignores its result and stays in the queue. */
export async function applyPushResults(scope, sentRecords, { results, serverTime, latestCursor }) {
	const sentById = indexById(sentRecords);
	const currentById = indexById(await listStoredRecords(scope, listIds(sentRecords)));
	const currentResults = results.filter(
		({ id }) => currentById.get(id)?.updatedAt === sentById.get(id).updatedAt,
	);
	const {
		saved = [],
		superseded = [],
		rejected = [],
		clockAhead = [],
	} = Object.fromEntries(groupItems(currentResults, classifyResult));

	await setEditState(scope, listIds(saved), 'acknowledged');
	for (const { id, error } of rejected) await setEditState(scope, [id], 'failed', error.message);
	await restampRecords(
		scope,
		clockAhead.map(({ id }) => sentById.get(id)),
		Date.parse(serverTime),
	);

	// No later pull returns a winning version that is already behind this phone's cursor.
	const isUpToDate = latestCursor <= (await getLocalValue(scope, 'cursor'));
	if (isUpToDate) await clearEdits(scope, listIds(superseded));
	else await setEditState(scope, listIds(superseded), 'acknowledged');
	await writeRecords(
		scope,
		superseded.map((result) => result.record),
	);
}

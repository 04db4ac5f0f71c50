import { indexById } from '../lib/collections.js';
import { isWinningVersion } from '../lib/recordVersions.js';
import { RECORD_TYPES } from '../schemas/recordTypes.js';
import { clearEdits, enqueueEdits } from './pendingEdits.js';
import { listStoredRecords } from './recordReads.js';
import { writeRecords } from './recordWrites.js';

/** Adopts each of `serverRecords`, unless the local version wins: that one stays, queued for push. */
export async function mergeServerRecords(scope, serverRecords) {
	if (serverRecords.length === 0) return;
	const localById = indexById(
		await listStoredRecords(
			scope,
			serverRecords.map(({ id }) => id),
		),
	);
	const adoptedRecords = [];
	const outdatedRecords = [];
	for (const serverRecord of serverRecords) {
		const localRecord = localById.get(serverRecord.id);
		if (localRecord && isWinningVersion(localRecord, serverRecord))
			outdatedRecords.push(serverRecord);
		else adoptedRecords.push(serverRecord);
	}
	// A pull returns this phone's own pushes, which need no write and no screen refresh.
	const changedRecords = adoptedRecords.filter(
		(record) =>
			!localById.has(record.id) ||
			JSON.stringify(record) !== JSON.stringify(localById.get(record.id)),
	);
	await enqueueEdits(
		scope,
		outdatedRecords.map(({ id, updatedAt }) => [id, updatedAt]),
	);
	await clearEdits(
		scope,
		adoptedRecords.map(({ id }) => id),
	);
	await writeRecords(scope, changedRecords);
}

/** Replaces every record that has no pending edit with the records in `pages`. */
export async function replaceRecords(scope, pages) {
	await scope.connection.runAsync(
		`DELETE FROM records WHERE owner_id = ?1
		AND id NOT IN (SELECT record_id FROM pending_edits WHERE owner_id = ?1)`,
		[scope.ownerId],
	);
	for (const page of pages) await mergeServerRecords(scope, page.records);
	Object.keys(RECORD_TYPES).forEach((type) => scope.reportChange(type));
}

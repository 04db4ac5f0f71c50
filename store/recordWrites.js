import {
	getParentId,
	getPhotoKeys,
	getRecordDate,
	isFinalTombstone,
} from '../schemas/recordTypes.js';
import { clearEdits } from './pendingEdits.js';
import { listDescendants } from './recordReads.js';

function createRow(record) {
	const photoKeys = getPhotoKeys(record);
	return [
		record.id,
		record.type,
		getParentId(record),
		getRecordDate(record),
		record.deleted ? 1 : 0,
		photoKeys.length > 0 ? photoKeys : null,
		record,
	];
}

/** Descendants need no tombstones of their own, because the server runs the same cascade. */
async function deleteDescendants(scope, rootIds) {
	const descendants = await listDescendants(scope, rootIds);
	const ids = descendants.map((descendant) => descendant.id);
	await scope.connection.runAsync(
		'DELETE FROM records WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?))',
		[scope.ownerId, JSON.stringify(ids)],
	);
	await clearEdits(scope, ids);
	descendants.forEach(({ type, parentId }) => scope.reportChange(type, parentId));
}

/** Inserts or replaces `records`, and cascades their final tombstones. */
export async function writeRecords(scope, records) {
	if (records.length === 0) return;
	// One statement for the batch: a statement per row costs about 1 ms each.
	await scope.connection.runAsync(
		`INSERT OR REPLACE INTO records (owner_id, id, type, parent_id, date, deleted, photo_keys, body)
		SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value -> 6
		FROM json_each(?)`,
		[scope.ownerId, JSON.stringify(records.map(createRow))],
	);
	records.forEach((record) => scope.reportChange(record.type, getParentId(record)));

	const deletedParentIds = records.filter(isFinalTombstone).map((record) => record.id);
	if (deletedParentIds.length > 0) await deleteDescendants(scope, deletedParentIds);
}

import { getParentId, getRecordDate, isFinalTombstone } from '../schemas/recordTypes.js';
import { listDescendants } from './recordReads.js';

function createRow(record) {
	return [
		record.id,
		record.type,
		getParentId(record),
		getRecordDate(record),
		record.updatedAt,
		record.deleted ? 1 : 0,
		JSON.stringify(record),
	];
}

/** Describes a written record to the store's subscribers. */
export function describeChange(record) {
	return { id: record.id, type: record.type, parentId: getParentId(record) };
}

/** Inserts or replaces `records` in one statement; a statement per row costs about 1 ms each. */
export async function upsertRecords({ connection, ownerId }, records) {
	await connection.runAsync(
		`INSERT OR REPLACE INTO records (owner_id, id, type, parent_id, date, updated_at, deleted, body)
		SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
		FROM json_each(?)`,
		[ownerId, JSON.stringify(records.map(createRow))],
	);
}

/**
 * Removes the descendants of the final tombstones among `records`, and returns them as changes.
 * They need no tombstones of their own, because the server runs the same cascade.
 */
export async function cascadeDeletes(scope, records) {
	const rootIds = records.filter(isFinalTombstone).map((record) => record.id);
	if (rootIds.length === 0) return [];

	const descendants = await listDescendants(scope, rootIds);
	const parameters = [scope.ownerId, JSON.stringify(descendants.map(({ id }) => id))];
	await scope.connection.runAsync(
		'DELETE FROM records WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?))',
		parameters,
	);
	await scope.connection.runAsync(
		'DELETE FROM pending_edits WHERE owner_id = ? AND record_id IN (SELECT value FROM json_each(?))',
		parameters,
	);
	return descendants;
}

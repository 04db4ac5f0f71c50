import { runOwnerWrite } from './ownerWrites.js';
import { selectRecords } from './recordReads.js';

// The queue of edits. An entry is `waiting` until a push is answered, `acknowledged` until a pull
// returns it, and `failed` when the server rejects it. The record itself is in `records`.

const QUEUED_RECORDS = `pending_edits CROSS JOIN records
	WHERE pending_edits.owner_id = ? AND state = ?
	AND records.owner_id = pending_edits.owner_id AND records.id = record_id`;

/** `entries` holds `[recordId, updatedAt of the replaced version or null]`. */
export function enqueueEdits(scope, entries) {
	return runOwnerWrite(
		scope,
		'pendingEdit',
		`INSERT INTO pending_edits (owner_id, record_id, previous_versions)
		SELECT ?, value ->> 0, json_array(value ->> 1) FROM json_each(?) WHERE true
		ON CONFLICT DO UPDATE SET state = 'waiting', error = NULL,
			previous_versions = json_insert(previous_versions, '$[#]', excluded.previous_versions ->> 0)`,
		[JSON.stringify(entries)],
	);
}

export function enqueueAllRecords(scope) {
	return runOwnerWrite(
		scope,
		'pendingEdit',
		`INSERT INTO pending_edits (owner_id, record_id) SELECT owner_id, id FROM records WHERE owner_id = ?
		ON CONFLICT DO UPDATE SET state = 'waiting', error = NULL`,
	);
}

/** Moves the entries in `state` back to `waiting`. */
export function requeueEdits(scope, state) {
	return runOwnerWrite(
		scope,
		'pendingEdit',
		"UPDATE pending_edits SET state = 'waiting', error = NULL WHERE owner_id = ? AND state = ?",
		[state],
	);
}

export function setEditState(scope, recordIds, state, errorMessage = null) {
	return runOwnerWrite(
		scope,
		'pendingEdit',
		`UPDATE pending_edits SET state = ?3, error = ?4
		WHERE owner_id = ?1 AND record_id IN (SELECT value FROM json_each(?2))`,
		[JSON.stringify(recordIds), state, errorMessage],
	);
}

export function clearEdits(scope, recordIds) {
	return runOwnerWrite(
		scope,
		'pendingEdit',
		'DELETE FROM pending_edits WHERE owner_id = ? AND record_id IN (SELECT value FROM json_each(?))',
		[JSON.stringify(recordIds)],
	);
}

export function listWaitingRecords(scope, limit) {
	return selectRecords(
		scope,
		`SELECT id, date, body FROM ${QUEUED_RECORDS} ORDER BY pending_edits.rowid LIMIT ?`,
		[scope.ownerId, 'waiting', limit],
	);
}

export async function listFailedEdits({ connection, ownerId }) {
	const rows = await connection.getAllAsync(`SELECT body, error FROM ${QUEUED_RECORDS}`, [
		ownerId,
		'failed',
	]);
	return rows.map((row) => ({ record: JSON.parse(row.body), errorMessage: row.error }));
}

export async function countWaitingEdits({ connection, ownerId }) {
	const [{ count }] = await connection.getAllAsync(
		"SELECT count(*) AS count FROM pending_edits WHERE owner_id = ? AND state = 'waiting'",
		[ownerId],
	);
	return count;
}

/** Maps each record id to the `updatedAt` of every version that its queued edit has replaced. */
export async function getPreviousVersions({ connection, ownerId }, recordIds) {
	const rows = await connection.getAllAsync(
		`SELECT record_id, previous_versions FROM pending_edits
		WHERE owner_id = ? AND record_id IN (SELECT value FROM json_each(?))`,
		[ownerId, JSON.stringify(recordIds)],
	);
	return new Map(
		rows.map((row) => [row.record_id, JSON.parse(row.previous_versions).filter(Boolean)]),
	);
}

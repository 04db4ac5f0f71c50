import { MS_PER_DAY } from '../lib/dates.js';
import { runOwnerWrite } from './ownerWrites.js';

// One row for each photo file on this phone. A photo is a `draft` until a saved record references
// it, then `waiting` until it is `uploaded`, or `failed` when the server refuses it.

const DRAFT_LIFETIME_MS = 7 * MS_PER_DAY;

const REFERENCED_KEYS = `SELECT reference.value AS key
	FROM records INDEXED BY records_with_photos, json_each(photo_keys) AS reference
	WHERE records.owner_id = ?1 AND photo_keys IS NOT NULL`;

async function selectKeys({ connection, ownerId }, sql, parameters = []) {
	const rows = await connection.getAllAsync(sql, [ownerId, ...parameters]);
	return rows.map((row) => row.key);
}

export function insertPhoto(scope, key, state) {
	return runOwnerWrite(
		scope,
		'photo',
		'INSERT OR REPLACE INTO photos (owner_id, key, state, created_at) VALUES (?, ?, ?, ?)',
		[key, state, scope.currentTime],
	);
}

/** Without `keys` or `fromState`, that condition matches every photo. */
export function setPhotoState(scope, { keys, fromState = null, state, errorMessage = null }) {
	return runOwnerWrite(
		scope,
		'photo',
		`UPDATE photos SET state = ?2, error = ?3 WHERE owner_id = ?1 AND (?4 IS NULL OR state = ?4)
		AND (?5 IS NULL OR key IN (SELECT value FROM json_each(?5)))`,
		[state, errorMessage, fromState, keys ? JSON.stringify(keys) : null],
	);
}

export function deletePhotoRow(scope, key) {
	return runOwnerWrite(scope, 'photo', 'DELETE FROM photos WHERE owner_id = ? AND key = ?', [key]);
}

/** Returns `null` when the file is not on this phone. */
export async function getPhotoState({ connection, ownerId }, key) {
	const [row] = await connection.getAllAsync(
		'SELECT state FROM photos WHERE owner_id = ? AND key = ?',
		[ownerId, key],
	);
	return row?.state ?? null;
}

/** Lists `{ key, errorMessage }` of the photos in `state` that a live record references. */
export function listReferencedPhotos({ connection, ownerId }, state) {
	return connection.getAllAsync(
		`SELECT key, error AS errorMessage FROM photos
		WHERE owner_id = ?1 AND state = ?2 AND key IN (${REFERENCED_KEYS})`,
		[ownerId, state],
	);
}

export function listMissingPhotoKeys(scope) {
	return selectKeys(scope, `${REFERENCED_KEYS} EXCEPT SELECT key FROM photos WHERE owner_id = ?1`);
}

/** A recent draft is excluded, because an open form may still save it. */
export function listUnreferencedPhotoKeys(scope) {
	return selectKeys(
		scope,
		`SELECT key FROM photos WHERE owner_id = ?1 AND (state != 'draft' OR created_at < ?2)
		EXCEPT ${REFERENCED_KEYS}`,
		[scope.currentTime - DRAFT_LIFETIME_MS],
	);
}

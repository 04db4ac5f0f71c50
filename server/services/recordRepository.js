import { getParentId, getPhotoKeys } from '../../schemas/recordTypes.js';

function serializePhotoKeys(record) {
	const keys = getPhotoKeys(record);
	return keys.length > 0 ? JSON.stringify(keys) : null;
}

/** One owner's records, inside `runWithOwnerLock`. A tombstone has no parent and no photo keys. */
export function createRecordRepository({ connection, ownerId, lastStamp }) {
	let latestStamp = lastStamp;

	async function selectRecords(sql, ids) {
		const { rows } = await connection.raw(sql, { ownerId, ids });
		return rows.map((row) => JSON.parse(row.body));
	}

	function listRecords(ids) {
		// LIMIT forces one index lookup per id, whatever the table's statistics.
		return selectRecords(
			`SELECT body FROM unnest(CAST(:ids AS text[])) AS requested_id,
			LATERAL (SELECT body FROM records WHERE owner_id = :ownerId AND id = requested_id LIMIT 1) AS record`,
			ids,
		);
	}

	function listChildren(parentIds) {
		return selectRecords(
			'SELECT body FROM records WHERE owner_id = :ownerId AND parent_id = ANY(:ids)',
			parentIds,
		);
	}

	async function listReferencedKeys() {
		const { rows } = await connection.raw(
			`SELECT key FROM records, jsonb_array_elements_text(photo_keys) AS key
			WHERE owner_id = ? AND photo_keys IS NOT NULL`,
			[ownerId],
		);
		return rows.map((row) => row.key);
	}

	/** Gives each record a unique, increasing stamp. */
	async function saveRecords(records, currentTime) {
		const firstStamp = Math.max(currentTime, latestStamp + 1);
		const stamps = records.map((_, index) => firstStamp + index);
		latestStamp = stamps.at(-1);
		await connection.raw(
			`WITH updated_owner AS (
				UPDATE owners SET last_stamp = ?, last_backup_at = ? WHERE id = ?
			)
			INSERT INTO records (owner_id, id, stamp, parent_id, photo_keys, body)
			SELECT ?, * FROM unnest(?::text[], ?::bigint[], ?::text[], ?::jsonb[], ?::text[])
			ON CONFLICT (owner_id, id) DO UPDATE SET (stamp, parent_id, photo_keys, body) =
				(excluded.stamp, excluded.parent_id, excluded.photo_keys, excluded.body)`,
			[
				latestStamp,
				new Date(currentTime),
				ownerId,
				ownerId,
				records.map((record) => record.id),
				stamps,
				records.map(getParentId),
				records.map(serializePhotoKeys),
				records.map((record) => JSON.stringify(record)),
			],
		);
	}

	return {
		listRecords,
		listChildren,
		listReferencedKeys,
		saveRecords,
		getLatestStamp: () => latestStamp,
	};
}

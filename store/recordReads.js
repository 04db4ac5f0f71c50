/** Aggregates the `body` column in SQLite, because one string crosses the bridge faster than rows. */
export async function selectRecords({ connection }, sql, parameters) {
	const [{ bodies }] = await connection.getAllAsync(
		`SELECT group_concat(body, ',' ORDER BY date, id) AS bodies FROM (${sql})`,
		parameters,
	);
	return JSON.parse(`[${bodies ?? ''}]`);
}

function buildFilterClause(ownerId, { type, parentId, parentIds, from, before }) {
	const parents = parentId ? [parentId] : parentIds;
	const conditions = [
		['owner_id = ?', ownerId],
		['type = ?', type],
		['parent_id IN (SELECT value FROM json_each(?))', parents && JSON.stringify(parents)],
		['date >= ?', from],
		['date < ?', before],
	].filter(([, parameter]) => parameter);
	return {
		sql: `FROM records INDEXED BY ${parents ? 'records_by_parent' : 'records_by_type'}
			WHERE deleted = 0 AND ${conditions.map(([condition]) => condition).join(' AND ')}`,
		parameters: conditions.map(([, parameter]) => parameter),
	};
}

/**
 * Lists live records in ascending order of date, then id.
 *
 * @param {{ type: string, parentId?: string, parentIds?: string[], from?: string, before?: string }} filter
 *   `from` (inclusive) and `before` (exclusive) have the format of the type's date field.
 */
export function listRecords(scope, filter) {
	const { sql, parameters } = buildFilterClause(scope.ownerId, filter);
	return selectRecords(scope, `SELECT id, date, body ${sql}`, parameters);
}

/** Takes the same `filter` as `listRecords`. */
export async function countRecords({ connection, ownerId }, filter) {
	const { sql, parameters } = buildFilterClause(ownerId, filter);
	const [{ count }] = await connection.getAllAsync(`SELECT count(*) AS count ${sql}`, parameters);
	return count;
}

/** Includes tombstones. */
export function listStoredRecords(scope, ids) {
	return selectRecords(
		scope,
		`SELECT id, date, body FROM records
		WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?))`,
		[scope.ownerId, JSON.stringify(ids)],
	);
}

/** Returns `null` when the record is missing or deleted. */
export async function getRecord(scope, id) {
	const [record] = await listStoredRecords(scope, [id]);
	return record && !record.deleted ? record : null;
}

/** Lists `{ id, type, parentId }` of the live records that deleting `rootIds` cascades to. */
export function listDescendants({ connection, ownerId }, rootIds) {
	return connection.getAllAsync(
		`WITH RECURSIVE tree (id, type, parentId) AS (
			SELECT value, NULL, NULL FROM json_each(?)
			UNION
			SELECT records.id, records.type, records.parent_id
			FROM tree CROSS JOIN records INDEXED BY records_by_parent
			WHERE records.owner_id = ? AND records.parent_id = tree.id AND records.deleted = 0
		)
		SELECT id, type, parentId FROM tree WHERE type IS NOT NULL`,
		[JSON.stringify(rootIds), ownerId],
	);
}

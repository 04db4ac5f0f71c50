// JSON values that belong to one owner on this phone and are never synced.

/** Returns `null` when `name` is unset. */
export async function getLocalValue({ connection, ownerId }, name) {
	const [row] = await connection.getAllAsync(
		'SELECT value FROM local_values WHERE owner_id = ? AND name = ?',
		[ownerId, name],
	);
	return row ? JSON.parse(row.value) : null;
}

export async function setLocalValue(scope, name, value) {
	await scope.connection.runAsync(
		'INSERT OR REPLACE INTO local_values (owner_id, name, value) VALUES (?, ?, ?)',
		[scope.ownerId, name, JSON.stringify(value)],
	);
	scope.reportChange(name);
}

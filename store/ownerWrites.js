/** Runs `sql` with the owner's id as its first parameter, and reports `topic` if any row changed. */
export async function runOwnerWrite(scope, topic, sql, parameters = []) {
	const { changes } = await scope.connection.runAsync(sql, [scope.ownerId, ...parameters]);
	if (changes > 0) scope.reportChange(topic);
}

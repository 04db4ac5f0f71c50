import pLimit from 'p-limit';
import { MIGRATIONS } from './migrations.js';

async function applyMigrations(connection) {
	const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version', []);
	for (let index = version; index < MIGRATIONS.length; index += 1) {
		await connection.execAsync(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`);
	}
}

/**
 * Migrates an expo-sqlite `connection` and serializes all access to it. Overlapping expo-sqlite
 * transactions both fail and still leave rows written, so every operation waits in one queue.
 */
export async function initializeDatabase(connection) {
	const enqueue = pLimit(1);

	function runQuery(operation) {
		return enqueue(() => operation(connection));
	}

	function runTransaction(operation) {
		return enqueue(async () => {
			let result;
			await connection.withTransactionAsync(async () => {
				result = await operation(connection);
			});
			return result;
		});
	}

	// 32 MiB of page cache holds the indexes of a large herd; the default is 2 MiB.
	await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA cache_size = -32768');
	await runTransaction(applyMigrations);
	return { runQuery, runTransaction };
}

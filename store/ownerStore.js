import { createObservable } from '../lib/observable.js';
import { applyLocalEdits } from './localEdits.js';

const OWNER_TABLES = ['records', 'pending_edits', 'photos', 'local_values'];

/**
 * Gives access to the local data of one owner. The other functions in `store/` take the `scope` that
 * `runQuery` and `runTransaction` pass to their `operation`.
 *
 * A write reports a topic: a record type, a local value's name, `pendingEdit`, `photo` or `localEdit`.
 * After the commit, listeners receive a Map from each topic to its Set of changed parent ids, in
 * which `null` stands for any parent.
 */
export function createOwnerStore({ database, ownerId, getCurrentTime }) {
	const committedChanges = createObservable(null);

	function runQuery(operation) {
		return database.runQuery((connection) =>
			operation({ connection, ownerId, currentTime: getCurrentTime() }),
		);
	}

	async function runTransaction(operation) {
		const changes = new Map();
		function reportChange(topic, parentId = null) {
			changes.set(topic, (changes.get(topic) ?? new Set()).add(parentId));
		}
		const result = await database.runTransaction((connection) =>
			operation({ connection, ownerId, currentTime: getCurrentTime(), reportChange }),
		);
		committedChanges.setValue(changes);
		return result;
	}

	/** Saves all of `edits` or none. See `applyLocalEdits`. */
	function saveRecords(edits) {
		return runTransaction((scope) => applyLocalEdits(scope, edits));
	}

	async function eraseData() {
		await database.runTransaction(async (connection) => {
			for (const table of OWNER_TABLES) {
				await connection.runAsync(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
			}
		});
		// Deleted rows stay readable in the file's free pages until it is rebuilt.
		await database.runQuery((connection) =>
			connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),
		);
	}

	return {
		runQuery,
		runTransaction,
		saveRecords,
		subscribeToChanges: committedChanges.subscribe,
		eraseData,
	};
}

import { applyLocalEdits } from './localEdits.js';
import { setLocalValue } from './localValues.js';

/** Gives access to the local data of one owner. `getCurrentTime` returns epoch milliseconds. */
export function createOwnerStore({ database, ownerId, getCurrentTime }) {
	const listeners = new Set();

	/** Calls `operation(scope)`, where `scope` is the first argument of every function in `store/`. */
	function runQuery(operation) {
		return database.runQuery((connection) => operation({ connection, ownerId }));
	}

	function runTransaction(operation) {
		return database.runTransaction((connection) => operation({ connection, ownerId }));
	}

	/** Saves all of `edits` or none, and returns the saved records. See `applyLocalEdits`. */
	async function saveRecords(edits) {
		const { records, changes } = await runTransaction((scope) =>
			applyLocalEdits(scope, edits, getCurrentTime()),
		);
		listeners.forEach((listener) => listener({ changes, isLocal: true }));
		return records;
	}

	function saveLocalValue(name, value) {
		return runQuery((scope) => setLocalValue(scope, name, value));
	}

	/** Calls `listener({ changes: [{ id, type, parentId }], isLocal })` after each commit of records. */
	function subscribeToChanges(listener) {
		listeners.add(listener);
		return () => listeners.delete(listener);
	}

	return { ownerId, runQuery, saveRecords, saveLocalValue, subscribeToChanges };
}

import assert from 'node:assert/strict';
import { getParentId } from '../../schemas/recordTypes.js';

/** Records which version each write replaced, to tell a lost write from a concurrent one. */
export function createWriteHistory() {
	const writes = [];

	// A tombstone has no `writeId`, so it is matched by its time when that is unambiguous.
	function findWrite(version) {
		const matches = writes.filter(({ record }) =>
			version.deleted
				? record.deleted && record.id === version.id && record.updatedAt === version.updatedAt
				: record.writeId === version.writeId,
		);
		return matches.length === 1 ? matches[0] : null;
	}

	function addWrite(record, replacedVersion) {
		const replacedWrite = replacedVersion && findWrite(replacedVersion);
		if (replacedWrite) replacedWrite.isReplaced = true;
		writes.push({ record, isReplaced: false });
	}

	function canBeDeleted(id) {
		return writes.some(({ record, isReplaced }) => {
			if (record.id !== id) return false;
			return record.deleted ? !isReplaced : canBeDeleted(getParentId(record));
		});
	}

	/** Each final record must be a write that no other replaced, and each absence must be a delete. */
	function assertNoLostWrite(finalRecords) {
		for (const id of new Set(writes.map(({ record }) => record.id))) {
			const finalRecord = finalRecords.find((record) => record.id === id);
			if (finalRecord)
				assert.ok(!findWrite(finalRecord).isReplaced, `${id} reverted to an old write`);
			else assert.ok(canBeDeleted(id), `${id} is missing but was not deleted`);
		}
	}

	return { addWrite, assertNoLostWrite, getWriteCount: () => writes.length };
}

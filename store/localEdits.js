import { indexById } from '../lib/collections.js';
import { UserFacingError } from '../lib/errors.js';
import { validateRecord } from '../schemas/record.js';
import { getParentId, isFinalTombstone, RECORD_TYPES } from '../schemas/recordTypes.js';
import { getLocalValue } from './localValues.js';
import { listStoredRecords } from './recordReads.js';
import { cascadeDeletes, describeChange, upsertRecords } from './recordWrites.js';

function mergeEdit(edit, storedRecord, correctedTime) {
	const earliestTime = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : 0;
	const { record, error } = validateRecord({
		...storedRecord,
		deleted: false,
		...edit,
		updatedAt: new Date(Math.max(correctedTime, earliestTime)).toISOString(),
	});
	if (!error) return record;
	if (storedRecord?.deleted) throw createDeletedError(storedRecord);
	throw new UserFacingError(error.message, { cause: error });
}

function createDeletedError(tombstone) {
	const [noun] = RECORD_TYPES[tombstone.type].nouns;
	return new UserFacingError(`This ${noun} has been deleted, so the change can’t be saved.`);
}

async function assertNoFinalTombstone(scope, records) {
	const ids = records
		.filter((record) => !record.deleted)
		.flatMap((record) => [record.id, getParentId(record)]);
	const tombstone = (await listStoredRecords(scope, ids)).find(isFinalTombstone);
	if (tombstone) throw createDeletedError(tombstone);
}

/**
 * Merges each of `edits` (`{ type, id, ...fields }`) into its stored record, validates and writes the
 * results, and queues them for push. An edit with `deleted: true` writes a tombstone.
 */
export async function applyLocalEdits(scope, edits, currentTime) {
	const ids = edits.map((edit) => edit.id);
	const storedRecords = await listStoredRecords(scope, ids);
	const storedById = indexById(storedRecords);
	const correctedTime = currentTime + ((await getLocalValue(scope, 'clockOffsetMs')) ?? 0);
	const records = edits.map((edit) => mergeEdit(edit, storedById.get(edit.id), correctedTime));

	await assertNoFinalTombstone(scope, records);
	await upsertRecords(scope, records);
	await scope.connection.runAsync(
		'INSERT OR REPLACE INTO pending_edits (owner_id, record_id) SELECT ?, value FROM json_each(?)',
		[scope.ownerId, JSON.stringify(ids)],
	);
	const cascadedChanges = await cascadeDeletes(scope, records);
	const changes = [...storedRecords, ...records].map(describeChange).concat(cascadedChanges);
	return { records, changes };
}

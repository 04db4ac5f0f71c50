import { indexById } from '../lib/collections.js';
import { UserFacingError } from '../lib/errors.js';
import { validateRecord } from '../schemas/record.js';
import {
	getParentId,
	getPhotoKeys,
	getReminderSchedule,
	isFinalTombstone,
	RECORD_TYPES,
} from '../schemas/recordTypes.js';
import { getLocalValue } from './localValues.js';
import { enqueueEdits } from './pendingEdits.js';
import { setPhotoState } from './photos.js';
import { listStoredRecords } from './recordReads.js';
import { writeRecords } from './recordWrites.js';

/** Returns the later of `time` and 1 ms after every instant in `previousVersions`. */
export function createUpdatedAt(time, previousVersions) {
	const earliestTimes = previousVersions.map((updatedAt) => Date.parse(updatedAt) + 1);
	return new Date(Math.max(time, ...earliestTimes)).toISOString();
}

function createDeletedError(tombstone) {
	const [noun] = RECORD_TYPES[tombstone.type].nouns;
	return new UserFacingError(`This ${noun} has been deleted, so the change can’t be saved.`);
}

function markRescheduled(record, storedRecord) {
	if (!storedRecord || record.deleted) return record;
	const isRescheduled = getReminderSchedule(record) !== getReminderSchedule(storedRecord);
	return isRescheduled ? { ...record, rescheduledAt: record.updatedAt } : record;
}

function mergeEdit(edit, storedRecord, correctedTime) {
	const updatedAt = createUpdatedAt(correctedTime, storedRecord ? [storedRecord.updatedAt] : []);
	const { record, error } = validateRecord({ ...storedRecord, deleted: false, ...edit, updatedAt });
	if (!error) return markRescheduled(record, storedRecord);
	if (storedRecord?.deleted) throw createDeletedError(storedRecord);
	throw new UserFacingError(error.message, { cause: error });
}

async function assertNoFinalTombstone(scope, records) {
	const ids = records
		.filter((record) => !record.deleted)
		.flatMap((record) => [record.id, getParentId(record)]);
	const tombstone = (await listStoredRecords(scope, ids)).find(isFinalTombstone);
	if (tombstone) throw createDeletedError(tombstone);
}

/**
 * Merges each of `edits` (`{ type, id, ...fields }`) into its stored record, then validates, writes,
 * queues and returns the results. An edit with `deleted: true` writes a tombstone.
 */
export async function applyLocalEdits(scope, edits) {
	const storedById = indexById(
		await listStoredRecords(
			scope,
			edits.map((edit) => edit.id),
		),
	);
	const correctedTime = scope.currentTime + ((await getLocalValue(scope, 'clockOffsetMs')) ?? 0);
	const records = edits.map((edit) => mergeEdit(edit, storedById.get(edit.id), correctedTime));
	await assertNoFinalTombstone(scope, records);

	await enqueueEdits(
		scope,
		records.map(({ id }) => [id, storedById.get(id)?.updatedAt]),
	);
	await writeRecords(scope, records);
	const keys = records.flatMap(getPhotoKeys);
	if (keys.length > 0) await setPhotoState(scope, { keys, fromState: 'draft', state: 'waiting' });
	scope.reportChange('localEdit');
	return records;
}

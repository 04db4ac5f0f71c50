import { indexById } from '../../lib/collections.js';
import { isWinningVersion } from '../../lib/recordVersions.js';
import { getParentId, getPhotoKeys, isFinalTombstone } from '../../schemas/recordTypes.js';
import { validatePushedRecord } from './pushValidation.js';

const TYPE_CONFLICT = {
	code: 'type_conflict',
	message: 'Another kind of record already has this id.',
};

function createTombstone({ type, id, updatedAt }) {
	return { type, id, updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString(), deleted: true };
}

function listFinalTombstoneIds(records) {
	return records.filter(isFinalTombstone).map((record) => record.id);
}

/** Replaces each descendant of a final tombstone in `mergedById` with a tombstone, level by level. */
async function cascadeDeletes(repository, storedById, mergedById) {
	let parentIds = listFinalTombstoneIds([...mergedById.values()]);
	while (parentIds.length > 0) {
		for (const child of await repository.listChildren(parentIds)) {
			if (storedById.has(child.id)) continue;
			storedById.set(child.id, child);
			mergedById.set(child.id, child);
		}
		const deletedIds = new Set(parentIds);
		const tombstones = [...mergedById.values()]
			.filter((record) => deletedIds.has(getParentId(record)))
			.map(createTombstone);
		tombstones.forEach((tombstone) => mergedById.set(tombstone.id, tombstone));
		parentIds = listFinalTombstoneIds(tombstones);
	}
}

function createResult(input, { record, error }, mergedById) {
	if (error)
		return { id: typeof input?.id === 'string' ? input.id : null, status: 'rejected', error };
	const winner = mergedById.get(record.id);
	if (winner === record) return { id: record.id, status: 'saved' };
	if (winner.type !== record.type)
		return { id: record.id, status: 'rejected', error: TYPE_CONFLICT };
	return { id: record.id, status: 'superseded', record: winner };
}

/**
 * Merges `inputs` into `repository`. Returns one result per input, in order, with the photo keys of
 * the versions that lost or were replaced.
 */
export async function mergePushedRecords(repository, inputs, currentTime) {
	const validations = inputs.map((input) => validatePushedRecord(input, currentTime));
	const candidates = validations.map(({ record }) => record).filter(Boolean);
	const ids = new Set(
		candidates.flatMap((record) => [record.id, getParentId(record) ?? record.id]),
	);
	const storedById = indexById(await repository.listRecords([...ids]));

	const mergedById = new Map(storedById);
	for (const candidate of candidates) {
		const current = mergedById.get(candidate.id);
		const hasTypeConflict = current && current.type !== candidate.type;
		if (!hasTypeConflict && isWinningVersion(candidate, current))
			mergedById.set(candidate.id, candidate);
	}
	await cascadeDeletes(repository, storedById, mergedById);

	const changedRecords = [...mergedById.values()].filter(
		(record) => record !== storedById.get(record.id),
	);
	if (changedRecords.length > 0) await repository.saveRecords(changedRecords, currentTime);

	const obsoleteVersions = [...storedById.values(), ...candidates].filter(
		(record) => record !== mergedById.get(record.id),
	);
	return {
		results: inputs.map((input, index) => createResult(input, validations[index], mergedById)),
		obsoletePhotoKeys: obsoleteVersions.flatMap(getPhotoKeys),
	};
}

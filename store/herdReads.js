import { getRecord, listRecords } from './recordReads.js';

export const HERD_TOPICS = ['animal', 'group', 'pregnancy', 'owner'];

/** Reads the argument of `buildHerd`. */
export async function readHerdRecords(scope) {
	return {
		animals: await listRecords(scope, { type: 'animal' }),
		groups: await listRecords(scope, { type: 'group' }),
		pregnancies: await listRecords(scope, { type: 'pregnancy' }),
		preferences: await getRecord(scope, scope.ownerId),
	};
}

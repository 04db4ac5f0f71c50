import { getParentId, getPhotoKeys } from '../../schemas/recordTypes.js';

/** The record repository interface over `state.rows`: `{ stamp, record }` in stamp order. */
export function createMemoryRecordRepository(state) {
	const listAllRecords = () => state.rows.map((row) => row.record);
	const getLatestStamp = () => state.rows.at(-1)?.stamp ?? 0;
	return {
		getLatestStamp,
		listRecords: async (ids) => listAllRecords().filter((record) => ids.includes(record.id)),
		listChildren: async (ids) =>
			listAllRecords().filter((record) => ids.includes(getParentId(record))),
		listReferencedKeys: async () => listAllRecords().flatMap(getPhotoKeys),
		async saveRecords(records, currentTime) {
			const firstStamp = Math.max(currentTime, getLatestStamp() + 1);
			const savedIds = new Set(records.map((record) => record.id));
			state.rows = [
				...state.rows.filter((row) => !savedIds.has(row.record.id)),
				...records.map((record, index) => ({ stamp: firstStamp + index, record })),
			];
		},
	};
}

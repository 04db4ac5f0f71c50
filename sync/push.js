import { MAX_PUSH_RECORDS } from '../constants/limits.js';
import { listWaitingRecords } from '../store/pendingEdits.js';
import { applyPushResults } from '../store/pushResults.js';
import { saveClockOffset } from './clockOffset.js';

async function pushBatch({ store, backend }, records) {
	const response = await backend.pushRecords(records);
	await store.runTransaction(async (scope) => {
		await saveClockOffset(scope, response.serverTime);
		await applyPushResults(scope, records, response);
	});
}

/** A batch of one cannot be halved, and would otherwise block the queue behind it. */
function rejectOversizedRecord({ store }, record) {
	const error = { message: 'This record is too large to back up.' };
	const results = [{ id: record.id, status: 'rejected', error }];
	return store.runTransaction((scope) => applyPushResults(scope, [record], { results }));
}

/** Pushes until no edit is waiting. */
export async function pushEdits(context) {
	let batchSize = MAX_PUSH_RECORDS;
	while (true) {
		const records = await context.store.runQuery((scope) => listWaitingRecords(scope, batchSize));
		if (records.length === 0) return;
		try {
			await pushBatch(context, records);
		} catch (error) {
			if (error.status !== 413) throw error;
			if (records.length === 1) await rejectOversizedRecord(context, records[0]);
			batchSize = records.length === 1 ? MAX_PUSH_RECORDS : Math.ceil(records.length / 2);
		}
	}
}

import { MAX_PUSH_RECORDS } from '../../constants/limits.js';
import { runWithAccount } from '../../server/services/account.js';
import { pushRecords } from '../../server/services/push.js';

/** Stores `records` through the server's own push, and throws when it rejects one. */
export async function seedAccount(services, ownerId, records) {
	const currentTime = services.getCurrentTime();
	const updatedAt = new Date(currentTime).toISOString();
	for (let start = 0; start < records.length; start += MAX_PUSH_RECORDS) {
		const batch = records
			.slice(start, start + MAX_PUSH_RECORDS)
			.map((record) => ({ updatedAt, ...record }));
		const { results } = await runWithAccount(services, ownerId, (account) =>
			pushRecords(account, batch, currentTime),
		);
		const rejection = results.find((result) => result.status === 'rejected');
		if (rejection) throw new Error(`Seed record rejected: ${JSON.stringify(rejection)}`);
	}
}

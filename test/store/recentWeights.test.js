import * as fc from 'fast-check';
import { summarizeWeights, WATCH_WINDOW_DAYS } from '../../lib/weight/summary.js';
import { listRecentWeights } from '../../store/weightReads.js';
import { createPhone } from '../support/phone.js';
import { createRecord } from '../support/records.js';
import { weightHistoryArbitrary } from '../support/weightHistory.js';

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
	'recent entries give the alert and trend of the whole history in %s',
	async (timeZone) => {
		setTimeZone(timeZone);
		await fc.assert(
			fc.asyncProperty(weightHistoryArbitrary, async (history) => {
				const { store, connection } = await createPhone();
				const { alert, trend } = summarizeWeights(
					await store.saveRecords(history.map((entry) => createRecord('weightEntry', entry))),
				);
				const recentEntries = await store.runQuery((scope) =>
					listRecentWeights(scope, {
						animalIds: ['animal'],
						dayCount: WATCH_WINDOW_DAYS,
						precedingCount: 1,
					}),
				);
				await connection.closeAsync();
				expect(summarizeWeights(recentEntries)).toMatchObject({ alert, trend });
			}),
		);
	},
);

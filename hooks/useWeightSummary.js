import { useMemo } from 'react';
import { useHerd } from '@/context/HerdProvider';
import { summarizeWeights, WATCH_WINDOW_DAYS } from '@/lib/weight/summary';
import { listRecentWeights } from '@/store/weightReads';
import { useRecords, useStoreQuery } from './useStoreQuery';

export const SPARKLINE_ENTRY_COUNT = 8;

function useSummary(animalId, entries) {
	const birthDays = useHerd().birthDaysByMotherId.get(animalId);
	return useMemo(() => entries && summarizeWeights(entries, birthDays), [entries, birthDays]);
}

export function useFullWeightSummary(animalId) {
	return useSummary(animalId, useRecords({ type: 'weightEntry', parentId: animalId }));
}

/** Gives the same trend and alert as the full summary, from the recent entries alone. */
export function useRecentWeightSummary(animalId) {
	const entries = useStoreQuery({
		key: ['recentWeights', animalId],
		topics: ['weightEntry'],
		parentId: animalId,
		read: (scope) =>
			listRecentWeights(scope, {
				animalIds: [animalId],
				dayCount: WATCH_WINDOW_DAYS,
				precedingCount: SPARKLINE_ENTRY_COUNT,
			}),
	});
	return useSummary(animalId, entries);
}

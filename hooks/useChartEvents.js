import { useMemo } from 'react';
import { useHerd } from '@/context/HerdProvider';
import { listChartEvents } from '@/lib/charts/chartEvents';
import { useRecords } from './useStoreQuery';

export function useChartEvents(animal) {
	const birthDays = useHerd().birthDaysByMotherId.get(animal.id);
	const medications = useRecords({ type: 'medication', parentId: animal.id });
	const visits = useRecords({ type: 'vetVisit', parentId: animal.id });
	return useMemo(
		() => medications && visits && listChartEvents({ animal, medications, visits, birthDays }),
		[animal, medications, visits, birthDays],
	);
}

import { useMemo } from 'react';
import { useCurrentMinute, useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useRecords, useStoreQuery } from '@/hooks/useStoreQuery';
import { listCoursesOnDay, listTasksOnDay } from '@/lib/care/checklist';
import { addDays } from '@/lib/dates';
import { BASELINE_MIN_DAYS, isBannerAlert, listHerdAlerts } from '@/lib/weight/summary';
import { listMedicationsSince } from '@/store/careReads';
import { listRecentWeights } from '@/store/weightReads';
import { PAST_DAY_COUNT } from './DayStrip';

function useWeightWarnings(herd) {
	const animalIds = herd.activeAnimals.map((animal) => animal.id);
	const entries = useStoreQuery({
		key: ['herdWeights', animalIds],
		topics: ['weightEntry'],
		read: (scope) =>
			listRecentWeights(scope, { animalIds, dayCount: BASELINE_MIN_DAYS, precedingCount: 1 }),
	});
	return useMemo(
		() => entries && listHerdAlerts(herd, entries).filter(({ alert }) => isBannerAlert(alert)),
		[herd, entries],
	);
}

/** Returns what Today shows for `day`, or undefined while it loads. */
export function useChecklist(day) {
	const herd = useHerd();
	const today = useToday();
	const currentMinute = useCurrentMinute();
	const previousDay = addDays(day, -1);
	const nextDay = addDays(day, 1);

	const warnings = useWeightWarnings(herd);
	const tasks = useRecords({ type: 'careTask' });
	const completions = useRecords({ type: 'taskCompletion', from: day, before: nextDay });
	const doseRecords = useRecords({ type: 'doseRecord', from: previousDay, before: nextDay });
	const medications = useStoreQuery({
		key: ['recentMedications', today],
		topics: ['medication'],
		read: (scope) => listMedicationsSince(scope, addDays(today, -PAST_DAY_COUNT)),
	});
	if (!warnings || !tasks || !completions || !doseRecords || !medications) return undefined;

	const records = { herd, tasks, completions, doseRecords, medications };
	const previousCourses =
		day === today ? listCoursesOnDay(records, previousDay, currentMinute) : [];
	return {
		hasTasks: tasks.length > 0,
		warnings: day === today ? warnings : [],
		courses: listCoursesOnDay(records, day, currentMinute),
		tasks: listTasksOnDay(records, day),
		missedYesterdayCount: previousCourses
			.flatMap((course) => course.doses)
			.filter((dose) => dose.isOverdue).length,
	};
}

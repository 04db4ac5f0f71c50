import { limitCourseToAnimal } from '../care/courses.js';

export const CHART_EVENT_LABELS = { medication: 'Medication', visit: 'Vet visit', birth: 'Birth' };

// A course is paler, so that a visit during it stays visible.
export const MARK_OPACITIES = { medication: 0.45, visit: 1, birth: 1 };

/** Converts one animal's records to the `events` of `buildWeightChart`. */
export function listChartEvents({ animal, medications, visits, birthDays = [] }) {
	return [
		...medications
			.map((medication) => limitCourseToAnimal(medication, animal))
			.map(({ id, startDate, endDate }) => ({
				id,
				kind: 'medication',
				firstDay: startDate,
				lastDay: endDate,
			})),
		...visits.map(({ id, date }) => ({ id, kind: 'visit', firstDay: date, lastDay: date })),
		...birthDays.map((day, index) => ({
			id: `birth-${index}`,
			kind: 'birth',
			firstDay: day,
			lastDay: day,
		})),
	];
}

export function listMarkKinds(chart) {
	return [...new Set(chart.marks.map((mark) => mark.kind))];
}

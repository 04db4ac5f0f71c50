import { groupItems } from '../collections.js';
import { listDoses } from './doses.js';
import { isTaskDue, sortTasks } from './tasks.js';

/** Lists `{ animal, medication, doses }` for the active animals that have doses on `day`. */
export function listCoursesOnDay({ herd, medications, doseRecords }, day, currentTime) {
	const medicationsByAnimalId = groupItems(medications, (medication) => medication.animalId);
	const recordsByMedicationId = groupItems(doseRecords, (record) => record.medicationId);
	return herd.activeAnimals
		.flatMap((animal) =>
			(medicationsByAnimalId.get(animal.id) ?? []).map((medication) => ({
				animal,
				medication,
				doses: listDoses(
					medication,
					day,
					recordsByMedicationId.get(medication.id) ?? [],
					currentTime,
				),
			})),
		)
		.filter((course) => course.doses.length > 0);
}

/** Lists `{ task, record }` for the tasks that are due on `day` or were done on it. */
export function listTasksOnDay({ herd, tasks, completions }, day) {
	const completionsByTaskId = new Map(
		completions
			.filter(({ date }) => date === day)
			.map((completion) => [completion.taskId, completion]),
	);
	return sortTasks(tasks, herd)
		.map((task) => ({ task, record: completionsByTaskId.get(task.id) ?? null }))
		.filter(({ task, record }) => record || isTaskDue(task, herd, day));
}

import { formatISO } from 'date-fns/formatISO';
import { describePastSchedules } from '../care/courses.js';
import { formatFrequency } from '../care/tasks.js';
import { getAnimalName } from '../herd/animalFacts.js';
import { convertGrams } from '../weight/units.js';

const LIST_SEPARATOR = '; ';

function formatLocalInstant(instant) {
	return instant && formatISO(instant);
}

function pickFields(record, fieldNames) {
	return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));
}

/** Returns the columns `<prefix>Id` and `<prefix>Name` for no, one or several animal ids. */
function describeAnimals(prefix, animalIds, { herd }) {
	const ids = [animalIds ?? []].flat();
	return {
		[`${prefix}Name`]: ids.map((id) => getAnimalName(herd, id)).join(LIST_SEPARATOR),
		[`${prefix}Id`]: ids.join(LIST_SEPARATOR),
	};
}

function describeGroup(groupId, { herd }) {
	const group = herd.groupsById.get(groupId);
	return { groupName: group?.name, groupId: group?.id };
}

/**
 * Each function returns the columns of one record, always with the same keys. `lookups` is
 * `{ herd, medicationsById, tasksById }`.
 */
export const CSV_ROW_BUILDERS = {
	weightEntry: (entry, lookups) => ({
		date: formatLocalInstant(entry.measuredAt),
		...describeAnimals('animal', entry.animalId, lookups),
		grams: entry.grams,
		...(lookups.herd.weightUnit === 'oz' && { ounces: convertGrams(entry.grams, 'oz') }),
		notes: entry.note,
	}),
	healthLog: (log, lookups) => ({
		date: formatLocalInstant(log.date),
		...describeAnimals('animal', log.animalId, lookups),
		notes: log.text,
		...pickFields(log, ['category', 'severity', 'resolved']),
		resolvedAt: formatLocalInstant(log.resolvedAt),
	}),
	medication: (medication, lookups) => ({
		date: medication.startDate,
		...describeAnimals('animal', medication.animalId, lookups),
		...pickFields(medication, ['name', 'doseAmount', 'doseUnit', 'dosesPerDay', 'endDate']),
		times: medication.times.join(LIST_SEPARATOR),
		earlierDoses: describePastSchedules(medication, String).join(LIST_SEPARATOR),
		notes: medication.note,
	}),
	doseRecord(dose, lookups) {
		const medication = lookups.medicationsById.get(dose.medicationId);
		return {
			date: dose.date,
			...describeAnimals('animal', medication.animalId, lookups),
			medicationName: medication.name,
			...pickFields(dose, ['medicationId', 'slot', 'doseAmount', 'doseUnit']),
			times: dose.time,
			doneAt: formatLocalInstant(dose.givenAt),
		};
	},
	vetVisit: (visit, lookups) => ({
		date: visit.date,
		...describeAnimals('animal', visit.animalId, lookups),
		...pickFields(visit, [
			'clinic',
			'reason',
			'diagnosis',
			'treatment',
			'cost',
			'followUpDate',
			'followUpNote',
		]),
	}),
	pregnancy: (pregnancy, lookups) => ({
		date: pregnancy.startDate,
		...describeAnimals('animal', pregnancy.motherId, lookups),
		...describeAnimals('father', pregnancy.fatherId, lookups),
		status: pregnancy.state,
		...pickFields(pregnancy, [
			'startKind',
			'dueFrom',
			'dueTo',
			'birthDate',
			'pupCount',
			'stillbornCount',
		]),
		...describeAnimals('pup', pregnancy.pupIds, lookups),
	}),
	animal: (animal, lookups) => ({
		...describeAnimals('animal', animal.id, lookups),
		...pickFields(animal, [
			'sex',
			'breed',
			'colour',
			'birthDate',
			'birthEstimated',
			'status',
			'statusDate',
			'notes',
		]),
		...describeGroup(animal.groupId, lookups),
		...describeAnimals('mother', animal.motherId, lookups),
		...describeAnimals('father', animal.fatherId, lookups),
	}),
	group: (group, lookups) => ({ ...describeGroup(group.id, lookups), colour: group.colour }),
	careTask: (task, lookups) => ({
		name: task.title,
		...pickFields(task, ['category', 'active']),
		...describeGroup(task.groupId, lookups),
		repeat: formatFrequency(task.weekdays),
		times: task.reminderTime,
	}),
	taskCompletion: (completion, lookups) => ({
		date: completion.date,
		taskName: lookups.tasksById.get(completion.taskId).title,
		taskId: completion.taskId,
		doneAt: formatLocalInstant(completion.doneAt),
	}),
	bondingSession: (session, lookups) => ({
		date: formatLocalInstant(session.date),
		...describeAnimals('animal', session.animalIds, lookups),
		...pickFields(session, ['minutes', 'outcome', 'notes']),
	}),
	reminder: (reminder, lookups) => ({
		date: formatLocalInstant(reminder.fireAt),
		...describeAnimals('animal', reminder.animalId, lookups),
		name: reminder.title,
		category: reminder.kind,
		...pickFields(reminder, ['repeat', 'done']),
	}),
};

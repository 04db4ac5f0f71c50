import { getParentId } from '../../schemas/recordTypes.js';
import { formatDose, listSlots } from '../care/courses.js';
import { getTaskScopeName, isTaskActive } from '../care/tasks.js';
import { formatDay } from '../dateFormat.js';
import { addDays } from '../dates.js';
import { getAnimalPath, isArchived } from '../herd/animalFacts.js';

export const DEFAULT_REMINDER_TIME = '09:00';

const DUE_NOTICE_DAYS = 7;

function createReminder(kind, source, fields) {
	return {
		id: `reminder:${source.id}`,
		kind,
		source,
		time: DEFAULT_REMINDER_TIME,
		repeat: 'none',
		weekdays: [],
		...fields,
	};
}

function createFollowUpReminders(visit, animal) {
	if (!visit.followUpDate) return [];
	return createReminder('followup', visit, {
		animal,
		title: `Vet follow-up for ${animal.name}`,
		detail: visit.followUpNote ?? visit.reason,
		day: visit.followUpDate,
		path: getAnimalPath(animal.id, 'vet'),
	});
}

function createDueReminders(pregnancy, animal, today) {
	if (pregnancy.state !== 'expected' || !pregnancy.dueFrom) return [];
	return createReminder('due', pregnancy, {
		animal,
		title: `${animal.name}’s litter is due soon`,
		detail: `Due from ${formatDay(pregnancy.dueFrom, today)}`,
		day: addDays(pregnancy.dueFrom, -DUE_NOTICE_DAYS),
		path: getAnimalPath(animal.id, 'litters'),
	});
}

function createDoseReminders(medication, animal) {
	return listSlots(medication).map((dose) =>
		createReminder('medication', medication, {
			id: `reminder:${medication.id}:${dose.slot}`,
			animal,
			dose,
			title: `${medication.name} for ${animal.name}`,
			detail: formatDose(medication),
			day: medication.startDate,
			lastDay: medication.endDate,
			time: dose.time,
			repeat: 'daily',
			path: getAnimalPath(animal.id, 'meds'),
		}),
	);
}

function createTaskReminder(task, herd, today) {
	return createReminder('task', task, {
		title: task.title,
		detail: getTaskScopeName(task, herd),
		day: today,
		time: task.reminderTime,
		repeat: 'daily',
		weekdays: task.weekdays,
		path: '/today',
	});
}

/**
 * Derives the reminders that other records imply. They are not stored, so they follow their source
 * and two phones cannot duplicate them.
 */
export function listSourceReminders({ herd, visits, medications, tasks }, today) {
	function deriveForActiveAnimals(records, createReminders) {
		return records.flatMap((record) => {
			const animal = herd.animalsById.get(getParentId(record));
			return animal && !isArchived(animal) ? createReminders(record, animal, today) : [];
		});
	}

	return [
		...deriveForActiveAnimals(visits, createFollowUpReminders),
		...deriveForActiveAnimals(herd.pregnancies, createDueReminders),
		...deriveForActiveAnimals(medications, createDoseReminders),
		...tasks
			.filter((task) => task.reminderTime && isTaskActive(task, herd))
			.map((task) => createTaskReminder(task, herd, today)),
	];
}

import { addDays, createLocalDate, getLocalDay } from '../lib/dates.js';
import { buildHerd } from '../lib/herd/herd.js';
import { createReminderEdit } from '../lib/reminders/occurrences.js';
import { listReminders } from '../lib/reminders/reminders.js';
import { areDaysOrdered } from '../schemas/fields.js';
import { listBondingSessions, readReminderRecords } from './careReads.js';
import { readHerdRecords } from './herdReads.js';
import { countRecords, listRecords } from './recordReads.js';

function listIds(records) {
	return records.map((record) => record.id);
}

/** A missing day leaves that end of its period open. */
function overlapsSelection({ firstDay, lastDay }, startDay, endDay) {
	return areDaysOrdered(startDay, lastDay) && areDaysOrdered(firstDay, endDay);
}

function isInstantSelected(selection, instant) {
	return overlapsSelection(selection, getLocalDay(instant), getLocalDay(instant));
}

function getPregnancyEndDay({ state, birthDate, dueTo, startDate }) {
	return state === 'expected' ? null : (birthDate ?? dueTo ?? startDate);
}

/** Reminders that have a source are derived, so they are converted to the records that they stand for. */
async function listReminderRecords(scope, herd, animal) {
	return listReminders(
		{ herd, ...(await readReminderRecords(scope)) },
		getLocalDay(scope.currentTime),
	)
		.filter((reminder) => !reminder.dismissed && (!animal || reminder.animal?.id === animal.id))
		.map((reminder) => ({ ...createReminderEdit(reminder, {}), animalId: reminder.animal?.id }));
}

/** Reads the herd, and the animals, medications and tasks in the selection's scope at any date. */
export async function readExportContext(scope, selection) {
	const herd = buildHerd(await readHerdRecords(scope));
	const animal = herd.animalsById.get(selection.animalId);
	const animals = animal ? [animal] : herd.animals;
	const tasks = await listRecords(scope, { type: 'careTask' });
	return {
		herd,
		selection,
		animal,
		animals,
		medications: await listRecords(scope, { type: 'medication', parentIds: listIds(animals) }),
		tasks: tasks.filter((task) => !animal || !task.groupId || task.groupId === animal.groupId),
	};
}

/** Returns the `listRecords` filter of a type that grows large, and undefined for any other type. */
function createIndexedFilter(
	type,
	{ selection: { firstDay, lastDay }, animals, medications, tasks },
) {
	const days = { from: firstDay, before: lastDay && addDays(lastDay, 1) };
	const instants = {
		from: days.from && createLocalDate(days.from).toISOString(),
		before: days.before && createLocalDate(days.before).toISOString(),
	};
	const [parents, bounds] =
		{
			weightEntry: [animals, instants],
			healthLog: [animals, instants],
			vetVisit: [animals, days],
			doseRecord: [medications, days],
			taskCompletion: [tasks, days],
		}[type] ?? [];
	return parents && { type, parentIds: listIds(parents), ...bounds };
}

const LIST_FUNCTIONS = {
	animal: (_scope, { animals }) => animals,
	careTask: (_scope, { tasks }) => tasks,
	group: (_scope, { herd, animal }) =>
		herd.groups.filter((group) => !animal || group.id === animal.groupId),
	medication: (_scope, { selection, medications }) =>
		medications.filter(({ startDate, endDate }) =>
			overlapsSelection(selection, startDate, endDate),
		),
	pregnancy: (_scope, { selection, herd, animal }) =>
		herd.pregnancies
			.filter(({ motherId, fatherId }) => !animal || [motherId, fatherId].includes(animal.id))
			.filter((pregnancy) =>
				overlapsSelection(selection, pregnancy.startDate, getPregnancyEndDay(pregnancy)),
			),
	async bondingSession(scope, { selection, animal }) {
		const sessions = await (animal
			? listBondingSessions(scope, animal.id)
			: listRecords(scope, { type: 'bondingSession' }));
		return sessions.filter((session) => isInstantSelected(selection, session.date));
	},
	async reminder(scope, { selection, herd, animal }) {
		const reminders = await listReminderRecords(scope, herd, animal);
		return reminders.filter(({ repeat, fireAt }) =>
			repeat === 'none'
				? isInstantSelected(selection, fireAt)
				: overlapsSelection(selection, getLocalDay(fireAt), null),
		);
	},
};

/** `context` is the result of `readExportContext`. */
export async function listExportRecords(scope, type, context) {
	const filter = createIndexedFilter(type, context);
	return filter ? listRecords(scope, filter) : LIST_FUNCTIONS[type](scope, context);
}

export async function countExportRecords(scope, selection) {
	const context = await readExportContext(scope, selection);
	let recordCount = 0;
	for (const type of selection.types) {
		const filter = createIndexedFilter(type, context);
		recordCount += filter
			? await countRecords(scope, filter)
			: (await LIST_FUNCTIONS[type](scope, context)).length;
	}
	return recordCount;
}

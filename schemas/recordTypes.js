import { animalSchema } from './animal.js';
import { bondingSessionSchema } from './bondingSession.js';
import { careTaskSchema } from './careTask.js';
import { doseRecordSchema } from './doseRecord.js';
import { groupSchema } from './group.js';
import { healthLogSchema } from './healthLog.js';
import { medicationSchema } from './medication.js';
import { ownerSchema } from './owner.js';
import { pregnancySchema } from './pregnancy.js';
import { reminderSchema } from './reminder.js';
import { taskCompletionSchema } from './taskCompletion.js';
import { vetVisitSchema } from './vetVisit.js';
import { weightEntrySchema } from './weightEntry.js';

/**
 * Every type that is stored and synced.
 *
 * - `nouns`: the singular and the plural that owners see.
 * - `parentField`: holds the id of the record whose deletion cascades to this one.
 * - `dateField`: the calendar day or instant that lists sort and filter by.
 * - `photoField`: holds one photo key or a list of them.
 * - `reminderField`: schedules the type's reminder. An edit that changes it sets `rescheduledAt`.
 * - `ownsRecords`: the type can be a parent, so its deletion is final.
 */
export const RECORD_TYPES = {
	owner: { schema: ownerSchema, nouns: ['setting', 'settings'] },
	group: { schema: groupSchema, nouns: ['group', 'groups'] },
	animal: {
		schema: animalSchema,
		nouns: ['guinea pig', 'guinea pigs'],
		photoField: 'photoKey',
		ownsRecords: true,
	},
	weightEntry: {
		schema: weightEntrySchema,
		nouns: ['weight', 'weights'],
		parentField: 'animalId',
		dateField: 'measuredAt',
	},
	healthLog: {
		schema: healthLogSchema,
		nouns: ['health log', 'health logs'],
		parentField: 'animalId',
		dateField: 'date',
		photoField: 'photoKeys',
	},
	medication: {
		schema: medicationSchema,
		nouns: ['medication', 'medications'],
		parentField: 'animalId',
		dateField: 'startDate',
		ownsRecords: true,
	},
	doseRecord: {
		schema: doseRecordSchema,
		nouns: ['dose', 'doses'],
		parentField: 'medicationId',
		dateField: 'date',
	},
	vetVisit: {
		schema: vetVisitSchema,
		nouns: ['vet visit', 'vet visits'],
		parentField: 'animalId',
		dateField: 'date',
		photoField: 'attachmentKeys',
		reminderField: 'followUpDate',
		ownsRecords: true,
	},
	careTask: {
		schema: careTaskSchema,
		nouns: ['care task', 'care tasks'],
		reminderField: 'reminderTime',
		ownsRecords: true,
	},
	taskCompletion: {
		schema: taskCompletionSchema,
		nouns: ['completed task', 'completed tasks'],
		parentField: 'taskId',
		dateField: 'date',
	},
	bondingSession: {
		schema: bondingSessionSchema,
		nouns: ['bonding session', 'bonding sessions'],
		dateField: 'date',
	},
	pregnancy: {
		schema: pregnancySchema,
		nouns: ['pregnancy', 'pregnancies'],
		parentField: 'motherId',
		reminderField: 'dueFrom',
		dateField: 'startDate',
		ownsRecords: true,
	},
	reminder: {
		schema: reminderSchema,
		nouns: ['reminder', 'reminders'],
		parentField: 'sourceId',
		dateField: 'fireAt',
	},
};

/** Returns `null` when the type is unknown, has no such field, or the record leaves it unset. */
function readDeclaredField(record, declaration) {
	const fieldName = RECORD_TYPES[record.type]?.[declaration];
	return fieldName ? (record[fieldName] ?? null) : null;
}

export function getParentId(record) {
	return readDeclaredField(record, 'parentField');
}

export function getRecordDate(record) {
	return readDeclaredField(record, 'dateField');
}

export function getPhotoKeys(record) {
	return [readDeclaredField(record, 'photoField') ?? []].flat();
}

export function getReminderSchedule(record) {
	return readDeclaredField(record, 'reminderField');
}

/** True for a tombstone that no later edit can revive. */
export function isFinalTombstone(record) {
	return Boolean(record.deleted && RECORD_TYPES[record.type]?.ownsRecords);
}

import { randomUUID } from 'node:crypto';

const INSTANT = '2026-06-01T09:00:00.000Z';
const DAY = '2026-06-01';

const DEFAULT_FIELDS = {
	owner: { weightUnit: 'g' },
	group: { name: 'The girls', colour: '#2FA585' },
	animal: { name: 'Biscuit', sex: 'female', birthEstimated: false, status: 'active' },
	weightEntry: { animalId: 'animal', grams: 900, measuredAt: INSTANT },
	healthLog: {
		animalId: 'animal',
		date: INSTANT,
		category: 'symptom',
		severity: 1,
		text: 'Sneezing',
		photoKeys: [],
		resolved: false,
	},
	medication: {
		animalId: 'animal',
		name: 'Meloxicam',
		doseAmount: 0.25,
		doseUnit: 'ml',
		dosesPerDay: 2,
		times: ['08:00', '20:00'],
		startDate: DAY,
	},
	doseRecord: { medicationId: 'medication', date: DAY, slot: 1, givenAt: INSTANT },
	vetVisit: { animalId: 'animal', date: DAY, reason: 'Check-up', attachmentKeys: [] },
	careTask: { title: 'Hay', category: 'hay', weekdays: [], active: true },
	taskCompletion: { taskId: 'task', date: DAY, doneAt: INSTANT },
	bondingSession: { date: INSTANT, animalIds: ['animal', 'companion'], outcome: 'good' },
	pregnancy: {
		motherId: 'animal',
		startDate: DAY,
		startKind: 'mating',
		state: 'expected',
		pupIds: [],
	},
	reminder: { kind: 'custom', title: 'Trim nails', fireAt: INSTANT, repeat: 'none', done: false },
};

/** Builds a valid record of `type`, with `fields` in place of the defaults. */
export function createRecord(type, fields) {
	return {
		type,
		id: randomUUID(),
		updatedAt: INSTANT,
		deleted: false,
		...DEFAULT_FIELDS[type],
		...fields,
	};
}

export function createTombstone({ type, id }, updatedAt = '2026-06-02T09:00:00.000Z') {
	return { type, id, updatedAt, deleted: true };
}

export const PNG_BYTES = Buffer.from(
	'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
	'base64',
);

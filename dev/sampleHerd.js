import { GROUP_COLOURS } from '../constants/palette.js';
import { listSlots } from '../lib/care/courses.js';
import { createDoseRecord } from '../lib/care/doses.js';
import { createCompletion, createDailyTask, matchesWeekdays } from '../lib/care/tasks.js';
import { createRange } from '../lib/collections.js';
import { addDays, createLocalDate, getLocalDay } from '../lib/dates.js';
import { getDueWindow } from '../lib/litters/pregnancy.js';

// Days are offsets from today. Weights are weekly and end with the latest.
const ANIMALS = [
	{
		name: 'Biscuit',
		sex: 'female',
		breed: 'Abyssinian',
		born: -830,
		groupId: 'girls',
		motherId: 'hazel',
		fatherId: 'mochi',
		colour: 'Ginger and white',
		notes: 'Takes her medicine best on a coriander leaf.',
		weights: [884, 890, 902, 896, 905, 899, 910, 896, 905, 898, 912, 900, 820],
	},
	{
		name: 'Clover',
		sex: 'female',
		breed: 'American',
		born: -1700,
		birthEstimated: true,
		groupId: 'girls',
		weights: [1004, 1015, 1009, 1020, 1006, 1014, 1008, 1012],
	},
	{
		name: 'Hazel',
		sex: 'female',
		breed: 'Teddy',
		born: -1340,
		groupId: 'girls',
		motherId: 'clover',
		weights: [968, 975, 962, 958, 966, 974, 970, 964],
	},
	{
		name: 'Pepper',
		sex: 'neutered male',
		breed: 'Rex',
		born: -1100,
		groupId: 'boys',
		weights: [1270, 1262, 1248, 1231, 1214, 1200, 1188, 1176],
	},
	{
		name: 'Pip',
		sex: 'male',
		breed: 'Abyssinian',
		born: -98,
		groupId: 'boys',
		motherId: 'biscuit',
		weights: [305, 348, 390, 428, 470, 508, 548, 586],
	},
	{
		name: 'Willow',
		sex: 'female',
		breed: 'Silkie',
		born: -210,
		birthEstimated: true,
		notes: 'Came to us already pregnant.',
		weights: [742, 768, 805, 851, 910],
	},
	{
		name: 'Mochi',
		sex: 'male',
		breed: 'Abyssinian',
		born: -2100,
		status: 'deceased',
		archived: -240,
		weights: [],
	},
];

function createAnimalRecords({ getDay, getInstant }) {
	return ANIMALS.flatMap(({ born, archived, weights, ...fields }) => {
		const id = fields.name.toLowerCase();
		const entries = weights.map((grams, index) => ({
			type: 'weightEntry',
			animalId: id,
			grams,
			measuredAt: getInstant(7 * (index + 1 - weights.length), '07:45'),
		}));
		return [
			{
				type: 'animal',
				id,
				birthDate: getDay(born),
				birthEstimated: false,
				status: 'active',
				statusDate: archived && getDay(archived),
				...fields,
			},
			...entries,
		];
	});
}

function createHealthRecords({ getDay, getInstant, hasPassed }) {
	const log = { type: 'healthLog', animalId: 'biscuit', category: 'symptom', photoKeys: [] };
	const medication = {
		type: 'medication',
		id: 'meloxicam',
		animalId: 'biscuit',
		name: 'Meloxicam',
		doseAmount: 0.25,
		doseUnit: 'ml',
		dosesPerDay: 2,
		times: ['08:00', '20:00'],
		startDate: getDay(-3),
		endDate: getDay(6),
		note: 'Give with food.',
	};
	const doses = createRange(-3, 4).flatMap((offset) =>
		listSlots(medication)
			.filter(({ time }) => hasPassed(offset, time))
			.map((dose) =>
				createDoseRecord(medication, getDay(offset), dose, getInstant(offset, dose.time)),
			),
	);
	return [
		{
			...log,
			date: getInstant(-4, '18:20'),
			severity: 2,
			text: 'Leaving her pellets and chewing slowly.',
			resolved: false,
		},
		{
			...log,
			date: getInstant(-45, '09:10'),
			severity: 1,
			text: 'Sneezing after the new bedding.',
			resolved: true,
			resolvedAt: getInstant(-41, '09:00'),
		},
		{
			type: 'vetVisit',
			animalId: 'biscuit',
			date: getDay(-3),
			clinic: 'Meadow Lane Vets',
			reason: 'Eating less',
			diagnosis: 'Spur on a lower molar',
			treatment: 'Filed down, with pain relief for ten days.',
			cost: 86.5,
			followUpDate: getDay(7),
			followUpNote: 'Check teeth and weight',
			attachmentKeys: [],
		},
		medication,
		...doses,
	];
}

function createCareRecords({ getDay, getInstant, hasPassed }) {
	const tasks = [
		{ id: 'hay', title: 'Hay', category: 'hay' },
		{ id: 'water', title: 'Fresh water', category: 'water' },
		{ id: 'vegetables', title: 'Evening vegetables', category: 'feeding', reminderTime: '18:30' },
		{
			id: 'fleece',
			title: 'Change the fleece',
			category: 'cleaning',
			groupId: 'girls',
			weekdays: [1, 4],
		},
		{ id: 'spot-clean', title: 'Spot clean', category: 'cleaning', groupId: 'girls' },
	].map((task, index) => createDailyTask(task, getInstant(index - 30, '09:00')));
	const completions = createRange(-7, 8).flatMap((offset) =>
		(offset === 0 ? tasks.slice(0, 2) : tasks)
			.filter(
				(task) => matchesWeekdays(task.weekdays, getDay(offset)) && hasPassed(offset, '07:50'),
			)
			.map((task) =>
				createCompletion(task, getDay(offset), getInstant(offset, task.reminderTime ?? '07:50')),
			),
	);
	return [
		...tasks,
		...completions,
		{
			type: 'reminder',
			kind: 'custom',
			title: 'Trim nails',
			fireAt: getInstant(3, '10:00'),
			repeat: 'none',
			done: false,
		},
	];
}

function createSocialRecords({ getDay, getInstant }) {
	const sessions = [
		{ offset: -9, minutes: 10, outcome: 'failed', notes: 'Teeth chattering, so we stopped early.' },
		{ offset: -6, minutes: 25, outcome: 'mixed', notes: 'Some chasing, then they settled.' },
		{ offset: -5, minutes: 45, outcome: 'good', notes: 'Shared a pile of hay.' },
	].map(({ offset, ...fields }) => ({
		type: 'bondingSession',
		date: getInstant(offset, '17:00'),
		animalIds: ['willow', 'biscuit', 'clover'],
		...fields,
	}));
	const mating = { startKind: 'mating', startDate: getDay(-44) };
	return [
		{ type: 'group', id: 'girls', name: 'The girls', colour: GROUP_COLOURS[2].hex },
		{ type: 'group', id: 'boys', name: 'The boys', colour: GROUP_COLOURS[1].hex },
		...sessions,
		{
			type: 'pregnancy',
			motherId: 'willow',
			...mating,
			...getDueWindow(mating),
			state: 'expected',
			pupIds: [],
		},
		{
			type: 'pregnancy',
			motherId: 'biscuit',
			startKind: 'noticed',
			startDate: getDay(-125),
			state: 'born',
			birthDate: getDay(-98),
			pupCount: 1,
			stillbornCount: 0,
			pupIds: ['pip'],
		},
	];
}

/** Returns the records of a small herd, dated back from `currentTime`. */
export function createSampleHerd(currentTime) {
	const getDay = (offset) => addDays(getLocalDay(currentTime), offset);
	const hasPassed = (offset, time) => createLocalDate(getDay(offset), time) <= currentTime;
	function getInstant(offset, time) {
		const isLaterToday = offset === 0 && !hasPassed(offset, time);
		return (
			isLaterToday ? new Date(currentTime) : createLocalDate(getDay(offset), time)
		).toISOString();
	}

	return [createAnimalRecords, createHealthRecords, createCareRecords, createSocialRecords]
		.flatMap((createRecords) => createRecords({ getDay, getInstant, hasPassed }))
		.map((record, index) => ({ id: `sample-${index}`, ...record }));
}

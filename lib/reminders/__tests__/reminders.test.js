import { createRecord } from '../../../test/support/records.js';
import { createCompletion } from '../../care/tasks.js';
import { buildHerd } from '../../herd/herd.js';
import { MAX_NOTIFICATIONS, planNotifications } from '../notificationPlan.js';
import { buildAgenda, createDoneEdits } from '../occurrences.js';
import { createOverride, listReminders } from '../reminders.js';

const TODAY = '2027-01-07';
const MIDNIGHT = `${TODAY}T00:00Z`;
const animal = createRecord('animal', { id: 'animal' });
const visit = createRecord('vetVisit', { followUpDate: '2027-01-14' });
const pregnancy = createRecord('pregnancy', { dueFrom: '2027-01-20' });
const medication = createRecord('medication', { startDate: TODAY, endDate: TODAY });
const task = createRecord('careTask', { reminderTime: '18:00' });
const customReminder = createRecord('reminder', { fireAt: `${TODAY}T21:00:00.000Z` });

function groupRecords(records) {
	const filterByType = (type) => records.filter((record) => record.type === type);
	return {
		herd: buildHerd({ animals: filterByType('animal'), pregnancies: filterByType('pregnancy') }),
		visits: filterByType('vetVisit'),
		medications: filterByType('medication'),
		tasks: filterByType('careTask'),
		reminders: filterByType('reminder'),
		doseRecords: filterByType('doseRecord'),
		completions: filterByType('taskCompletion'),
	};
}

function createPlan(records, instant = MIDNIGHT) {
	return planNotifications(groupRecords(records), new Date(instant).getTime());
}

function listUtcFireTimes(records) {
	return createPlan([animal, ...records]).map(({ fireTime }) =>
		new Date(fireTime).toISOString().slice(0, 16),
	);
}

test('the agenda lists all five kinds in time order', () => {
	const { items } = buildAgenda(
		groupRecords([animal, visit, pregnancy, medication, task, customReminder]),
		TODAY,
	);
	expect(items.map(({ reminder }) => reminder.kind)).toEqual([
		'medication',
		'task',
		'medication',
		'custom',
		'due',
		'followup',
	]);
});

describe('fire times', () => {
	test.each([
		['America/Los_Angeles', '2027-01-14T17:00'],
		['Pacific/Auckland', '2027-01-13T20:00'],
	])('a date-only reminder fires at 09:00 in %s', (timeZone, utcTime) => {
		setTimeZone(timeZone);
		expect(listUtcFireTimes([visit])).toEqual([utcTime]);
	});

	test.each([
		['2027-03-27', '2027-03-29', ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30']],
		['2027-10-30', '2027-11-01', ['2027-10-30T00:30', '2027-10-31T00:30', '2027-11-01T01:30']],
	])('a 02:30 dose in Berlin fires once a night from %s to %s', (startDate, endDate, utcTimes) => {
		setTimeZone('Europe/Berlin');
		expect(listUtcFireTimes([{ ...medication, times: ['02:30'], startDate, endDate }])).toEqual(
			utcTimes,
		);
	});

	test('a task fires only on its weekdays', () => {
		expect(listUtcFireTimes([{ ...task, weekdays: [0] }]).slice(0, 2)).toEqual([
			'2027-01-10T18:00',
			'2027-01-17T18:00',
		]);
	});

	test('a ticked task does not ring that day', () => {
		expect(listUtcFireTimes([task, createCompletion(task, TODAY)])[0]).toBe('2027-01-08T18:00');
	});

	test('a dose marked done does not ring', () => {
		const [morningReminder] = listReminders(groupRecords([animal, medication]), TODAY);
		expect(listUtcFireTimes([medication, createDoneEdits(morningReminder, TODAY).edit])).toEqual([
			`${TODAY}T20:00`,
		]);
	});
});

test.each([
	['an archived animal', [{ ...animal, status: 'deceased' }, visit, pregnancy, medication]],
	['a deleted animal', [visit, pregnancy, medication]],
	[
		'a finished course',
		[animal, { ...medication, startDate: '2027-01-01', endDate: '2027-01-06' }],
	],
	['a task that is switched off', [{ ...task, active: false }]],
	['a closed pregnancy', [animal, { ...pregnancy, state: 'born' }]],
])('nothing is scheduled for %s', (_description, records) => {
	expect(createPlan(records)).toEqual([]);
});

test('reminders due in the same minute share one notification', () => {
	const [notification] = createPlan([animal, medication, { ...task, reminderTime: '08:00' }]);
	expect(notification).toMatchObject({
		title: '2 reminders',
		body: 'Meloxicam for Biscuit and Hay',
		path: '/today',
	});
});

describe('three medicines at six different times for 14 days', () => {
	const doseTimes = [
		['07:00', '19:00'],
		['08:00', '20:00'],
		['09:00', '21:00'],
	];
	const records = [
		animal,
		...doseTimes.map((times) =>
			createRecord('medication', { times, startDate: TODAY, endDate: '2027-01-20' }),
		),
	];
	const asksToOpenApp = ({ body }) => body.includes('Open Cavy Keep');

	test('fill the limit, and only the last notification asks to open the app', () => {
		const plan = createPlan(records);
		expect([plan.length, plan.findIndex(asksToOpenApp)]).toEqual([
			MAX_NOTIFICATIONS,
			MAX_NOTIFICATIONS - 1,
		]);
	});

	test('get the remaining doses scheduled when the app is opened then', () => {
		const nextPlan = createPlan(records, createPlan(records).at(-1).fireTime);
		expect([nextPlan.length, nextPlan.some(asksToOpenApp)]).toEqual([
			84 - MAX_NOTIFICATIONS,
			false,
		]);
	});
});

describe('the owner’s change to a follow-up reminder', () => {
	const movedVisit = { ...visit, followUpDate: '2027-01-21' };
	const overrideWith = (changes) =>
		createOverride(listReminders(groupRecords([animal, visit]), TODAY)[0], changes);

	test.each([
		[{ day: '2027-01-13', time: '18:00' }, ['2027-01-13T18:00']],
		[{ dismissed: true }, []],
		[{ done: true }, []],
	])('%j survives another edit of the visit', (changes, expected) => {
		expect(listUtcFireTimes([{ ...visit, reason: 'Teeth' }, overrideWith(changes)])).toEqual(
			expected,
		);
	});

	test.each([{ day: '2027-01-21' }, { dismissed: true }, { done: true }])(
		'%j gives way to a new follow-up date',
		(changes) => {
			expect(listUtcFireTimes([movedVisit, overrideWith(changes)])).toEqual(['2027-01-21T09:00']);
		},
	);

	test('keeps its title', () => {
		expect(createPlan([animal, movedVisit, overrideWith({ title: 'Teeth' })])).toMatchObject([
			{ title: 'Teeth' },
		]);
	});
});

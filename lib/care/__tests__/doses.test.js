import { createRecord } from '../../../test/support/records.js';
import {
	createEvenlySpacedTimes,
	endInterruptedCourses,
	getCourseStatus,
	limitCourseToAnimal,
	reviseMedication,
} from '../courses.js';
import { countMissedDoses, createDoseRecord, listDoses } from '../doses.js';

const TODAY = '2026-06-05';
const YESTERDAY = '2026-06-04';
const NOON = Date.parse(`${TODAY}T12:00Z`);
const medication = createRecord('medication', { startDate: '2026-06-01', endDate: '2026-06-10' });
const morningRecord = createDoseRecord(
	medication,
	TODAY,
	{ slot: 1, time: '08:00' },
	`${TODAY}T08:04:00.000Z`,
);

function changeMedication(fields, previous = medication) {
	return reviseMedication(previous, { ...previous, ...fields }, TODAY);
}

function describeDoses(course, day, records = []) {
	return listDoses(course, day, records, NOON).map(({ time, record }) =>
		record ? `${time} given` : time,
	);
}

test.each([
	['2026-05-31', 'upcoming'],
	['2026-06-01', 'active'],
	['2026-06-10', 'active'],
	['2026-06-11', 'finished'],
])('on %s the course is %s', (day, status) => {
	expect(getCourseStatus(medication, day)).toBe(status);
});

test.each([
	[2, ['08:00', '20:00']],
	[3, ['07:00', '15:00', '23:00']],
	[6, ['03:00', '07:00', '11:00', '15:00', '19:00', '23:00']],
])('%i doses a day are evenly spaced', (dosesPerDay, times) => {
	expect(createEvenlySpacedTimes(dosesPerDay)).toEqual(times);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
	'a dose turns overdue by local time in %s',
	(timeZone) => {
		setTimeZone(timeZone);
		const doses = listDoses(medication, TODAY, [], Date.parse(`${TODAY}T19:59`));
		expect(doses.map((dose) => dose.isOverdue)).toEqual([true, false]);
	},
);

test('a dose ticked after midnight belongs to the day that it was for', () => {
	const record = createDoseRecord(
		medication,
		YESTERDAY,
		{ slot: 2, time: '20:00' },
		`${TODAY}T00:10:00.000Z`,
	);
	expect(describeDoses(medication, YESTERDAY, [record])).toEqual(['08:00', '20:00 given']);
	expect(describeDoses(medication, TODAY, [record])).toEqual(['08:00', '20:00']);
});

test('two phones derive the same id for one dose', () => {
	expect(
		createDoseRecord(medication, TODAY, { slot: 1, time: '08:00' }, `${TODAY}T09:00:00.000Z`).id,
	).toBe(morningRecord.id);
});

describe('changing a medication', () => {
	test.each([
		[
			['06:00', '08:00', '20:00'],
			['06:00', '08:00 given', '20:00'],
		],
		[
			['09:00', '21:00'],
			['08:00 given', '21:00'],
		],
		[['20:00'], ['08:00 given']],
		[
			['07:00', '15:00', '23:00'],
			['08:00 given', '15:00', '23:00'],
		],
	])('to the times %j leaves today’s tick on its dose', (times, expected) => {
		expect(describeDoses(changeMedication({ times }), TODAY, [morningRecord])).toEqual(expected);
	});

	test('from three doses to two keeps tonight’s dose due', () => {
		const revised = changeMedication(
			{ times: ['08:00', '20:00'] },
			{ ...medication, times: ['07:00', '15:00', '23:00'] },
		);
		const record = createDoseRecord(medication, TODAY, { slot: 2, time: '15:00' });
		expect(describeDoses(revised, TODAY, [record])).toEqual(['15:00 given', '20:00']);
	});

	test('leaves past days with their times', () => {
		expect(describeDoses(changeMedication({ times: ['12:00'] }), YESTERDAY)).toEqual([
			'08:00',
			'20:00',
		]);
	});

	test('leaves past days with their amount', () => {
		expect(
			createDoseRecord(changeMedication({ doseAmount: 0.5 }), YESTERDAY, { slot: 1 }).doseAmount,
		).toBe(0.25);
	});
});

describe('missed doses', () => {
	test('count past days and today’s overdue dose', () => {
		expect(countMissedDoses(medication, { elapsedGivenCount: 6, todayRecords: [] }, NOON)).toBe(3);
	});

	test('do not grow when a dose is added to the schedule', () => {
		const revised = changeMedication({ times: ['08:00', '14:00', '20:00'] });
		expect(
			countMissedDoses(revised, { elapsedGivenCount: 8, todayRecords: [morningRecord] }, NOON),
		).toBe(0);
	});

	test('stop when the animal is archived', () => {
		const course = limitCourseToAnimal(medication, {
			status: 'deceased',
			statusDate: '2026-06-03',
		});
		expect(countMissedDoses(course, { elapsedGivenCount: 4, todayRecords: [] }, NOON)).toBe(0);
	});
});

test('a course that archiving ended does not restart when the animal returns', () => {
	expect(
		endInterruptedCourses([medication], { status: 'rehomed', statusDate: '2026-06-03' }, TODAY),
	).toMatchObject([{ endDate: '2026-06-02' }]);
});

import { createRecord } from '../../../test/support/records.js';
import { buildHerd } from '../../herd/herd.js';
import { listCoursesOnDay, listTasksOnDay } from '../checklist.js';
import { createCompletion } from '../tasks.js';

const THURSDAY = '2027-01-07';
const herd = buildHerd({ animals: [createRecord('animal', { id: 'animal', status: 'rehomed' })] });

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
	test.each([
		[{}, 1],
		[{ weekdays: [1, 4] }, 1],
		[{ weekdays: [3, 5] }, 0],
		[{ active: false }, 0],
		[{ groupId: 'deleted' }, 0],
		[{ createdAt: '2027-01-08T12:00:00.000Z' }, 0],
	])('a task with %j is listed %i times on a Thursday', (fields, expectedCount) => {
		setTimeZone(timeZone);
		expect(
			listTasksOnDay(
				{ herd, tasks: [createRecord('careTask', fields)], completions: [] },
				THURSDAY,
			),
		).toHaveLength(expectedCount);
	});
});

test('a task that is switched off still shows on a day when it was done', () => {
	const task = createRecord('careTask', { active: false });
	const record = createCompletion(task, THURSDAY);
	expect(listTasksOnDay({ herd, tasks: [task], completions: [record] }, THURSDAY)).toEqual([
		{ task, record },
	]);
});

test('an archived animal’s doses are hidden', () => {
	expect(
		listCoursesOnDay(
			{ herd, medications: [createRecord('medication')], doseRecords: [] },
			THURSDAY,
			0,
		),
	).toEqual([]);
});

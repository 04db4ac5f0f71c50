import { createRecord } from '../../../test/support/records.js';
import { formatAge } from '../animalFacts.js';
import { planGroupDeletion, validateGroupName } from '../groups.js';
import { buildHerd, UNGROUPED_ID } from '../herd.js';

const group = createRecord('group', { id: 'group' });
const member = createRecord('animal', { groupId: group.id });

test.each([
	[{ birthDate: '2027-01-06' }, '1 day'],
	[{ birthDate: '2026-11-05' }, '9 wk'],
	[{ birthDate: '2026-01-08' }, '11 mo'],
	[{ birthDate: '2024-10-01' }, '2 y 3 mo'],
	[{ birthDate: '2023-01-07', birthEstimated: true }, '~4 y'],
	[{ birthDate: '2019-01-01', status: 'deceased', statusDate: '2025-01-01' }, '6 y'],
	[{}, null],
])('the age of %j is %j', (fields, age) => {
	expect(formatAge(createRecord('animal', fields), '2027-01-07')).toBe(age);
});

test('an animal whose group is missing is ungrouped', () => {
	expect(buildHerd({ animals: [member] }).membersByGroupId.get(UNGROUPED_ID)).toEqual([member]);
});

test('deleting a group switches its tasks off without editing its members', () => {
	const task = createRecord('careTask', { groupId: group.id });
	expect(planGroupDeletion(group, [member], [task, createRecord('careTask')]).edits).toMatchObject([
		{ id: group.id, deleted: true },
		{ id: task.id, active: false },
	]);
});

test('a group name cannot be repeated in another letter case', () => {
	expect(
		validateGroupName(buildHerd({ animals: [], groups: [group] }), { name: 'the  GIRLS' }),
	).toMatch('already have');
});

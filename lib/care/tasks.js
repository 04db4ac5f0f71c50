import { sortByKey } from '../collections.js';
import { formatTimeOfDay, formatWeekday } from '../dateFormat.js';
import { getLocalDay, getWeekday } from '../dates.js';
import { formatList, joinDetails } from '../textFormat.js';

export const ALL_GROUPS_NAME = 'All groups';

export const USUAL_TASKS = [
	{ title: 'Hay', category: 'hay' },
	{ title: 'Fresh water', category: 'water' },
	{ title: 'Vegetables', category: 'feeding' },
	{ title: 'Spot clean', category: 'cleaning' },
];

export function createDailyTask(fields, createdAt) {
	return { type: 'careTask', groupId: null, weekdays: [], active: true, createdAt, ...fields };
}

/** Derived, so that two phones that tick the same task write the same record. */
function createCompletionId(taskId, day) {
	return `${taskId}:${day}`;
}

export function createCompletion(task, day, doneAt) {
	return {
		type: 'taskCompletion',
		id: createCompletionId(task.id, day),
		taskId: task.id,
		date: day,
		doneAt,
	};
}

/** A task whose group was deleted on another phone counts as switched off. */
export function isTaskActive(task, herd) {
	return task.active && (!task.groupId || herd.groupsById.has(task.groupId));
}

export function matchesWeekdays(weekdays, day) {
	return weekdays.length === 0 || weekdays.includes(getWeekday(day));
}

export function isTaskDue(task, herd, day) {
	const existedOnDay = !task.createdAt || getLocalDay(task.createdAt) <= day;
	return isTaskActive(task, herd) && existedOnDay && matchesWeekdays(task.weekdays, day);
}

export function getTaskScopeName(task, herd) {
	return herd.groupsById.get(task.groupId)?.name ?? ALL_GROUPS_NAME;
}

/** "Daily", or "Every Monday and Thursday". */
export function formatFrequency(weekdays) {
	if (weekdays.length === 0 || weekdays.length === 7) return 'Daily';
	return `Every ${formatList([...weekdays].sort().map((weekday) => formatWeekday(weekday)))}`;
}

/** Orders by group, with the tasks for all groups first, and then by creation. */
export function sortTasks(tasks, herd) {
	const groupIndexes = new Map(herd.groups.map((group, index) => [group.id, index]));
	return sortByKey(
		sortByKey(tasks, (task) => `${task.createdAt} ${task.title}`),
		(task) => groupIndexes.get(task.groupId) ?? -1,
	);
}

export function formatTaskSchedule({ weekdays, reminderTime }) {
	return joinDetails([
		formatFrequency(weekdays),
		reminderTime && `Reminder ${formatTimeOfDay(reminderTime)}`,
	]);
}

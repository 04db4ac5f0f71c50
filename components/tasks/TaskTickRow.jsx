import { memo } from 'react';
import { TickRow } from '@/components/today/TickRow';
import { Icon } from '@/components/ui/Icon';
import { createCompletion, formatTaskSchedule } from '@/lib/care/tasks';
import { formatInstantTime } from '@/lib/dateFormat';
import { CATEGORY_ICONS } from './categoryIcons';

export const TaskTickRow = memo(function TaskTickRow({ task, day, record }) {
	return (
		<TickRow
			key={day}
			name={task.title}
			record={record}
			createRecord={(doneAt) => createCompletion(task, day, doneAt)}
			title={task.title}
			detail={record ? `Done ${formatInstantTime(record.doneAt)}` : formatTaskSchedule(task)}
			trailing={<Icon as={CATEGORY_ICONS[task.category]} />}
		/>
	);
});

import { memo } from 'react';
import { AnimalLinkRow } from '@/components/animal/AnimalLinkRow';
import { DoseRow } from '@/components/medications/DoseRow';
import { TaskTickRow } from '@/components/tasks/TaskTickRow';
import { Icon } from '@/components/ui/Icon';
import { ALERT_STYLES, useAlertText } from '@/components/weight/WeightAlert';
import { formatDose, getScheduleOnDay } from '@/lib/care/courses';
import { formatProgress } from '@/lib/care/doses';
import { getTaskScopeName } from '@/lib/care/tasks';
import { joinDetails } from '@/lib/textFormat';

const WarningRow = memo(function WarningRow({ animal, alert }) {
	const { name, title, shortMessage } = useAlertText(alert);
	const { tone, icon } = ALERT_STYLES[alert.level];
	const detail = `${shortMessage}. ${title}.`;
	return (
		<AnimalLinkRow
			animal={animal}
			aria-label={`${name}. ${animal.name}. ${detail}`}
			detail={detail}
			detailTone={tone}
			trailing={<Icon as={icon} tone={tone} />}
		/>
	);
});

const CourseRow = memo(function CourseRow({ animal, medication, day, progress }) {
	return (
		<AnimalLinkRow
			animal={animal}
			tab="meds"
			title={joinDetails([animal.name, medication.name])}
			detail={joinDetails([formatDose(getScheduleOnDay(medication, day)), progress])}
		/>
	);
});

function listCourseRows({ animal, medication, doses }, day, isFirstCourse) {
	const section = { id: medication.id, title: isFirstCourse && 'Medication' };
	const props = { animal, medication, day };
	return [
		{
			id: medication.id,
			section,
			element: <CourseRow {...props} progress={formatProgress(doses)} />,
		},
		...doses.map((dose) => ({
			id: `${medication.id}:${dose.slot}`,
			section,
			element: <DoseRow {...props} {...dose} />,
		})),
	];
}

/** Flattens the result of `useChecklist` to the `{ id, section, element }` of each list row. */
export function listChecklistRows({ warnings, courses, tasks }, herd, day) {
	return [
		...warnings.map((warning) => ({
			id: warning.animal.id,
			section: 'Weight warnings',
			element: <WarningRow {...warning} />,
		})),
		...courses.flatMap((course, index) => listCourseRows(course, day, index === 0)),
		...tasks.map(({ task, record }) => ({
			id: task.id,
			section: getTaskScopeName(task, herd),
			element: <TaskTickRow task={task} day={day} record={record} />,
		})),
	];
}

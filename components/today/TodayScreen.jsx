import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { EmptyState } from '@/components/shell/EmptyState';
import { NoTasksState } from '@/components/tasks/NoTasksState';
import { IconButton } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen, TitleBar } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { formatProgress } from '@/lib/care/doses';
import { formatRelativeDay } from '@/lib/dateFormat';
import { addDays } from '@/lib/dates';
import { formatCount } from '@/lib/textFormat';
import { listChecklistRows } from './checklistRows';
import { DayStrip } from './DayStrip';
import { useChecklist } from './useChecklist';

function openTasks() {
	router.navigate('/tasks');
}

function Checklist({ today }) {
	const herd = useHerd();
	const [day, setDay] = useState(today);
	const checklist = useChecklist(day);
	const rows = checklist && listChecklistRows(checklist, herd, day);
	const tickItems = checklist
		? [...checklist.courses.flatMap((course) => course.doses), ...checklist.tasks]
		: [];

	const missedDoseNotice = checklist?.missedYesterdayCount > 0 && (
		<Notice
			tone="warning"
			icon={TriangleAlert}
			message={`${formatCount(checklist.missedYesterdayCount, 'dose')} missed yesterday`}
			action={{ label: 'Show yesterday', onPress: () => setDay(addDays(today, -1)) }}
		/>
	);
	const freeDayState = (
		<EmptyState
			icon={ListChecks}
			title="Nothing on the list"
			message="No task or dose falls on this day."
			action={{ label: 'See all care tasks', onPress: openTasks }}
		/>
	);

	return (
		<Screen hasTabBar>
			<TitleBar title={formatRelativeDay(day, today)}>
				{tickItems.length > 0 && <Caption>{formatProgress(tickItems)}</Caption>}
				<IconButton label="Edit care tasks" icon={ClipboardList} onPress={openTasks} />
			</TitleBar>
			<DayStrip today={today} selectedDay={day} onSelect={setDay} />
			<List
				items={rows}
				renderItem={(row) => row.element}
				getSection={(row) => row.section}
				isJoined
				initialNumToRender={12}
				header={missedDoseNotice}
				empty={checklist?.hasTasks ? freeDayState : null}
				footer={!checklist?.hasTasks && <NoTasksState />}
			/>
		</Screen>
	);
}

export function TodayScreen() {
	const today = useToday();
	// The key moves the selection to the new day at midnight.
	return <Checklist key={today} today={today} />;
}

import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useRecordActions } from '@/components/records/useRecordActions';
import { IconButton } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/form/SwitchField';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { MenuButton } from '@/components/ui/MenuButton';
import { useOverlays } from '@/components/ui/OverlayHost';
import { BackBar, Screen } from '@/components/ui/Screen';
import { runAction } from '@/components/ui/toast';
import { useHerd } from '@/context/HerdProvider';
import { useRecords } from '@/hooks/useStoreQuery';
import { formatTaskSchedule, getTaskScopeName, isTaskActive, sortTasks } from '@/lib/care/tasks';
import { CATEGORY_ICONS } from './categoryIcons';
import { NoTasksState } from './NoTasksState';
import { TaskSheet } from './TaskSheet';

function TaskRow({ task }) {
	const herd = useHerd();
	const { createEditAction, createDeleteAction, saveWithToast } = useRecordActions();

	function switchTask(active) {
		const groupId = herd.groupsById.has(task.groupId) ? task.groupId : null;
		runAction(() =>
			saveWithToast(
				[{ ...task, groupId, active }],
				`${task.title} is switched ${active ? 'on' : 'off'}`,
			),
		);
	}

	return (
		<SwitchRow
			leading={<Icon as={CATEGORY_ICONS[task.category]} tone="primary" size={22} />}
			title={task.title}
			detail={formatTaskSchedule(task)}
			value={isTaskActive(task, herd)}
			control={
				<MenuButton
					title={task.title}
					actions={[
						createEditAction(<TaskSheet record={task} />),
						createDeleteAction(task, task.title),
					]}
				/>
			}
			onChange={switchTask}
		/>
	);
}

export function TasksScreen() {
	const herd = useHerd();
	const { openSheet } = useOverlays();
	const tasks = useRecords({ type: 'careTask' });

	return (
		<Screen>
			<BackBar title="Care tasks">
				<IconButton
					label="New care task"
					icon={CirclePlus}
					size={30}
					onPress={() => openSheet(<TaskSheet />)}
				/>
			</BackBar>
			<List
				items={tasks && sortTasks(tasks, herd)}
				renderItem={(task) => <TaskRow task={task} />}
				getSection={(task) => getTaskScopeName(task, herd)}
				isJoined
				empty={<NoTasksState />}
			/>
		</Screen>
	);
}

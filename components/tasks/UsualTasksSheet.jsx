import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Field } from '@/components/ui/form/Field';
import { EditorSheet } from '@/components/ui/form/Form';
import { Icon } from '@/components/ui/Icon';
import { useAccount } from '@/context/AccountProvider';
import { createId } from '@/device/ids';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createDailyTask, USUAL_TASKS } from '@/lib/care/tasks';
import { toggleItem } from '@/lib/collections';
import { CATEGORY_ICONS } from './categoryIcons';
import { TaskSheet } from './TaskSheet';

const formSchema = z.object({ taskIds: z.array(z.string()).min(1, 'Choose at least one task.') });

/** The creation times are a millisecond apart, so that the checklist keeps this order. */
function createUsualTasks() {
	const currentTime = Date.now();
	return USUAL_TASKS.map((task, index) =>
		createDailyTask({ ...task, id: createId() }, new Date(currentTime + index).toISOString()),
	);
}

export function UsualTasksSheet() {
	const { store } = useAccount();
	const [tasks] = useState(createUsualTasks);
	const [isWritingOwnTask, setIsWritingOwnTask] = useState(false);
	const form = useSchemaForm({
		schema: formSchema,
		defaultValues: { taskIds: tasks.map((task) => task.id) },
	});

	function renderChoices({ value, onChange }) {
		return (
			<RowGroup>
				{tasks.map(({ id, title, category }) => (
					<CheckboxRow
						key={id}
						isChecked={value.includes(id)}
						title={title}
						trailing={<Icon as={CATEGORY_ICONS[category]} />}
						onPress={() => onChange(toggleItem(value, id))}
					/>
				))}
			</RowGroup>
		);
	}

	if (isWritingOwnTask) return <TaskSheet />;
	return (
		<EditorSheet
			title="Add care tasks"
			form={form}
			onSave={({ taskIds }) => store.saveRecords(tasks.filter((task) => taskIds.includes(task.id)))}
		>
			<Field
				name="taskIds"
				label="The usual ones"
				hint="Daily, for all groups. You can change them later."
			>
				{renderChoices}
			</Field>
			<Button
				label="Write my own instead"
				icon={Plus}
				variant="secondary"
				onPress={() => setIsWritingOwnTask(true)}
			/>
		</EditorSheet>
	);
}

import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createGroupLabels } from '@/components/groups/GroupField';
import { Card } from '@/components/ui/Card';
import { TimeField } from '@/components/ui/form/DateFields';
import { Field } from '@/components/ui/form/Field';
import { EditorSheet } from '@/components/ui/form/Form';
import { GridOption } from '@/components/ui/form/OptionGrid';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { TASK_CATEGORY_LABELS } from '@/constants/options';
import { useHerd } from '@/context/HerdProvider';
import { listWeekdays } from '@/device/calendar';
import { useRecordForm } from '@/hooks/useRecordForm';
import { ALL_GROUPS_NAME, createDailyTask } from '@/lib/care/tasks';
import { toggleItem } from '@/lib/collections';
import { formatWeekday } from '@/lib/dateFormat';
import { careTaskSchema } from '@/schemas/careTask';

const FREQUENCY_LABELS = { daily: 'Daily', weekdays: 'Chosen days' };

const formSchema = careTaskSchema.extend({ frequency: z.string() });

function WeekdayPicker({ value, onChange }) {
	return (
		<Card className="flex-row gap-px">
			{listWeekdays().map((weekday) => (
				<GridOption
					key={weekday}
					role="checkbox"
					aria-label={formatWeekday(weekday)}
					label={formatWeekday(weekday, 'shortWeekday')}
					isSelected={value.includes(weekday)}
					className="flex-1"
					onPress={() => onChange(toggleItem(value, weekday))}
				/>
			))}
		</Card>
	);
}

export function TaskSheet({ record }) {
	const herd = useHerd();
	const { form, saveRecord } = useRecordForm({
		type: 'careTask',
		record,
		newRecord: createDailyTask({ title: '', category: 'other' }, new Date().toISOString()),
		extraValues: { frequency: record?.weekdays.length > 0 ? 'weekdays' : 'daily' },
		schema: formSchema,
		validate: (values) => ({
			weekdays:
				values.frequency === 'weekdays' &&
				values.weekdays.length === 0 &&
				'Choose at least one day.',
		}),
	});
	const isDaily = useWatch({ control: form.control, name: 'frequency' }) === 'daily';

	function saveTask({ frequency, ...task }) {
		return saveRecord({
			...task,
			groupId: herd.groupsById.has(task.groupId) ? task.groupId : null,
			weekdays: frequency === 'daily' ? [] : task.weekdays,
		});
	}

	return (
		<EditorSheet title={record ? 'Edit care task' : 'New care task'} form={form} onSave={saveTask}>
			<TextField name="title" label="Title" autoFocus={!record} />
			<SelectField name="category" label="Category" labels={TASK_CATEGORY_LABELS} />
			<SelectField name="groupId" label="For" labels={createGroupLabels(herd, ALL_GROUPS_NAME)} />
			<SegmentedField name="frequency" label="How often" labels={FREQUENCY_LABELS} />
			{!isDaily && (
				<Field name="weekdays" label="Days">
					{(control) => <WeekdayPicker {...control} />}
				</Field>
			)}
			<TimeField name="reminderTime" label="Reminder" placeholder="None" />
			<SwitchField name="active" label="Active" hint="Switch it off to take it off Today" />
		</EditorSheet>
	);
}

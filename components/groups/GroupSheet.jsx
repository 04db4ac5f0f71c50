import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Field } from '@/components/ui/form/Field';
import { EditorSheet } from '@/components/ui/form/Form';
import { TextField } from '@/components/ui/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GROUP_COLOURS } from '@/constants/palette';
import { useHerd } from '@/context/HerdProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { pickNextGroupColour, validateGroupName } from '@/lib/herd/groups';

function ColourPicker({ value, onChange }) {
	return (
		<View role="radiogroup" aria-label="Colour" className="flex-row justify-between">
			{GROUP_COLOURS.map((colour) => (
				<Touchable
					key={colour.hex}
					role="radio"
					aria-label={colour.label}
					aria-checked={colour.hex === value}
					className="w-11 items-center justify-center rounded-full"
					style={{ backgroundColor: colour.hex }}
					onPress={() => onChange(colour.hex)}
				>
					{colour.hex === value && <Icon as={Check} tone="onMedia" />}
				</Touchable>
			))}
		</View>
	);
}

export function GroupSheet({ record, onSaved }) {
	const herd = useHerd();
	const { form, id, saveRecord } = useRecordForm({
		type: 'group',
		record,
		newRecord: { name: '', colour: pickNextGroupColour(herd), createdAt: new Date().toISOString() },
		validate: ({ name }) => ({ name: validateGroupName(herd, { id: record?.id, name }) }),
	});

	async function saveGroup(fields) {
		await saveRecord(fields);
		onSaved?.(id);
	}

	return (
		<EditorSheet title={record ? 'Edit group' : 'New group'} form={form} onSave={saveGroup}>
			<TextField name="name" label="Group name" autoFocus={!record} />
			<Field name="colour" label="Colour">
				{(control) => <ColourPicker {...control} />}
			</Field>
		</EditorSheet>
	);
}

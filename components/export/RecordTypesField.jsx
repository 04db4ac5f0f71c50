import { RowGroup } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Field } from '@/components/ui/form/Field';
import { toggleItem } from '@/lib/collections';
import { EXPORT_TYPES, getTypeLabel } from '@/lib/export/selection';

function renderChecklist({ value, onChange }) {
	const hasAllTypes = value.length === EXPORT_TYPES.length;
	return (
		<RowGroup>
			<CheckboxRow
				title="Everything"
				isChecked={hasAllTypes}
				onPress={() => onChange(hasAllTypes ? [] : EXPORT_TYPES)}
			/>
			{EXPORT_TYPES.map((type) => (
				<CheckboxRow
					key={type}
					title={getTypeLabel(type)}
					isChecked={value.includes(type)}
					onPress={() => onChange(toggleItem(value, type))}
				/>
			))}
		</RowGroup>
	);
}

export function RecordTypesField() {
	return (
		<Field name="types" label="Records">
			{renderChecklist}
		</Field>
	);
}

import { PhotoField } from '@/components/photos/PhotoField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { InstantField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { MAX_HEALTH_PHOTOS } from '@/constants/limits';
import { COMMON_SIGNS, HEALTH_CATEGORY_LABELS, SEVERITY_LABELS } from '@/constants/options';
import { useRecordForm } from '@/hooks/useRecordForm';
import { validatePastInstant } from '@/lib/dateValidation';

export function HealthLogSheet({ record, animalId }) {
	const { form, saveRecord } = useRecordForm({
		type: 'healthLog',
		record,
		newRecord: {
			animalId,
			date: new Date().toISOString(),
			category: 'symptom',
			severity: 1,
			text: '',
			photoKeys: [],
			resolved: false,
		},
		validate: ({ date }, currentTime) => ({ date: validatePastInstant(date, currentTime) }),
	});

	function appendSign(sign) {
		const text = form.getValues('text').trim();
		form.setValue('text', text ? `${text}, ${sign.toLowerCase()}` : sign, {
			shouldDirty: true,
			shouldValidate: true,
		});
	}

	return (
		<EditorSheet
			title={record ? 'Edit health log' : 'New health log'}
			form={form}
			onSave={saveRecord}
		>
			<TextField name="text" label="What did you notice?" multiline>
				<ChipRow>
					{COMMON_SIGNS.map((sign) => (
						<Chip key={sign} label={sign} onPress={() => appendSign(sign)} />
					))}
				</ChipRow>
			</TextField>
			<SelectField name="category" label="Category" labels={HEALTH_CATEGORY_LABELS} />
			<SegmentedField name="severity" label="Severity" labels={SEVERITY_LABELS} />
			<InstantField name="date" label="When" />
			<PhotoField name="photoKeys" maxCount={MAX_HEALTH_PHOTOS} />
		</EditorSheet>
	);
}

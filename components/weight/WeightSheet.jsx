import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { InstantField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { NumberField, TextField } from '@/components/ui/form/TextField';
import { useOverlays } from '@/components/ui/OverlayHost';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecords } from '@/hooks/useStoreQuery';
import { validatePastInstant } from '@/lib/dateValidation';
import { getAnimalName } from '@/lib/herd/animalFacts';
import { formatEditableNumber } from '@/lib/textFormat';
import {
	createTypoQuestion,
	describeChangeFrom,
	describeLastWeight,
	findPreviousEntry,
} from '@/lib/weight/entryChecks';
import { convertGrams, describeWeightLimits, parseWeight } from '@/lib/weight/units';
import { weightEntrySchema } from '@/schemas/weightEntry';

const formSchema = weightEntrySchema.omit({ grams: true }).extend({ weightText: z.string() });

export const TYPO_CONFIRMATION = {
	title: 'That’s a big change',
	confirmLabel: 'Yes, save',
	cancelLabel: 'Change it',
};

export function WeightSheet({ record: entry, animalId = entry.animalId }) {
	const herd = useHerd();
	const unit = herd.weightUnit;
	const today = useToday();
	const { requestConfirmation } = useOverlays();
	const entries = useRecords({ type: 'weightEntry', parentId: animalId }) ?? [];
	const initialText = entry ? formatEditableNumber(convertGrams(entry.grams, unit)) : '';

	// Ounces are rounded for display, so parsing an untouched field could change the stored grams.
	function resolveGrams(weightText) {
		return entry && weightText === initialText ? entry.grams : parseWeight(weightText, unit);
	}

	const { form, id, saveRecord } = useRecordForm({
		type: 'weightEntry',
		record: entry,
		newRecord: { animalId, measuredAt: new Date().toISOString() },
		extraValues: { weightText: initialText },
		schema: formSchema,
		validate: (values, currentTime) => ({
			weightText: resolveGrams(values.weightText) === null && describeWeightLimits(unit),
			measuredAt: validatePastInstant(values.measuredAt, currentTime),
		}),
	});
	const [weightText, measuredAt] = useWatch({
		control: form.control,
		name: ['weightText', 'measuredAt'],
	});
	const grams = resolveGrams(weightText);
	const previousEntry = findPreviousEntry(entries, { id, measuredAt });

	function describeComparison() {
		if (!previousEntry) return null;
		if (grams === null) return `Last weight ${describeLastWeight(previousEntry, unit, today)}`;
		return describeChangeFrom(previousEntry, grams, unit);
	}

	async function saveWeight({ weightText: savedText, ...fields }) {
		const savedGrams = resolveGrams(savedText);
		const question =
			savedGrams !== entry?.grams && createTypoQuestion(previousEntry, savedGrams, unit);
		if (question && !(await requestConfirmation({ ...TYPO_CONFIRMATION, message: question })))
			return false;
		await saveRecord({ ...fields, grams: savedGrams });
	}

	return (
		<EditorSheet
			title={entry ? 'Edit weight' : `Weigh ${getAnimalName(herd, animalId)}`}
			form={form}
			onSave={saveWeight}
		>
			<NumberField
				name="weightText"
				label="Weight"
				suffix={unit}
				hint={describeComparison()}
				autoFocus={!entry}
				className="text-[30px] font-bold"
			/>
			<InstantField name="measuredAt" label="When" />
			<TextField name="note" label="Note" multiline />
		</EditorSheet>
	);
}

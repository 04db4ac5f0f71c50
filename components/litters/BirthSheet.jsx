import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DayField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { NumberField, TextField } from '@/components/ui/form/TextField';
import { MAX_LITTER_SIZE, MAX_NAME_LENGTH } from '@/constants/limits';
import { SEX_LABELS } from '@/constants/options';
import { useAccount } from '@/context/AccountProvider';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { createRange } from '@/lib/collections';
import { formatDay } from '@/lib/dateFormat';
import { validateSire } from '@/lib/family/parentValidation';
import {
	createDefaultPupName,
	getSeparationDay,
	listPups,
	planBirth,
	planSeparationReminder,
	validateBirth,
} from '@/lib/litters/birth';
import { animalSchema } from '@/schemas/animal';
import { createOptionalTextSchema, daySchema } from '@/schemas/fields';
import { pregnancySchema } from '@/schemas/pregnancy';
import { SireField } from './SireField';

const { 'neutered male': neuteredLabel, ...PUP_SEX_LABELS } = SEX_LABELS;

const formSchema = z.object({
	birthDate: daySchema,
	pupCount: pregnancySchema.shape.pupCount,
	stillbornCount: pregnancySchema.shape.stillbornCount,
	fatherId: pregnancySchema.shape.fatherId,
	createsProfiles: z.boolean(),
	remindsToSeparate: z.boolean(),
	pups: z.array(
		z.object({ name: createOptionalTextSchema(MAX_NAME_LENGTH), sex: animalSchema.shape.sex }),
	),
});

/** Records or edits the birth of `pregnancy`. Without one, it records a surprise litter. */
export function BirthSheet({ mother, pregnancy, separationReminder }) {
	const { store } = useAccount();
	const herd = useHerd();
	const today = useToday();
	const isNewBirth = pregnancy?.state !== 'born';
	const { form, id, pickChanges } = useRecordForm({
		type: 'pregnancy',
		record: pregnancy,
		extraValues: {
			birthDate: pregnancy?.birthDate ?? today,
			createsProfiles: isNewBirth || listPups(herd, pregnancy).length === pregnancy.pupCount,
			remindsToSeparate: isNewBirth || Boolean(separationReminder),
			pups: createRange(0, MAX_LITTER_SIZE).map(() => ({ name: '', sex: 'unknown' })),
		},
		schema: formSchema,
		validate: (values) => ({
			...validateBirth({ herd, pregnancy, today }, values),
			fatherId: validateSire(herd, values.fatherId),
		}),
	});
	const [birthDate, pupCountText, createsProfiles] = useWatch({
		control: form.control,
		name: ['birthDate', 'pupCount', 'createsProfiles'],
	});
	const pupCount = formSchema.shape.pupCount.safeParse(pupCountText).data ?? 0;
	const storedPregnancy = herd.pregnancies.find((stored) => stored.id === id);
	const profileCount = storedPregnancy ? listPups(herd, storedPregnancy).length : 0;
	const newPupIndexes = createRange(0, pupCount).slice(profileCount);
	const offersSeparation =
		pupCount > 0 && (Boolean(separationReminder) || getSeparationDay(birthDate) >= today);

	function saveBirth({ pups, stillbornCount, fatherId, remindsToSeparate }) {
		const birth = {
			...storedPregnancy,
			...pickChanges({ birthDate, pupCount, stillbornCount: stillbornCount ?? 0, fatherId }),
		};
		const newPups = createsProfiles
			? newPupIndexes.map((index) => ({
					...pups[index],
					name: pups[index].name ?? createDefaultPupName(mother, index + 1),
				}))
			: [];
		return store.saveRecords([
			...planBirth({
				herd,
				id,
				mother,
				pregnancy: storedPregnancy,
				birth,
				newPups,
				savedAt: new Date().toISOString(),
			}),
			...planSeparationReminder({
				litter: { id, ...birth },
				mother,
				isEnabled: offersSeparation && remindsToSeparate,
				storedReminder: separationReminder,
				previousBirthDate: storedPregnancy?.birthDate,
			}),
		]);
	}

	return (
		<EditorSheet title={isNewBirth ? 'Record birth' : 'Edit birth'} form={form} onSave={saveBirth}>
			<DayField name="birthDate" label="Birth date" />
			<NumberField name="pupCount" label="Live pups" isInteger />
			<NumberField name="stillbornCount" label="Stillborn" placeholder="0" isInteger />
			<SireField motherId={mother.id} pupIds={pregnancy?.pupIds} />
			{offersSeparation && (
				<SwitchField
					name="remindsToSeparate"
					label="Remind me to separate the males"
					hint={`At 3 weeks old, on ${formatDay(getSeparationDay(birthDate), today)}`}
				/>
			)}
			{newPupIndexes.length > 0 && (
				<SwitchField
					name="createsProfiles"
					label="Create pup profiles"
					hint="Parents, birth date and group are filled in"
				/>
			)}
			{createsProfiles &&
				newPupIndexes.map((index) => (
					<Fragment key={index}>
						<TextField
							name={`pups.${index}.name`}
							label={`Pup ${index + 1} name`}
							placeholder={createDefaultPupName(mother, index + 1)}
							autoCapitalize="words"
						/>
						<SegmentedField
							name={`pups.${index}.sex`}
							label={`Pup ${index + 1} sex`}
							labels={PUP_SEX_LABELS}
							className="-mt-2"
						/>
					</Fragment>
				))}
		</EditorSheet>
	);
}

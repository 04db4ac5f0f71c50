import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { GroupField } from '@/components/groups/GroupField';
import { PhotoField } from '@/components/photos/PhotoField';
import { DayField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { ANIMAL_STATUS_LABELS, COMMON_BREEDS, SEX_LABELS } from '@/constants/options';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { validatePastDay } from '@/lib/dateValidation';
import { PARENT_ROLES, stampChangedLinks } from '@/lib/family/parentLinks';
import { validateFamilyLinks } from '@/lib/family/parentValidation';
import { getAnimalPath, isArchived } from '@/lib/herd/animalFacts';
import { capitalizeText } from '@/lib/textFormat';
import { AnimalField } from './AnimalField';
import { useInterruptedCoursePrompt } from './useInterruptedCoursePrompt';

/** Clears a link that the family tree ignores as a cycle. A link to an absent parent is kept. */
function clearIgnoredLinks(herd, animal) {
	const ignoredRoles = PARENT_ROLES.filter(
		({ idField }) =>
			herd.animalsById.has(animal[idField]) && !herd.parentsById.get(animal.id)?.[idField],
	);
	return Object.fromEntries(ignoredRoles.map(({ idField }) => [idField, null]));
}

export function AnimalSheet({ record: animal, groupId }) {
	const requestCourseEdits = useInterruptedCoursePrompt();
	const herd = useHerd();
	const today = useToday();
	const { form, id, saveRecord } = useRecordForm({
		type: 'animal',
		record: animal,
		extraValues: animal && clearIgnoredLinks(herd, animal),
		newRecord: {
			name: '',
			sex: 'unknown',
			birthEstimated: false,
			groupId,
			status: 'active',
			createdAt: new Date().toISOString(),
		},
		validate: (values) => ({
			...validateFamilyLinks(herd, { ...values, id: animal?.id }),
			birthDate: validatePastDay(values.birthDate, today),
			statusDate: validatePastDay(values.statusDate, today),
		}),
	});
	const [birthDate, status] = useWatch({ control: form.control, name: ['birthDate', 'status'] });

	function updateStatusDate(nextStatus) {
		form.setValue(
			'statusDate',
			nextStatus === 'active' ? null : (form.getValues('statusDate') ?? today),
		);
	}

	async function saveAnimal(values) {
		const isReturning = animal && isArchived(animal) && !isArchived(values);
		const courseEdits = isReturning ? await requestCourseEdits(animal) : [];
		await saveRecord(
			{ ...values, ...stampChangedLinks(animal, values, new Date().toISOString()) },
			courseEdits,
		);
		if (!animal) router.push(getAnimalPath(id));
	}

	return (
		<EditorSheet
			title={animal ? 'Edit guinea pig' : 'New guinea pig'}
			form={form}
			onSave={saveAnimal}
		>
			<TextField name="name" label="Name" autoCapitalize="words" autoFocus={!animal} />
			<PhotoField name="photoKey" />
			<SelectField name="sex" label="Sex" labels={SEX_LABELS} />
			<TextField name="breed" label="Breed" suggestions={COMMON_BREEDS} />
			<DayField
				name="birthDate"
				label="Birth date"
				placeholder="Not known"
				hint={!birthDate && 'Not sure? Pick your best guess and mark it as estimated.'}
			/>
			{birthDate ? (
				<SwitchField name="birthEstimated" label="Estimated" hint="The age shows with a ~" />
			) : null}
			<GroupField />
			<TextField name="colour" label="Colour and markings" />
			{PARENT_ROLES.map(({ name, idField, sexes }) => (
				<AnimalField
					key={idField}
					name={idField}
					label={capitalizeText(name)}
					excludedIds={[id]}
					preferredSexes={sexes}
					onValueChange={() => form.trigger(idField)}
				/>
			))}
			<TextField name="notes" label="Notes" multiline />
			<SegmentedField
				name="status"
				label="Status"
				labels={ANIMAL_STATUS_LABELS}
				onValueChange={updateStatusDate}
			/>
			{status !== 'active' && <DayField name="statusDate" label="Since" placeholder="Not known" />}
		</EditorSheet>
	);
}

import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useWatch } from 'react-hook-form';
import { DayField } from '@/components/ui/form/DateFields';
import { EditorSheet } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { Notice } from '@/components/ui/Notice';
import { PREGNANCY_START_LABELS } from '@/constants/options';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useRecordForm } from '@/hooks/useRecordForm';
import { validatePastDay } from '@/lib/dateValidation';
import { validateSire } from '@/lib/family/parentValidation';
import { formatDueWindow, getDueWindow } from '@/lib/litters/pregnancy';
import { areDaysOrdered } from '@/schemas/fields';
import { SireField } from './SireField';

export function PregnancySheet({ record, motherId = record.motherId }) {
	const herd = useHerd();
	const today = useToday();
	const { form, saveRecord } = useRecordForm({
		type: 'pregnancy',
		record,
		newRecord: { motherId, startKind: 'mating', startDate: today, state: 'expected', pupIds: [] },
		validate: (values) => ({
			startDate: areDaysOrdered(values.startDate, values.birthDate)
				? validatePastDay(values.startDate, today)
				: 'This can’t be after the birth.',
			dueFrom: values.dueTo && !values.dueFrom && 'Choose the earliest date too.',
			fatherId: validateSire(herd, values.fatherId),
		}),
	});
	const [startKind, startDate] = useWatch({
		control: form.control,
		name: ['startKind', 'startDate'],
	});

	function clearDueWindow(nextKind) {
		if (nextKind === startKind) return;
		form.setValue('dueFrom', null);
		form.setValue('dueTo', null);
	}

	return (
		<EditorSheet
			title={record ? 'Edit pregnancy' : 'New pregnancy'}
			form={form}
			onSave={(fields) => saveRecord({ ...fields, ...getDueWindow(fields) })}
		>
			<SegmentedField
				name="startKind"
				label="Counting from"
				labels={PREGNANCY_START_LABELS}
				onValueChange={clearDueWindow}
			/>
			<DayField
				name="startDate"
				label={startKind === 'mating' ? 'Mating date' : 'First noticed on'}
			/>
			{record?.state !== 'born' && <SireField motherId={motherId} />}
			{startKind === 'mating' ? (
				<Notice
					tone="primary"
					icon={CalendarHeart}
					title={formatDueWindow(getDueWindow({ startKind, startDate }), today)}
					message="You get a reminder a week before."
				/>
			) : (
				<>
					<DayField
						name="dueFrom"
						label="Due from"
						placeholder="Not known yet"
						hint="A vet can estimate it. You get a reminder a week before."
					/>
					<DayField name="dueTo" label="Due by" placeholder="Not known yet" />
				</>
			)}
		</EditorSheet>
	);
}

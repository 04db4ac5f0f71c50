import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { AnimalField } from '@/components/animal/AnimalField';
import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/form/DateFields';
import { Form } from '@/components/ui/form/Form';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { SelectField } from '@/components/ui/form/SelectField';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { BackBar, Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useAccount } from '@/context/AccountProvider';
import { useToday } from '@/context/ClockProvider';
import { useServices } from '@/context/ServicesProvider';
import { createSubmitHandler, useSchemaForm } from '@/hooks/useSchemaForm';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { UserFacingError } from '@/lib/errors';
import {
	EXPORT_TYPES,
	FORMAT_LABELS,
	PERIOD_LABELS,
	resolveSelection,
	VET_REPORT_TYPES,
} from '@/lib/export/selection';
import { formatCount } from '@/lib/textFormat';
import { areDaysOrdered } from '@/schemas/fields';
import { buildExportFile } from '@/store/exportFile';
import { countExportRecords } from '@/store/exportReads';
import { RecordTypesField } from './RecordTypesField';

const formSchema = z
	.looseObject({ types: z.array(z.string()).min(1, 'Choose at least one kind of record.') })
	.refine(
		({ period, firstDay, lastDay }) => period !== 'custom' || areDaysOrdered(firstDay, lastDay),
		{ path: ['lastDay'], error: 'The last day can’t be before the first.' },
	);

function describeMatches(recordCount) {
	if (recordCount === undefined) return 'Counting…';
	return recordCount === 0
		? 'No records match'
		: formatCount(recordCount, 'record matches', 'records match');
}

/** With an `animal`, the screen opens filled in for that animal's vet report. */
export function ExportScreen({ animal }) {
	const { sharing } = useServices();
	const { store, photoStorage } = useAccount();
	const today = useToday();
	const [progress, setProgress] = useState(0);
	const form = useSchemaForm({
		schema: formSchema,
		defaultValues: {
			animalId: animal?.id ?? null,
			format: animal ? 'pdf' : 'csv',
			types: animal ? VET_REPORT_TYPES : EXPORT_TYPES,
			period: 'all',
			firstDay: today,
			lastDay: today,
		},
	});
	const { isSubmitting, errors } = form.formState;
	const values = useWatch({ control: form.control });
	const selection = resolveSelection(values, today);
	const recordCount = useStoreQuery({
		key: ['exportCount', selection],
		topics: EXPORT_TYPES,
		read: (scope) => countExportRecords(scope, selection),
	});

	/** Yields to the event loop, so that the bar is painted between chunks of work. */
	function reportProgress(fraction) {
		setProgress(fraction);
		return new Promise((resolve) => setTimeout(resolve));
	}

	async function shareFile() {
		// One animal's report has its profile even without records.
		if (recordCount === 0 && !(selection.format === 'pdf' && selection.animalId)) {
			throw new UserFacingError('There is nothing to export. Choose more dates or records.');
		}
		setProgress(0);
		const { fileName, content } = await buildExportFile({
			store,
			photoStorage,
			selection,
			reportProgress,
		});
		setProgress(1);
		await (selection.format === 'csv'
			? sharing.shareCsv(fileName, content)
			: sharing.sharePdf(fileName, content));
	}

	return (
		<Screen hasTabBar={!animal}>
			<BackBar title={animal ? 'Vet report' : 'Export'} />
			<Form form={form}>
				<SegmentedField name="format" label="Format" labels={FORMAT_LABELS} />
				<AnimalField name="animalId" label="Guinea pig" placeholder="All guinea pigs" />
				<SelectField name="period" label="Dates" labels={PERIOD_LABELS} />
				{values.period === 'custom' && (
					<>
						<DayField name="firstDay" label="First day" />
						<DayField name="lastDay" label="Last day" />
					</>
				)}
				<RecordTypesField />
			</Form>
			<View className="gap-2 border-t border-raised px-4 pb-3 pt-2">
				<ErrorNotice message={errors.root?.message} />
				<Caption role="status" className="text-center">
					{describeMatches(recordCount)}
				</Caption>
				{isSubmitting && <ProgressBar label="Export" fraction={progress} />}
				<Button
					label={`Share ${selection.format.toUpperCase()}`}
					icon={Share}
					isBusy={isSubmitting}
					onPress={createSubmitHandler(form, shareFile)}
				/>
			</View>
		</Screen>
	);
}

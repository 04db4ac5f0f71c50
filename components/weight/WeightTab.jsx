import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo } from 'react';
import { EmptyState } from '@/components/shell/EmptyState';
import { List } from '@/components/ui/List';
import { useOverlays } from '@/components/ui/OverlayHost';
import { useChartEvents } from '@/hooks/useChartEvents';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useFullWeightSummary } from '@/hooks/useWeightSummary';
import { formatDayAs } from '@/lib/dateFormat';
import { getLocalDay } from '@/lib/dates';
import { pickCoat } from '@/lib/herd/face';
import { WeightAlertNotice } from './WeightAlert';
import { WeightOverview } from './WeightOverview';
import { WeightRow } from './WeightRow';
import { WeightSheet } from './WeightSheet';

function formatEntryMonth(entry) {
	return formatDayAs(getLocalDay(entry.measuredAt), 'monthYear');
}

export function WeightTab({ animal }) {
	const { openSheet } = useOverlays();
	// The store answers in order, so the range and the events are loaded by the time the summary is.
	const [range, saveRange] = useLocalValue('weightRange');
	const events = useChartEvents(animal);
	const summary = useFullWeightSummary(animal.id);
	const entries = useMemo(() => summary && [...summary.entries].reverse(), [summary]);
	const addAction = {
		label: 'Add weight',
		icon: Plus,
		onPress: () => openSheet(<WeightSheet animalId={animal.id} />),
	};

	const header = summary?.latest && (
		<>
			{summary.alert && <WeightAlertNotice alert={summary.alert} />}
			<WeightOverview
				key={summary.latest.id}
				animal={animal}
				summary={summary}
				events={events}
				range={range ?? 'month'}
				onRangeChange={saveRange}
				addAction={addAction}
			/>
		</>
	);

	return (
		<List
			items={entries}
			renderItem={(entry, index) => <WeightRow entry={entry} previousEntry={entries[index + 1]} />}
			getSection={formatEntryMonth}
			isJoined
			initialNumToRender={3}
			header={header}
			empty={
				<EmptyState
					icon={Scale}
					coat={pickCoat(animal.id)}
					title="No weights yet"
					message="Weigh once a week, at about the same time of day. A drop is often the first sign of illness."
					action={addAction}
				/>
			}
		/>
	);
}

import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CHART_HEIGHT, WeightChart } from '@/components/charts/WeightChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Caption, Text } from '@/components/ui/Text';
import { runAction } from '@/components/ui/toast';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { formatInstant } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/textFormat';
import { describeLastWeight, findPreviousEntry } from '@/lib/weight/entryChecks';
import { selectRange, WEIGHT_RANGE_LABELS } from '@/lib/weight/ranges';
import { formatWeight, formatWeightChange } from '@/lib/weight/units';

function RangeStatistics({ statistics, unit }) {
	const figures = {
		Change: formatWeightChange(statistics.changeGrams, unit),
		Lowest: formatWeight(statistics.lowestGrams, unit),
		Highest: formatWeight(statistics.highestGrams, unit),
	};
	return (
		<View className="flex-row flex-wrap justify-around gap-2">
			{Object.entries(figures).map(([label, value]) => (
				<View
					key={label}
					accessible
					role="group"
					aria-label={`${label} ${value}`}
					className="items-center"
				>
					<Caption>{label}</Caption>
					<Text variant="strong">{value}</Text>
				</View>
			))}
		</View>
	);
}

/** The latest weight, or the one under the owner's finger, above the range selector and the chart. */
export function WeightOverview({ animal, summary, events, range, onRangeChange, addAction }) {
	const unit = useHerd().weightUnit;
	const today = useToday();
	const [selectedEntryId, setSelectedEntryId] = useState(null);
	// All of an archived animal's history ends on the day it was archived.
	const endDay = (range === 'all' && animal.statusDate) || today;
	const period = useMemo(
		() => selectRange(summary.entries, range, endDay),
		[summary, range, endDay],
	);

	const entry = period.entries.find(({ id }) => id === selectedEntryId) ?? summary.latest;
	const previousEntry = findPreviousEntry(summary.entries, entry);
	const change = previousEntry && formatWeightChange(entry.grams - previousEntry.grams, unit);

	function changeRange(nextRange) {
		setSelectedEntryId(null);
		runAction(() => onRangeChange(nextRange));
	}

	return (
		<Card className="gap-3 p-3.5">
			<View>
				<View className="flex-row flex-wrap items-center justify-between">
					<Text variant="display">{formatWeight(entry.grams, unit)}</Text>
					<Button {...addAction} />
				</View>
				<Caption>{joinDetails([formatInstant(entry.measuredAt, today), change])}</Caption>
			</View>
			<SegmentedControl
				label="Range"
				labels={WEIGHT_RANGE_LABELS}
				value={range}
				className="bg-background"
				onChange={changeRange}
			/>
			{period.statistics ? (
				<>
					<WeightChart
						period={period}
						alert={summary.alert}
						events={events}
						selectedEntryId={selectedEntryId}
						onSelectEntry={setSelectedEntryId}
					/>
					<RangeStatistics statistics={period.statistics} unit={unit} />
					{entry.id === selectedEntryId && entry.note ? (
						<Caption numberOfLines={4} className="text-center">
							“{entry.note}”
						</Caption>
					) : null}
				</>
			) : (
				<View className="items-center justify-center gap-3" style={{ minHeight: CHART_HEIGHT }}>
					<Text tone="muted" className="text-center">
						No weights in this range. The last was {describeLastWeight(summary.latest, unit, today)}
						.
					</Text>
					<Button label="Show all" variant="secondary" onPress={() => changeRange('all')} />
				</View>
			)}
		</Card>
	);
}

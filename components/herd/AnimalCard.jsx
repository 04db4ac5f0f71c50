import { router } from 'expo-router';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/animal/Avatar';
import { Sparkline } from '@/components/charts/Sparkline';
import { Icon } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_STYLES, WeightAlertStrip } from '@/components/weight/WeightAlert';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { SPARKLINE_ENTRY_COUNT, useRecentWeightSummary } from '@/hooks/useWeightSummary';
import { formatDaysAgo } from '@/lib/dateFormat';
import { formatAge, formatArchiveStatus, getAnimalPath, isArchived } from '@/lib/herd/animalFacts';
import { joinDetails } from '@/lib/textFormat';
import { getEntryAgeInDays } from '@/lib/weight/entryChecks';
import { formatWeight, formatWeightChange } from '@/lib/weight/units';

const TREND_ICONS = { up: ArrowUpRight, down: ArrowDownRight, steady: ArrowRight };
const STALE_AFTER_DAYS = 7;
const MIN_WIDTH_FOR_SPARKLINE = 360;

function LatestWeight({ summary: { entries, latest, trend }, alert }) {
	const { weightUnit } = useHerd();
	const { width, fontScale } = useWindowDimensions();
	if (!latest) return <Caption>No weight yet</Caption>;

	const trendTone = trend?.direction === 'up' ? 'primary' : 'muted';
	const tone = alert ? ALERT_STYLES[alert.level].tone : trendTone;
	return (
		<>
			{trend && width / fontScale >= MIN_WIDTH_FOR_SPARKLINE && (
				<Sparkline entries={entries.slice(-SPARKLINE_ENTRY_COUNT)} tone={tone} />
			)}
			<View className="min-w-[62px] items-end">
				<Text variant="heading">{formatWeight(latest.grams, weightUnit)}</Text>
				{trend && (
					<View className="flex-row items-center gap-0.5">
						<Icon as={TREND_ICONS[trend.direction]} tone={tone} size={14} />
						<Caption tone={tone}>
							{trend.direction === 'steady'
								? 'steady'
								: formatWeightChange(trend.changeGrams, weightUnit)}
						</Caption>
					</View>
				)}
			</View>
		</>
	);
}

export const AnimalCard = memo(function AnimalCard({ animal }) {
	const { groupsById } = useHerd();
	const today = useToday();
	const summary = useRecentWeightSummary(animal.id);
	const isMonitored = !isArchived(animal) && Boolean(summary?.latest);
	const alert = isMonitored ? summary.alert : null;
	const weightAgeInDays = isMonitored ? getEntryAgeInDays(summary.latest, today) : 0;
	const details = joinDetails([
		formatArchiveStatus(animal, today) ?? groupsById.get(animal.groupId)?.name,
		formatAge(animal, today),
	]);

	return (
		<Touchable
			className="gap-2.5 rounded-card bg-card p-3.5"
			onPress={() => router.navigate(getAnimalPath(animal.id))}
		>
			<View className="flex-row items-center gap-2.5">
				<Avatar animal={animal} size={56} />
				<View className="flex-1">
					<Text variant="heading" numberOfLines={2}>
						{animal.name}
					</Text>
					{details ? <Caption numberOfLines={2}>{details}</Caption> : null}
					{weightAgeInDays > STALE_AFTER_DAYS && (
						<Caption>Weighed {formatDaysAgo(weightAgeInDays)}</Caption>
					)}
				</View>
				{summary && <LatestWeight summary={summary} alert={alert} />}
			</View>
			{alert && <WeightAlertStrip alert={alert} />}
		</Touchable>
	);
});

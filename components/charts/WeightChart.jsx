import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { usePalette } from '@/components/ui/usePalette';
import { CARD_PADDING, COLUMN_WIDTH, GUTTER_WIDTH } from '@/constants/layout';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { listMarkKinds } from '@/lib/charts/chartEvents';
import { findNearestPoint } from '@/lib/charts/points';
import { buildWeightChart } from '@/lib/charts/weightChart';
import { describePeriod } from '@/lib/weight/ranges';
import { ChartDrawing } from './ChartDrawing';
import { MarkKey } from './MarkKey';
import { TouchSurface } from './TouchSurface';

export const CHART_HEIGHT = 184;

export function WeightChart({ period, alert, events, selectedEntryId, onSelectEntry }) {
	const palette = usePalette();
	const today = useToday();
	const unit = useHerd().weightUnit;
	// Derived rather than measured, so that the chart is part of the first frame.
	const width =
		Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (GUTTER_WIDTH + CARD_PADDING);
	const chart = useMemo(
		() => buildWeightChart({ period, alert, events, unit, today, width, height: CHART_HEIGHT }),
		[period, alert, events, unit, today, width],
	);
	const selectNearestEntry = useCallback(
		(touch) => onSelectEntry(findNearestPoint(chart.points, touch).entry.id),
		[chart, onSelectEntry],
	);
	// Loading the gesture library takes longer than drawing, so it follows the first frame.
	const [isInteractive, setIsInteractive] = useState(false);
	const cursor = chart.points.find((point) => point.entry.id === selectedEntryId);

	return (
		<View>
			<View
				accessible
				role="img"
				onLayout={() => setIsInteractive(true)}
				aria-label={describePeriod(period, unit, today)}
			>
				<Svg width={width} height={CHART_HEIGHT}>
					<ChartDrawing
						chart={chart}
						alertColour={alert?.level === 'urgent' ? palette.danger : palette.warning}
					/>
					{cursor && (
						<>
							<Line
								x1={cursor.x}
								x2={cursor.x}
								y1={chart.plot.top}
								y2={chart.plot.bottom}
								stroke={palette.mutedForeground}
								strokeDasharray="3 3"
							/>
							<Circle
								cx={cursor.x}
								cy={cursor.y}
								r={6}
								fill={palette.foreground}
								stroke={palette.card}
								strokeWidth={2}
							/>
						</>
					)}
				</Svg>
				{isInteractive && <TouchSurface onTouch={selectNearestEntry} />}
			</View>
			<MarkKey kinds={listMarkKinds(chart)} />
		</View>
	);
}

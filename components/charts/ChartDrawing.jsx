import { Fragment, memo } from 'react';
import { Platform } from 'react-native';
import { Circle, Line, Path, Text } from 'react-native-svg';
import { usePalette } from '@/components/ui/usePalette';
import { MARK_OPACITIES } from '@/lib/charts/chartEvents';
import { AXIS_FONT_SIZE } from '@/lib/charts/timeTicks';
import { LINE_PROPS } from './Sparkline';

// SVG text uses the system font on a phone, but a serif font in a browser.
const FONT_FAMILY = Platform.select({
	web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

/** Draws the result of `buildWeightChart`. Memoized, so that dragging redraws only the cursor. */
export const ChartDrawing = memo(function ChartDrawing({ chart, alertColour }) {
	const palette = usePalette();
	const { plot, baselinePoint, latestPoint } = chart;
	const labelProps = {
		fill: palette.mutedForeground,
		fontSize: AXIS_FONT_SIZE,
		fontFamily: FONT_FAMILY,
	};

	return (
		<>
			{chart.weightTicks.map(({ label, y }) => (
				<Fragment key={label}>
					<Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.raised} />
					<Text x={plot.left - 8} y={y + 4} textAnchor="end" {...labelProps}>
						{label}
					</Text>
				</Fragment>
			))}
			{chart.timeTicks.map(({ label, x, labelX }) => (
				<Fragment key={x}>
					<Line
						x1={x}
						x2={x}
						y1={plot.bottom}
						y2={plot.bottom + 4}
						stroke={palette.mutedForeground}
					/>
					<Text x={labelX} y={chart.height - 4} textAnchor="middle" {...labelProps}>
						{label}
					</Text>
				</Fragment>
			))}
			{chart.marks.map(({ id, kind, path }) => (
				<Path key={id} d={path} fill={palette.mutedForeground} opacity={MARK_OPACITIES[kind]} />
			))}
			<Path d={chart.linePath} stroke={palette.primary} strokeWidth={2} {...LINE_PROPS} />
			{latestPoint && (
				<Path d={chart.lossPath} stroke={alertColour} strokeWidth={3} {...LINE_PROPS} />
			)}
			{chart.dots.map(({ entry, x, y }) => (
				<Circle key={entry.id} cx={x} cy={y} r={3.5} fill={palette.primary} stroke={palette.card} />
			))}
			{baselinePoint && (
				<Circle
					cx={baselinePoint.x}
					cy={baselinePoint.y}
					r={5}
					fill={palette.card}
					stroke={alertColour}
					strokeWidth={2}
				/>
			)}
			{latestPoint && <Circle cx={latestPoint.x} cy={latestPoint.y} r={5.5} fill={alertColour} />}
		</>
	);
});

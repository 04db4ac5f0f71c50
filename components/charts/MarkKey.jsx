import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Caption } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/usePalette';
import { CHART_EVENT_LABELS, MARK_OPACITIES } from '@/lib/charts/chartEvents';
import { createMarkPath } from '@/lib/charts/weightChart';

const SYMBOL_SIZE = 14;

export function MarkKey({ kinds }) {
	const palette = usePalette();
	return (
		<View className="flex-row flex-wrap justify-center gap-x-4 pt-1">
			{kinds.map((kind) => (
				<View key={kind} className="flex-row items-center gap-1">
					<Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
						<Path
							d={createMarkPath(kind, 0, SYMBOL_SIZE, SYMBOL_SIZE / 2)}
							fill={palette.mutedForeground}
							opacity={MARK_OPACITIES[kind]}
						/>
					</Svg>
					<Caption>{CHART_EVENT_LABELS[kind]}</Caption>
				</View>
			))}
		</View>
	);
}

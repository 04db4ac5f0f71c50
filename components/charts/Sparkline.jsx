import Svg, { Path } from 'react-native-svg';
import { TONES } from '@/components/ui/tones';
import { usePalette } from '@/components/ui/usePalette';
import { buildSparklinePath } from '@/lib/charts/weightChart';

const WIDTH = 48;
const HEIGHT = 26;

export const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export function Sparkline({ entries, tone }) {
	const palette = usePalette();
	return (
		<Svg aria-hidden width={WIDTH} height={HEIGHT}>
			<Path
				d={buildSparklinePath(entries, WIDTH, HEIGHT)}
				stroke={palette[TONES[tone].colour]}
				strokeWidth={1.75}
				{...LINE_PROPS}
			/>
		</Svg>
	);
}

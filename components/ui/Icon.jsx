import { TONES } from './tones';
import { usePalette } from './usePalette';

const STYLE = { flexShrink: 0 };

export function Icon({ as: LucideIcon, tone = 'muted', size = 20 }) {
	return (
		<LucideIcon aria-hidden color={usePalette()[TONES[tone].colour]} size={size} style={STYLE} />
	);
}

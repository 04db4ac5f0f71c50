import { ActivityIndicator } from 'react-native';
import { TONES } from './tones';
import { usePalette } from './usePalette';

export function Spinner({ tone = 'primary', ...props }) {
	return (
		<ActivityIndicator aria-label="Loading" color={usePalette()[TONES[tone].colour]} {...props} />
	);
}

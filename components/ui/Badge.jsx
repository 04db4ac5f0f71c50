import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Caption } from './Text';
import { TONES } from './tones';

export function Badge({ label, icon, tone = 'muted' }) {
	return (
		<View
			className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-0.5', TONES[tone].tint)}
		>
			{icon && <Icon as={icon} tone={tone} size={13} />}
			<Caption tone={tone} className="font-medium">
				{label}
			</Caption>
		</View>
	);
}

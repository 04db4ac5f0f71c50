import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** `action` is `{ label, onPress }`. */
export function Notice({ title, message, icon = Info, tone = 'muted', action, ...props }) {
	return (
		<View
			className={clsx('flex-row items-center gap-3 rounded-card px-3.5 py-3', TONES[tone].tint)}
			{...props}
		>
			<Icon as={icon} tone={tone} size={22} />
			<View className="flex-1">
				{title ? (
					<Text variant="strong" tone={tone}>
						{title}
					</Text>
				) : null}
				<Caption tone={tone}>{message}</Caption>
				{action && (
					<Touchable className="-mb-3 justify-center" onPress={action.onPress}>
						<Text variant="label" tone={tone} className="underline">
							{action.label}
						</Text>
					</Touchable>
				)}
			</View>
		</View>
	);
}

export function ErrorNotice({ message }) {
	useAnnouncement(message);
	return message ? (
		<Notice role="alert" tone="danger" icon={CircleAlert} message={message} />
	) : null;
}

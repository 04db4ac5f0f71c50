import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** `control` is a second pressable at the end, outside the row's own touch area. */
export function Row({
	leading,
	title,
	tone,
	detail,
	detailTone = 'muted',
	trailing,
	control,
	...props
}) {
	const Container = props.onPress ? Touchable : View;
	return (
		<View className="flex-row items-center">
			<Container className="flex-1 flex-row items-center gap-3 px-3.5 py-3" {...props}>
				{leading}
				<View className="flex-1">
					<Text variant="strong" tone={tone}>
						{title}
					</Text>
					{detail ? (
						<Caption tone={detailTone} numberOfLines={3}>
							{detail}
						</Caption>
					) : null}
				</View>
				{trailing}
			</Container>
			{control && <View className="-ml-3">{control}</View>}
		</View>
	);
}

export function ActionRow({ icon, tone, ...props }) {
	return (
		<Row leading={<Icon as={icon} tone={tone ?? 'primary'} size={22} />} tone={tone} {...props} />
	);
}

export function LinkRow(props) {
	return <ActionRow trailing={<Icon as={ChevronRight} />} {...props} />;
}

/** `facts` holds `[label, value]` pairs. */
export function FactList({ facts }) {
	return facts.map(([label, value]) => (
		<View key={label}>
			<Caption>{label}</Caption>
			<Text selectable>{value}</Text>
		</View>
	));
}

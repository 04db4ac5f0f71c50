import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Face } from './Face';

/** `action` holds the props of the state's one button. */
export function EmptyState({ title, message, icon, coat, action }) {
	return (
		<View className="items-center gap-2 px-4 py-10">
			<View className="mb-2">
				<Face coat={coat} size={112} />
				{icon && (
					<View className="absolute -bottom-1 -right-2 rounded-full border-4 border-background bg-primary p-2">
						<Icon as={icon} tone="onPrimary" />
					</View>
				)}
			</View>
			<Text role="heading" aria-level={2} variant="title" className="text-center">
				{title}
			</Text>
			<Text tone="muted" className="w-full max-w-xs text-center">
				{message}
			</Text>
			{action && <Button className="mt-3" {...action} />}
		</View>
	);
}

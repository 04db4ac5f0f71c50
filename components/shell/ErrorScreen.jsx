import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { getUserMessage } from '@/lib/errors';
import { EmptyState } from './EmptyState';

export function ErrorScreen({ error, retry }) {
	return (
		<View className="flex-1 justify-center bg-background">
			<EmptyState
				icon={CircleAlert}
				title="Couldn’t open your records"
				message={getUserMessage(error)}
				action={{ label: 'Try again', onPress: retry }}
			/>
		</View>
	);
}

import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { BackBar, Screen } from '@/components/ui/Screen';
import { EmptyState } from './EmptyState';

export function NotFoundScreen() {
	return (
		<Screen>
			<BackBar />
			<EmptyState
				icon={Search}
				title="Nothing here"
				message="What you are looking for may have been deleted."
				action={{ label: 'Go to your herd', onPress: () => router.dismissTo('/') }}
			/>
		</Screen>
	);
}

import { Slot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemedNavigation } from '@/components/shell/ThemedNavigation';
import { ServicesProvider } from '@/context/ServicesProvider';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function RootLayout() {
	return (
		<GestureHandlerRootView>
			<ThemedNavigation>
				<ServicesProvider>
					<Slot />
				</ServicesProvider>
			</ThemedNavigation>
		</GestureHandlerRootView>
	);
}

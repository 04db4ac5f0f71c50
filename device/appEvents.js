import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function subscribeToForeground(listener) {
	const subscription = AppState.addEventListener('change', (state) => {
		if (state === 'active') listener();
	});
	return () => subscription.remove();
}

export function subscribeToReconnect(listener) {
	const subscription = addNetworkStateListener(({ isConnected }) => {
		if (isConnected) listener();
	});
	return () => subscription.remove();
}

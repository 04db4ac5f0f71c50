import { deviceServices } from '@/device/services';
import { startApp } from '@/startApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { browserServices } from './browser/services';
import { API_PORT } from './ports';

const isBrowser = Platform.OS === 'web';

/** The API runs on the host that serves the bundle. */
function getLocalApiUrl() {
	const hostname = isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
	return `http://${hostname}:${API_PORT}`;
}

startApp({
	...(isBrowser ? browserServices : deviceServices),
	apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getLocalApiUrl(),
});

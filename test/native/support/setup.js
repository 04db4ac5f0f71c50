import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { notificationModules } from './notificationModules';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
	getCalendars: () => [{ firstWeekday: 2 }],
	getLocales: jest.fn(() => [{ regionCode: 'GB' }]),
}));
jest.mock('expo-crypto', () => ({
	getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));
// Both need Metro.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/global.css', () => ({}));
jest.mock('expo-constants', () => ({
	...jest.requireActual('expo-constants'),
	__esModule: true,
	default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'cavykeep' } },
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

Object.assign(globalThis.expo.modules, notificationModules);

// A phone has these, and axios reads them at import.
global.FormData = NativeFormData;
global.XMLHttpRequest = jest.fn();

configure({ asyncUtilTimeout: 30_000 });

// The query cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
	clearTimeout,
	setInterval,
	clearInterval,
});

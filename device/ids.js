import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

export function createId() {
	// react-native-uuid's default source is Math.random.
	return uuid.v4({ random: Array.from(getRandomValues(new Uint8Array(16))) });
}

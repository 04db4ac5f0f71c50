import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

export async function requestCameraAccess() {
	return (await Camera.requestCameraPermissionsAsync()).granted;
}

/**
 * Resolves to the chosen images' URIs, or to `null` when access is refused. The system's picker needs
 * no permission, so none is requested, but a device policy can still block it.
 */
export async function pickLibraryImages(maxCount) {
	try {
		const { assets } = await launchImageLibraryAsync({
			mediaTypes: ['images'],
			allowsMultipleSelection: maxCount > 1,
			selectionLimit: maxCount,
		});
		return (assets ?? []).map((asset) => asset.uri);
	} catch (error) {
		if (error.code?.includes('PERMISSION')) return null;
		throw error;
	}
}

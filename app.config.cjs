const path = require('node:path');
const { withEntitlementsPlist } = require('expo/config-plugins');
const { COATS, PALETTES } = require('./constants/palette.js');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.cavykeep';
const CAMERA_PERMISSION =
	'Cavy Keep uses the camera to add photos to your guinea pigs’ profiles, health logs and vet visits.';
const PHOTOS_PERMISSION =
	'Cavy Keep adds the photos you choose to your guinea pigs’ profiles, health logs and vet visits.';

/** Reminders are local, so the app needs no push capability. */
function removePushEntitlement(config) {
	return withEntitlementsPlist(config, (entitlements) => {
		delete entitlements.modResults['aps-environment'];
		return entitlements;
	});
}

module.exports = ({ projectRoot }) => {
	const getAssetPath = (fileName) =>
		path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
	return {
		name: 'Cavy Keep',
		slug: 'cavy-keep',
		scheme: 'cavykeep',
		version,
		platforms: ['ios', 'android'],
		orientation: 'portrait',
		userInterfaceStyle: 'automatic',
		icon: getAssetPath('icon.png'),
		ios: {
			bundleIdentifier: APPLICATION_ID,
			supportsTablet: true,
			config: { usesNonExemptEncryption: false },
		},
		android: {
			package: APPLICATION_ID,
			// Android's backup would restore the database without its photos or tokens.
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: getAssetPath('adaptive-icon.png'),
				backgroundColor: COATS[0].backdrop,
			},
			// Without it, Android 12 and later may delay a dose reminder.
			permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
			blockedPermissions: [
				'android.permission.ACCESS_WIFI_STATE',
				'android.permission.READ_EXTERNAL_STORAGE',
				'android.permission.WRITE_EXTERNAL_STORAGE',
				'android.permission.SYSTEM_ALERT_WINDOW',
			],
		},
		plugins: [
			// Listed first, so that it runs after expo-notifications.
			removePushEntitlement,
			'expo-router',
			[
				'expo-camera',
				{
					cameraPermission: CAMERA_PERMISSION,
					microphonePermission: false,
					recordAudioAndroid: false,
					barcodeScannerEnabled: false,
				},
			],
			[
				'expo-image-picker',
				{
					cameraPermission: CAMERA_PERMISSION,
					photosPermission: PHOTOS_PERMISSION,
					microphonePermission: false,
				},
			],
			[
				'expo-notifications',
				{ icon: getAssetPath('notification-icon.png'), color: PALETTES.light.primary },
			],
			['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
			[
				'expo-splash-screen',
				{
					image: getAssetPath('splash.png'),
					imageWidth: 160,
					backgroundColor: PALETTES.light.background,
					dark: { backgroundColor: PALETTES.dark.background },
				},
			],
		],
	};
};

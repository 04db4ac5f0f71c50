import { Linking, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** From Android 12 exact alarms are a system setting, and from Android 14 it starts switched off. */
export function hasExactAlarmSetting() {
	return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

export function openExactAlarmSetting() {
	return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

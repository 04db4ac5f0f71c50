import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic() {
	// A missing vibration motor must not fail the action that the haptic confirms.
	impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

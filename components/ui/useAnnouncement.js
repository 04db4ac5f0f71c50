import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader, unlike a browser's, does not read out a new `role="alert"`. */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}

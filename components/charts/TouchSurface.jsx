import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A mostly vertical drag fails the gesture, which leaves it to the list. */
function createGesture(onTouch) {
	const drag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-6, 6])
		.failOffsetY([-10, 10])
		.onStart(onTouch)
		.onUpdate(onTouch);
	return Gesture.Race(drag, Gesture.Tap().runOnJS(true).maxDistance(10).onStart(onTouch));
}

/** Covers its parent, and calls `onTouch({ x, y })` on a tap and throughout a horizontal drag. */
export function TouchSurface({ onTouch }) {
	const gesture = useMemo(() => createGesture(onTouch), [onTouch]);
	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View collapsable={false} className="absolute inset-0" />
		</GestureDetector>
	);
}

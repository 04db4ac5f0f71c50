import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const MIN_SCALE = 0.3;
const MAX_SCALE = 2;
const INITIAL_CAMERA = { x: 0, y: 0, scale: 1 };

function clampNumber(value, min, max) {
	return Math.min(Math.max(value, min), max);
}

/** The camera's `x` and `y` are the point of the tree at the centre of the view, kept within `bounds`. */
export function useTreeCamera(bounds) {
	const [camera, setCamera] = useState(INITIAL_CAMERA);

	const controls = useMemo(() => {
		function panCamera({ changeX, changeY }) {
			setCamera(({ x, y, scale }) => ({
				x: clampNumber(x - changeX / scale, bounds.left, bounds.left + bounds.width),
				y: clampNumber(y - changeY / scale, bounds.top, bounds.top + bounds.height),
				scale,
			}));
		}

		function zoomCamera(factor) {
			setCamera((current) => ({
				...current,
				scale: clampNumber(current.scale * factor, MIN_SCALE, MAX_SCALE),
			}));
		}

		return {
			zoomCamera,
			resetCamera: () => setCamera(INITIAL_CAMERA),
			gesture: Gesture.Simultaneous(
				Gesture.Pan().runOnJS(true).averageTouches(true).onChange(panCamera),
				Gesture.Pinch()
					.runOnJS(true)
					.onChange(({ scaleChange }) => zoomCamera(scaleChange)),
			),
		};
	}, [bounds]);

	return { camera, ...controls };
}

import { useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const MIN_SCALE = 0.3;
const MAX_SCALE = 2;
const FULL_SCALE_WINDOW_HEIGHT = 700;

/** A short phone starts zoomed out, so that the parents are in view. */
function createInitialCamera() {
	return {
		x: 0,
		y: 0,
		scale: Dimensions.get('window').height < FULL_SCALE_WINDOW_HEIGHT ? 0.75 : 1,
	};
}

function clampNumber(value, min, max) {
	return Math.min(Math.max(value, min), max);
}

/** The camera's `x` and `y` are the point of the tree at the centre of the view, kept within `bounds`. */
export function useTreeCamera(bounds) {
	const [camera, setCamera] = useState(createInitialCamera);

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
			resetCamera: () => setCamera(createInitialCamera()),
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

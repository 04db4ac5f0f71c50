import { line } from 'd3-shape';
import { groupItems } from '../collections.js';

const BUCKET_WIDTH = 2;
// Horizontal distance decides; vertical distance only separates entries of nearly the same time.
const VERTICAL_DISTANCE_FACTOR = 0.05;

/** Straight segments, because a curve would overshoot the readings. */
export const createLinePath = line(
	(point) => point.x,
	(point) => point.y,
).digits(1);

function findMinimum(items, getValue) {
	return items.reduce((minimum, item) => (getValue(item) < getValue(minimum) ? item : minimum));
}

/** Keeps the first, highest, lowest and last of the `points` in each 2 px column. */
export function downsamplePoints(points) {
	const buckets = groupItems(points, (point) => Math.floor(point.x / BUCKET_WIDTH));
	return [...buckets.values()].flatMap((bucket) => {
		const keptPoints = [
			bucket[0],
			findMinimum(bucket, (point) => point.y),
			findMinimum(bucket, (point) => -point.y),
			bucket.at(-1),
		];
		return bucket.filter((point) => keptPoints.includes(point));
	});
}

export function findNearestPoint(points, { x, y }) {
	return findMinimum(
		points,
		(point) => Math.abs(point.x - x) + Math.abs(point.y - y) * VERTICAL_DISTANCE_FACTOR,
	);
}

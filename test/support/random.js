import { randomLcg } from 'd3-random';

export function createRandom(seed) {
	const getFraction = randomLcg(seed);
	const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
	return {
		getInteger,
		getBoolean: (probability) => getFraction() < probability,
		pickItem: (items) => items[getInteger(0, items.length - 1)],
	};
}

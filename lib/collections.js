export function indexById(records) {
	return new Map(records.map((record) => [record.id, record]));
}

/** Equivalent to Map.groupBy, which Node 20 lacks. */
export function groupItems(items, getKey) {
	const groups = new Map();
	for (const item of items) {
		const key = getKey(item);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(item);
	}
	return groups;
}

/** Lists `length` consecutive integers from `start`. */
export function createRange(start, length) {
	return Array.from({ length }, (_, index) => start + index);
}

/** Returns a copy of `items` in ascending order of the string or number `getKey(item)`. */
export function sortByKey(items, getKey) {
	return Array.from(items, (item) => ({ item, key: getKey(item) }))
		.sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
		.map(({ item }) => item);
}

export function toggleItem(items, item) {
	return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

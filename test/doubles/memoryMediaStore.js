/** The media store interface in memory, for a single owner. */
export function createMemoryMediaStore() {
	const photosByKey = new Map();
	return {
		savePhoto: async (_scope, photo) => photosByKey.set(photo.key, photo),
		getPhoto: async (_scope, key) => photosByKey.get(key),
		filterStoredKeys: async (_scope, keys) => keys.filter((key) => photosByKey.has(key)),
		getUsedBytes: async () =>
			[...photosByKey.values()].reduce((total, photo) => total + photo.content.length, 0),
		deletePhotos: async (_scope, keys) => keys.forEach((key) => photosByKey.delete(key)),
		deleteAllPhotos: async () => photosByKey.clear(),
	};
}

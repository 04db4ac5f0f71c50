export function createMemoryTokenStorage(initialSession = null) {
	let storedSession = initialSession;
	return {
		loadSession: async () => storedSession,
		async saveSession(session) {
			storedSession = session;
		},
	};
}

export function createMemoryPhotoStorage() {
	const bytesByKey = new Map();
	return {
		bytesByKey,
		savePhotoBytes: async (key, bytes) => bytesByKey.set(key, bytes),
		getUploadPart: async (key) => new Blob([bytesByKey.get(key)]),
		deletePhoto: async (key) => bytesByKey.delete(key),
	};
}

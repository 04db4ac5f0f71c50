/** Implements `device/photoFiles.js` on the browser's Cache Storage. */
export function createPhotoFiles(ownerId) {
	const cacheName = `photos-${ownerId}`;

	async function writeFile(fileName, content) {
		const cache = await caches.open(cacheName);
		await cache.put(
			`/${fileName}`,
			new Response(content, { headers: { 'Content-Type': 'image/jpeg' } }),
		);
	}

	async function readBlob(fileName) {
		return (await caches.match(`/${fileName}`, { cacheName })).blob();
	}

	return {
		writeFile,
		moveFile: async (fileName, sourceUri) =>
			writeFile(fileName, await (await fetch(sourceUri)).blob()),
		getFileUri: async (fileName) => URL.createObjectURL(await readBlob(fileName)),
		async readBase64(fileName) {
			const bytes = new Uint8Array(await (await readBlob(fileName)).arrayBuffer());
			return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
		},
		getUploadPart: readBlob,
		deleteFile: async (fileName) => (await caches.open(cacheName)).delete(`/${fileName}`),
		deleteAllFiles: () => caches.delete(cacheName),
	};
}

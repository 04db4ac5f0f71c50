import { Directory, File, Paths } from 'expo-file-system';

/** One owner's JPEG files in the documents directory, which the system never clears. */
export function createPhotoFiles(ownerId) {
	const directory = new Directory(Paths.document, 'photos', ownerId);

	function prepareFile(fileName) {
		directory.create({ intermediates: true, idempotent: true });
		return new File(directory, fileName);
	}

	return {
		moveFile: (fileName, sourceUri) =>
			new File(sourceUri).move(prepareFile(fileName), { overwrite: true }),
		writeFile: async (fileName, bytes) => prepareFile(fileName).write(bytes),
		getFileUri: async (fileName) => new File(directory, fileName).uri,
		readBase64: (fileName) => new File(directory, fileName).base64(),
		// React Native's XMLHttpRequest, which axios uses, streams a form part from its `uri`.
		getUploadPart: async (fileName) => ({
			uri: new File(directory, fileName).uri,
			name: fileName,
			type: 'image/jpeg',
		}),
		async deleteFile(fileName) {
			const file = new File(directory, fileName);
			if (file.exists) file.delete();
		},
		async deleteAllFiles() {
			if (directory.exists) directory.delete();
			// The cache holds the camera's and the picker's originals, and exported files.
			Paths.cache.list().forEach((entry) => entry.delete());
		},
	};
}

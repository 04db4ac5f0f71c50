import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_LONG_SIDE_PIXELS } from '@/constants/limits';
import { createId } from './ids';

const THUMBNAIL_LONG_SIDE_PIXELS = 320;
const JPEG_QUALITY = 0.8;

function getFileName(key, variant) {
	return `${variant}-${key}.jpg`;
}

/** Returns the URI of a JPEG in the cache. Re-encoding drops the metadata, location included. */
async function shrinkImage(sourceUri, maxLongSide) {
	const context = ImageManipulator.manipulate(sourceUri);
	const original = await context.renderAsync();
	const longSide = original.width >= original.height ? 'width' : 'height';
	const image = await context
		.resize({ [longSide]: Math.min(original[longSide], maxLongSide) })
		.renderAsync();
	const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
	[context, original, image].forEach((nativeObject) => nativeObject.release());
	return uri;
}

/** Keeps each photo in two variants: `full`, which syncs, and `thumbnail`, which lists display. */
export function createPhotoStorage(files) {
	const getPhotoUri = (key, variant) => files.getFileUri(getFileName(key, variant));

	async function createThumbnail(key) {
		const thumbnailUri = await shrinkImage(
			await getPhotoUri(key, 'full'),
			THUMBNAIL_LONG_SIDE_PIXELS,
		);
		await files.moveFile(getFileName(key, 'thumbnail'), thumbnailUri);
	}

	return {
		getPhotoUri,
		/** Stores a camera or library image and returns its new key. */
		async importPhoto(sourceUri) {
			const key = createId();
			await files.moveFile(
				getFileName(key, 'full'),
				await shrinkImage(sourceUri, PHOTO_LONG_SIDE_PIXELS),
			);
			await createThumbnail(key);
			return key;
		},
		async savePhotoBytes(key, bytes) {
			await files.writeFile(getFileName(key, 'full'), bytes);
			await createThumbnail(key);
		},
		getUploadPart: (key) => files.getUploadPart(getFileName(key, 'full')),
		readThumbnailBase64: (key) => files.readBase64(getFileName(key, 'thumbnail')),
		async deletePhoto(key) {
			await files.deleteFile(getFileName(key, 'full'));
			await files.deleteFile(getFileName(key, 'thumbnail'));
		},
		deleteAllPhotos: files.deleteAllFiles,
	};
}

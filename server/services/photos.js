import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../httpError.js';
import { PHOTO_QUOTA_BYTES } from '../limits.js';

// An `account` is `{ scope, repository, mediaStore }`; see `runWithAccount`.

const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

async function filterMissingKeys({ scope, mediaStore }, keys) {
	const storedKeys = new Set(await mediaStore.filterStoredKeys(scope, keys));
	return keys.filter((key) => !storedKeys.has(key));
}

/** Lists the keys that a record references and that have not been uploaded, or have been lost. */
export async function listMissingKeys(account) {
	return filterMissingKeys(account, await account.repository.listReferencedKeys());
}

/** Idempotent: a second upload of `key` keeps the first content. */
export async function savePhoto(account, key, content) {
	const { scope, mediaStore } = account;
	const contentType = (await fileTypeFromBuffer(content))?.mime;
	if (!PHOTO_CONTENT_TYPES.includes(contentType)) {
		throw new HttpError(415, 'unsupported_photo', 'A photo must be a JPEG, PNG or WebP image.');
	}
	const missingKeys = await filterMissingKeys(account, [key]);
	if (missingKeys.length === 0) return;
	if ((await mediaStore.getUsedBytes(scope)) + content.length > PHOTO_QUOTA_BYTES) {
		throw new HttpError(413, 'quota_exceeded', 'Your photo storage is full. Remove some photos.');
	}
	await mediaStore.savePhoto(scope, { key, contentType, content });
}

export async function getPhoto({ scope, mediaStore }, key) {
	const photo = await mediaStore.getPhoto(scope, key);
	if (!photo) throw new HttpError(404, 'not_found', 'This photo has not been uploaded.');
	return photo;
}

export async function deleteUnreferencedPhotos({ scope, repository, mediaStore }, keys) {
	if (keys.length === 0) return;
	const referencedKeys = new Set(await repository.listReferencedKeys());
	await mediaStore.deletePhotos(
		scope,
		keys.filter((key) => !referencedKeys.has(key)),
	);
}

import {
	deletePhotoRow,
	insertPhoto,
	listMissingPhotoKeys,
	listReferencedPhotos,
	listUnreferencedPhotoKeys,
	setPhotoState,
} from '../store/photos.js';

const PERMANENT_REFUSAL_STATUSES = [400, 413, 415];
const MAX_FAILED_TRANSFERS = 5;

async function uploadPhoto({ store, backend, photoStorage }, key) {
	let outcome = { state: 'uploaded' };
	try {
		await backend.uploadPhoto(key, await photoStorage.getUploadPart(key));
	} catch (error) {
		if (!PERMANENT_REFUSAL_STATUSES.includes(error.status)) throw error;
		outcome = { state: 'failed', errorMessage: error.message };
	}
	await store.runTransaction((scope) => setPhotoState(scope, { keys: [key], ...outcome }));
}

async function downloadPhoto({ store, backend, photoStorage }, key) {
	try {
		await photoStorage.savePhotoBytes(key, await backend.downloadPhoto(key));
	} catch (error) {
		// The phone that took the photo has not uploaded it yet; the next sync asks again.
		if (error.status === 404) return;
		throw error;
	}
	await store.runTransaction((scope) => insertPhoto(scope, key, 'uploaded'));
}

async function deletePhoto({ store, backend, photoStorage }, key) {
	await backend.deleteUnreferencedPhoto(key);
	await store.runTransaction(async (scope) => {
		// A form that was open during the request can have referenced the key again.
		if (!(await listUnreferencedPhotoKeys(scope)).includes(key)) return;
		await deletePhotoRow(scope, key);
		await photoStorage.deletePhoto(key);
	});
}

/** The server loses a photo in a rollback, or when an edit that removed it loses to a later edit. */
async function requeueLostPhotos({ store, backend }) {
	const uploadedPhotos = await store.runQuery((scope) => listReferencedPhotos(scope, 'uploaded'));
	if (uploadedPhotos.length === 0) return;
	const keys = await backend.listMissingPhotoKeys();
	await store.runTransaction((scope) =>
		setPhotoState(scope, { keys, fromState: 'uploaded', state: 'waiting' }),
	);
}

async function listTransfers(scope) {
	const waitingPhotos = await listReferencedPhotos(scope, 'waiting');
	return [
		...(await listUnreferencedPhotoKeys(scope)).map((key) => ({ key, runTransfer: deletePhoto })),
		...waitingPhotos.map(({ key }) => ({ key, runTransfer: uploadPhoto })),
		...(await listMissingPhotoKeys(scope)).map((key) => ({ key, runTransfer: downloadPhoto })),
	];
}

/**
 * Deletes, uploads and downloads photos to match the records. It stops early when `shouldYield()`, so
 * that edits do not wait behind photos. It continues past an error, up to `MAX_FAILED_TRANSFERS`.
 */
export async function syncPhotos(context) {
	await requeueLostPhotos(context);
	const errors = [];
	for (const { key, runTransfer } of await context.store.runQuery(listTransfers)) {
		if (context.shouldYield()) break;
		try {
			await runTransfer(context, key);
		} catch (error) {
			errors.push(error);
			if (error.status === 429 || errors.length === MAX_FAILED_TRANSFERS) throw error;
		}
	}
	if (errors.length > 0) throw errors[0];
}

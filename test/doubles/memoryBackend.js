import { ApiError, createOfflineError } from '../../api/apiError.js';
import { HttpError } from '../../server/httpError.js';
import { PULL_PAGE_SIZE } from '../../server/limits.js';
import {
	deleteUnreferencedPhotos,
	getPhoto,
	listMissingKeys,
	savePhoto,
} from '../../server/services/photos.js';
import { pushRecords } from '../../server/services/push.js';
import { createMemoryMediaStore } from './memoryMediaStore.js';
import { createMemoryRecordRepository } from './memoryRecordRepository.js';

async function applyFaults({ delayMs, isOffline, status, retryAfterMs }) {
	if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
	if (isOffline) throw createOfflineError();
	if (status) throw new ApiError({ status, retryAfterMs, message: `Injected status ${status}.` });
}

/** Returns `backend` with `interceptCall(sendCall, methodName)` around each of its methods. */
export function interceptBackend(backend, interceptCall) {
	return Object.fromEntries(
		Object.entries(backend).map(([methodName, method]) => [
			methodName,
			(...parameters) => interceptCall(() => method(...parameters), methodName),
		]),
	);
}

/** One account in memory. It runs the server's own merge and photo rules, without HTTP or PostgreSQL. */
export function createMemoryServer({
	getCurrentTime = () => Date.now(),
	pageSize = PULL_PAGE_SIZE,
} = {}) {
	const state = { rows: [], highestCursors: {}, isDeleted: false };
	const account = {
		repository: createMemoryRecordRepository(state),
		mediaStore: createMemoryMediaStore(),
	};
	let signInCount = 0;

	function pullRecords(signInId, since) {
		const changedRows = state.rows.filter((row) => row.stamp > since);
		const pageRows = changedRows.slice(0, pageSize);
		const cursor = pageRows.at(-1)?.stamp ?? since;
		const highestCursor = state.highestCursors[signInId] ?? 0;
		const resync = since > highestCursor;
		if (!resync) state.highestCursors[signInId] = Math.max(highestCursor, cursor);
		return {
			records: pageRows.map((row) => row.record),
			cursor: new Date(cursor).toISOString(),
			hasMore: changedRows.length > pageSize,
			resync,
			serverTime: new Date(getCurrentTime()).toISOString(),
		};
	}

	async function deleteAccount() {
		Object.assign(state, { rows: [], isDeleted: true });
		await account.mediaStore.deleteAllPhotos();
	}

	/** `faults` is read on each call: `{ delayMs, isOffline, status, retryAfterMs }`. */
	function createBackend(faults = {}) {
		signInCount += 1;
		const signInId = signInCount;
		const backend = {
			pushRecords: (records) => pushRecords(account, records, getCurrentTime()),
			pullRecords: (since) => pullRecords(signInId, since ? Date.parse(since) : 0),
			uploadPhoto: async (key, blob) =>
				savePhoto(account, key, new Uint8Array(await blob.arrayBuffer())),
			downloadPhoto: async (key) => (await getPhoto(account, key)).content,
			listMissingPhotoKeys: () => listMissingKeys(account),
			deleteUnreferencedPhoto: (key) => deleteUnreferencedPhotos(account, [key]),
			deleteAccount,
		};
		return interceptBackend(backend, async (sendCall) => {
			await applyFaults(state.isDeleted ? { status: 401 } : faults);
			try {
				return await sendCall();
			} catch (error) {
				throw error instanceof HttpError ? new ApiError(error) : error;
			}
		});
	}

	/** Returns a function that rolls the records back, as restoring a database dump does. */
	function createDump() {
		const dump = JSON.stringify(state);
		return () => Object.assign(state, JSON.parse(dump));
	}

	return { createBackend, createDump };
}

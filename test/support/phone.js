import { createApiClient } from '../../api/client.js';
import { getBackupState } from '../../store/backupState.js';
import { initializeDatabase } from '../../store/database.js';
import { createOwnerStore } from '../../store/ownerStore.js';
import { insertPhoto } from '../../store/photos.js';
import { getRecord } from '../../store/recordReads.js';
import { syncPhotos } from '../../sync/photoSync.js';
import { syncRecords } from '../../sync/recordSync.js';
import { createMemoryPhotoStorage, createMemoryTokenStorage } from '../doubles/memoryStorage.js';
import { openSqliteConnection } from '../doubles/sqliteConnection.js';
import { PNG_BYTES } from './records.js';

export async function createSignedInApi({ apiUrl }, session) {
	const api = createApiClient({ apiUrl, tokenStorage: createMemoryTokenStorage(session) });
	await api.loadSession();
	return api;
}

export async function createHttpBackend(server, session) {
	return (await createSignedInApi(server, session)).createBackend(session.owner.id);
}

/** The real store and sync code on an in-memory SQLite. The result is also a sync `context`. */
export async function createPhone({
	backend,
	getCurrentTime = () => Date.now(),
	beforeStatement,
} = {}) {
	const connection = await openSqliteConnection({ beforeStatement });
	const database = await initializeDatabase(connection);
	const store = createOwnerStore({ database, ownerId: 'owner', getCurrentTime });
	const phone = {
		connection,
		database,
		store,
		backend,
		photoStorage: createMemoryPhotoStorage(),
		reportProgress: () => {},
		shouldYield: () => false,
		saveRecords: (...edits) => store.saveRecords(edits),
		getRecord: (id) => store.runQuery((scope) => getRecord(scope, id)),
		getBackupState: () => store.runQuery(getBackupState),
		async addPhoto(key, bytes = PNG_BYTES) {
			await phone.photoStorage.savePhotoBytes(key, bytes);
			await store.runTransaction((scope) => insertPhoto(scope, key, 'draft'));
		},
		async runSync() {
			await syncRecords(phone);
			await syncPhotos(phone);
		},
	};
	return phone;
}

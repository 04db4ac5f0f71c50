import { createOfflineError } from '../../api/apiError.js';
import { restoreRecords, syncRecords } from '../../sync/recordSync.js';
import { createMemoryServer } from '../doubles/memoryBackend.js';
import { createPhone } from '../support/phone.js';
import { createRecord, PNG_BYTES } from '../support/records.js';

const animal = createRecord('animal', { photoKey: 'photo' });
let currentTime;
let phone;
let otherPhone;

beforeEach(async () => {
	currentTime = Date.now();
	const getCurrentTime = () => currentTime;
	const server = createMemoryServer({ getCurrentTime });
	phone = await createPhone({ backend: server.createBackend(), getCurrentTime });
	otherPhone = await createPhone({ backend: server.createBackend(), getCurrentTime });
	await phone.addPhoto('photo');
	await phone.saveRecords(animal);
});

async function syncBothPhones() {
	await phone.runSync();
	await otherPhone.runSync();
}

function listPhotoKeys({ photoStorage }) {
	return [...photoStorage.bytesByKey.keys()];
}

test('another phone downloads the photo', async () => {
	await syncBothPhones();
	expect(listPhotoKeys(otherPhone)).toEqual(['photo']);
});

test('a photo uploaded after its record is downloaded by the next sync', async () => {
	await syncRecords(phone);
	await otherPhone.runSync();
	await syncBothPhones();
	expect(listPhotoKeys(otherPhone)).toEqual(['photo']);
});

test('a removed photo is deleted on both phones', async () => {
	await syncBothPhones();
	await phone.saveRecords({ ...animal, photoKey: null });
	await syncBothPhones();
	expect([...listPhotoKeys(phone), ...listPhotoKeys(otherPhone)]).toEqual([]);
});

test('a removed photo is uploaded again when a later edit keeps it', async () => {
	await syncBothPhones();
	await phone.saveRecords({ ...animal, photoKey: null });
	currentTime += 1000;
	await otherPhone.saveRecords({ ...animal, name: 'Edited' });
	await syncBothPhones();
	await phone.runSync();
	expect(listPhotoKeys(phone)).toEqual(['photo']);
});

test('a photo in an unsaved form survives a sync', async () => {
	await phone.addPhoto('draft');
	await phone.runSync();
	expect(listPhotoKeys(phone)).toContain('draft');
});

test('a waiting photo survives a restore', async () => {
	await restoreRecords(phone);
	expect(await phone.getBackupState()).toMatchObject({ waitingPhotoCount: 1 });
});

test('a refused photo fails without blocking the others', async () => {
	await phone.addPhoto('corrupt', Buffer.from('not an image'));
	await phone.saveRecords(createRecord('animal', { photoKey: 'corrupt' }));
	await phone.runSync();
	expect(await phone.getBackupState()).toMatchObject({
		waitingPhotoCount: 0,
		failedPhotos: [{ key: 'corrupt' }],
	});
});

test('a photo that gets no response does not block the next one', async () => {
	const { uploadPhoto } = phone.backend;
	phone.backend.uploadPhoto = (key, part) =>
		key === 'photo' ? Promise.reject(createOfflineError()) : uploadPhoto(key, part);
	await phone.addPhoto('second');
	await phone.saveRecords(createRecord('animal', { photoKey: 'second' }));
	await expect(phone.runSync()).rejects.toMatchObject({ code: 'offline' });
	expect(await phone.getBackupState()).toMatchObject({ waitingPhotoCount: 1 });
});

test('a server that has lost everything gets the photo back', async () => {
	await phone.runSync();
	phone.backend = createMemoryServer().createBackend();
	await phone.runSync();
	expect(await phone.backend.downloadPhoto('photo')).toHaveLength(PNG_BYTES.length);
});

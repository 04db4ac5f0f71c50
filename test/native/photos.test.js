import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotoFiles } from '@/device/photoFiles';
import { pickLibraryImages } from '@/device/photoSources';
import { createPhotoStorage } from '@/device/photoStorage';
import { createHttpBackend } from '../support/phone';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

let imageCount = 0;

/** An image file here is the JSON of its size. */
function writeImage(size) {
	imageCount += 1;
	const file = new File(Paths.cache, `image-${imageCount}.jpg`);
	file.write(JSON.stringify(size));
	return file.uri;
}

function readImageSize(uri) {
	return JSON.parse(new File(uri).textSync());
}

function createManipulatorContext(size) {
	return {
		release: () => {},
		resize({ width, height }) {
			const scale = width ? width / size.width : height / size.height;
			return createManipulatorContext({ width: size.width * scale, height: size.height * scale });
		},
		renderAsync: async () => ({
			...size,
			release: () => {},
			saveAsync: async () => ({ uri: writeImage(size) }),
		}),
	};
}

const photoStorage = createPhotoStorage(createPhotoFiles('owner'));
const importPhoto = (size = { width: 3000, height: 4000 }) =>
	photoStorage.importPhoto(writeImage(size));

beforeAll(() => {
	ImageManipulator.manipulate = (uri) => createManipulatorContext(readImageSize(uri));
});

test.each([
	['full', { width: 3000, height: 4000 }, { width: 1200, height: 1600 }],
	['full', { width: 800, height: 600 }, { width: 800, height: 600 }],
	['thumbnail', { width: 4000, height: 3000 }, { width: 320, height: 240 }],
])('the %s variant of %j is %j', async (variant, size, expectedSize) => {
	expect(readImageSize(await photoStorage.getPhotoUri(await importPhoto(size), variant))).toEqual(
		expectedSize,
	);
});

test('a photo is kept in the documents directory', async () => {
	expect(await photoStorage.getPhotoUri(await importPhoto(), 'full')).toMatch(Paths.document.uri);
});

test.each(['deletePhoto', 'deleteAllPhotos'])('%s removes both variants', async (methodName) => {
	const key = await importPhoto();
	await photoStorage[methodName](key);
	const uris = await Promise.all(
		['full', 'thumbnail'].map((variant) => photoStorage.getPhotoUri(key, variant)),
	);
	expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false]);
});

test('an upload reaches XMLHttpRequest as multipart with the file’s URI', async () => {
	const request = { open: jest.fn(), setRequestHeader: jest.fn() };
	const sentBody = new Promise((resolve) => {
		request.send = resolve;
	});
	XMLHttpRequest.mockReturnValue(request);

	const backend = await createHttpBackend(
		{ apiUrl: 'https://api.example.com' },
		{ owner: { id: 'owner' } },
	);
	backend.uploadPhoto('key', await photoStorage.getUploadPart('key'));

	expect((await sentBody).getParts()).toMatchObject([
		{ fieldName: 'key', string: 'key' },
		{ fieldName: 'file', uri: await photoStorage.getPhotoUri('key', 'full') },
	]);
	expect(request.setRequestHeader).not.toHaveBeenCalledWith(
		'Content-Type',
		expect.stringMatching(/urlencoded|json/),
	);
});

test('a cancelled library picker gives no images', async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await pickLibraryImages(1)).toEqual([]);
});

test('a refused library picker is reported as refused', async () => {
	launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
	expect(await pickLibraryImages(1)).toBeNull();
});

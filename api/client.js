import { create as createAxios } from 'axios';
import { convertAxiosError, createOfflineError } from './apiError.js';
import { createSessionManager } from './session.js';

const REQUEST_TIMEOUT_MS = 30_000;
const PHOTO_TIMEOUT_MS = 120_000;
const SIGN_OUT_TIMEOUT_MS = 3000;

function createOwnerEndpoints(sendRequest) {
	return {
		pushRecords: (records) => sendRequest({ method: 'post', url: '/sync/push', data: { records } }),
		pullRecords: (since) => sendRequest({ url: '/sync/pull', params: { since } }),
		uploadPhoto(key, filePart) {
			const data = new FormData();
			data.append('key', key);
			data.append('file', filePart);
			// Android's networking rejects a FormData body with axios's default content type.
			const headers = { 'Content-Type': 'multipart/form-data' };
			return sendRequest({
				method: 'post',
				url: '/media',
				data,
				headers,
				timeout: PHOTO_TIMEOUT_MS,
			});
		},
		async downloadPhoto(key) {
			const config = {
				url: `/media/${key}`,
				responseType: 'arraybuffer',
				timeout: PHOTO_TIMEOUT_MS,
			};
			return new Uint8Array(await sendRequest(config));
		},
		listMissingPhotoKeys: async () => (await sendRequest({ url: '/media' })).missingKeys,
		deleteUnreferencedPhoto: (key) =>
			sendRequest({ method: 'delete', url: `/media/${key}`, params: { unlessReferenced: true } }),
		changePassword: (data) => sendRequest({ method: 'put', url: '/account/password', data }),
		deleteAccount: () => sendRequest({ method: 'delete', url: '/account' }),
		revokeTokens: () =>
			sendRequest({ method: 'post', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS }),
	};
}

export function createApiClient({ apiUrl, tokenStorage }) {
	const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
	const sessionManager = createSessionManager({ tokenStorage, sendRequest });

	async function sendRequest(config) {
		const response = await http.request(config).catch((error) => {
			throw convertAxiosError(error);
		});
		// A captive portal answers every request with its own page.
		if (response.headers['content-type']?.includes('text/html')) throw createOfflineError();
		return response.data;
	}

	async function signIn(url, credentials) {
		await sessionManager.setSession(await sendRequest({ method: 'post', url, data: credentials }));
	}

	return {
		loadSession: sessionManager.loadSession,
		clearSession: () => sessionManager.setSession(null),
		getOwner: sessionManager.getOwner,
		subscribeToOwner: sessionManager.subscribeToOwner,
		requestCode: (email) => sendRequest({ method: 'post', url: '/auth/code', data: { email } }),
		signInWithCode: (credentials) => signIn('/auth/verify', credentials),
		signInWithPassword: (credentials) => signIn('/auth/password', credentials),
		/** Returns the backend interface that `sync/` uses. */
		createBackend: (ownerId) =>
			createOwnerEndpoints((config) => sessionManager.sendAuthorizedRequest(ownerId, config)),
	};
}

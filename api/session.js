import { createObservable } from '../lib/observable.js';

/**
 * Holds the signed-in session, `{ accessToken, refreshToken, owner }` or `null`, and persists it in
 * `tokenStorage`. `sendRequest(config)` resolves to the response body or rejects with an ApiError.
 */
export function createSessionManager({ tokenStorage, sendRequest }) {
	const owner = createObservable(null);
	let session = null;
	let refreshPromise = null;

	async function loadSession() {
		session = await tokenStorage.loadSession();
		owner.setValue(session?.owner ?? null);
	}

	async function setSession(nextSession) {
		await tokenStorage.saveSession(nextSession);
		session = nextSession;
		owner.setValue(session?.owner ?? null);
	}

	async function refreshTokens() {
		const expiredSession = session;
		try {
			const { accessToken, refreshToken } = await sendRequest({
				method: 'post',
				url: '/auth/refresh',
				data: { refreshToken: expiredSession.refreshToken },
			});
			if (session === expiredSession) await setSession({ ...session, accessToken, refreshToken });
		} catch (error) {
			// Only the API's own refusal ends the session: never a network error, a 5xx or a proxy's 401.
			if (error.code === 'unauthorized' && session === expiredSession) await setSession(null);
			throw error;
		} finally {
			refreshPromise = null;
		}
	}

	/** Sends the request as `ownerId`, so that one owner's data never travels with another's token. */
	function sendWithToken(ownerId, config) {
		if (session?.owner.id !== ownerId) throw new Error(`Owner ${ownerId} is not signed in.`);
		const headers = { ...config.headers, Authorization: `Bearer ${session.accessToken}` };
		return sendRequest({ ...config, headers });
	}

	/** On a 401, refreshes once and retries. Concurrent requests share the refresh. */
	async function sendAuthorizedRequest(ownerId, config) {
		const requestSession = session;
		try {
			return await sendWithToken(ownerId, config);
		} catch (error) {
			if (error.status !== 401) throw error;
		}
		if (session === requestSession) {
			refreshPromise ??= refreshTokens();
			await refreshPromise;
		}
		return sendWithToken(ownerId, config);
	}

	return {
		loadSession,
		setSession,
		getOwner: owner.getValue,
		subscribeToOwner: owner.subscribe,
		sendAuthorizedRequest,
	};
}

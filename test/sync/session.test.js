import { ApiError, createOfflineError } from '../../api/apiError.js';
import { createSessionManager } from '../../api/session.js';
import { createMemoryTokenStorage } from '../doubles/memoryStorage.js';

const SESSION = { accessToken: 'expired', refreshToken: 'refresh', owner: { id: 'owner' } };
const UNAUTHORIZED = new ApiError({ status: 401, code: 'unauthorized' });

/** The fake server accepts only the access token `fresh`, which a successful refresh returns. */
async function createManager({ refreshError } = {}) {
	const requestedUrls = [];
	async function sendRequest({ url, headers }) {
		requestedUrls.push(url);
		if (url === '/auth/refresh' && refreshError) throw refreshError;
		if (url === '/auth/refresh') return { accessToken: 'fresh', refreshToken: 'next' };
		if (headers.Authorization !== 'Bearer fresh') throw UNAUTHORIZED;
		return 'response';
	}
	const manager = createSessionManager({
		tokenStorage: createMemoryTokenStorage(SESSION),
		sendRequest,
	});
	await manager.loadSession();
	const sendPull = (ownerId = 'owner') =>
		manager.sendAuthorizedRequest(ownerId, { url: '/sync/pull' });
	return { manager, requestedUrls, sendPull };
}

test('concurrent 401s share one refresh', async () => {
	const { requestedUrls, sendPull } = await createManager();
	expect(await Promise.all([sendPull(), sendPull()])).toEqual(['response', 'response']);
	expect(requestedUrls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
	const { manager, sendPull } = await createManager({ refreshError: UNAUTHORIZED });
	await expect(sendPull()).rejects.toBe(UNAUTHORIZED);
	expect(manager.getOwner()).toBeNull();
});

test.each([
	['a network error', createOfflineError()],
	['a 500', new ApiError({ status: 500, code: 'server_error' })],
	['a proxy’s 401', new ApiError({ status: 401 })],
])('%s during the refresh keeps the session', async (_description, refreshError) => {
	const { manager, sendPull } = await createManager({ refreshError });
	await expect(sendPull()).rejects.toBe(refreshError);
	expect(manager.getOwner()).toEqual(SESSION.owner);
});

test('a request for another owner is never sent', async () => {
	const { requestedUrls, sendPull } = await createManager();
	await expect(sendPull('previous-owner')).rejects.toThrow('is not signed in');
	expect(requestedUrls).toEqual([]);
});

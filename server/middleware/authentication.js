import { createUnauthorizedError } from '../httpError.js';
import { findSignIn } from '../services/signIns.js';

/** Resolves the Bearer token to `request.signIn`, and applies the owner's rate limit. */
export function requireSignIn(services) {
	return async (request, _response, next) => {
		const accessToken = /^Bearer (\S+)$/i.exec(request.get('Authorization'))?.[1];
		request.signIn = accessToken && (await findSignIn(services, accessToken));
		if (!request.signIn) throw createUnauthorizedError();
		await services.rateLimiter.countRequest('requestsByOwner', request.signIn.ownerId);
		next();
	};
}

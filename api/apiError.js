import { UserFacingError } from '../lib/errors.js';

/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends UserFacingError {
	name = 'ApiError';

	constructor({ status, code, message, retryAfterMs = 0 }) {
		super(message);
		this.status = status;
		this.code = code;
		this.retryAfterMs = retryAfterMs;
	}
}

export function createOfflineError() {
	return new ApiError({
		code: 'offline',
		message: 'Can’t reach Cavy Keep. Check your connection and try again.',
	});
}

/** A proxy's error response has a status but lacks the API's error body. */
export function convertAxiosError({ response }) {
	if (!response) return createOfflineError();
	return new ApiError({
		status: response.status,
		code: response.data?.error?.code,
		message: response.data?.error?.message ?? 'The server had a problem. Please try again.',
		retryAfterMs: Number(response.headers['retry-after']) * 1000 || 0,
	});
}

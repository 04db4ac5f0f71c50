const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

export const MAX_AUTH_BODY_BYTES = 10 * 1024;
export const MAX_PUSH_BODY_BYTES = 5 * 1024 * 1024;
export const MAX_RECORD_BYTES = 64 * 1024;
export const MAX_RECORD_DEPTH = 16;
export const PULL_PAGE_SIZE = 1000;
export const PHOTO_QUOTA_BYTES = 2 * 1024 ** 3;

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const ACCESS_TOKEN_LIFETIME_MINUTES = 60;
export const REFRESH_TOKEN_LIFETIME_DAYS = 180;

/** `points` requests are allowed in each window of `duration` seconds. */
export const RATE_LIMITS = {
	codesByEmail: { points: 10, duration: HOUR_SECONDS },
	passwordsByEmail: { points: 10, duration: 15 * MINUTE_SECONDS },
	// A mobile carrier puts many phones behind one IP address.
	codesByCaller: { points: 300, duration: HOUR_SECONDS },
	signInsByCaller: { points: 1000, duration: HOUR_SECONDS },
	requestsByOwner: { points: 6000, duration: MINUTE_SECONDS },
};

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { formatCount } from '../../lib/textFormat.js';
import { HttpError } from '../httpError.js';
import { RATE_LIMITS } from '../limits.js';

function createRateLimitError(retryAfterMs) {
	const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
	const message = `Too many tries. Try again in ${formatCount(Math.ceil(seconds / 60), 'minute')}.`;
	return new HttpError(429, 'rate_limited', message, { 'Retry-After': seconds });
}

/** `limitName` is a key of `RATE_LIMITS`. */
export function createRateLimiter(database) {
	const limiters = {};
	for (const [limitName, limit] of Object.entries(RATE_LIMITS)) {
		limiters[limitName] = new RateLimiterPostgres({
			...limit,
			keyPrefix: limitName,
			storeClient: database,
			storeType: 'knex',
			tableName: 'rate_limits',
			tableCreated: true,
		});
	}

	async function countRequest(limitName, key) {
		try {
			await limiters[limitName].consume(key);
		} catch (error) {
			throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
		}
	}

	async function resetCount(limitName, key) {
		await limiters[limitName].delete(key);
	}

	return { countRequest, resetCount };
}

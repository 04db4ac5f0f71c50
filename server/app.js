import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { HttpError } from './httpError.js';
import { requireSignIn } from './middleware/authentication.js';
import { rejectUnknownRoute, sendError } from './middleware/errorHandling.js';
import { createAccountRouter } from './routes/account.js';
import { createAuthRouter } from './routes/auth.js';
import { createMediaRouter } from './routes/media.js';
import { createSyncRouter } from './routes/sync.js';
import { createRateLimiter } from './services/rateLimiter.js';

// The default serializers log headers, which hold tokens.
const LOG_SERIALIZERS = {
	req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
	res: ({ statusCode }) => ({ statusCode }),
};

function getLogLevel(_request, response) {
	return response.statusCode >= 500 ? 'error' : 'info';
}

function disableCaching(_request, response, next) {
	response.set('Cache-Control', 'no-store');
	next();
}

export function createApp({
	database,
	codeSender,
	mediaStore,
	getCurrentTime,
	logger,
	trustedProxyCount = 0,
}) {
	const rateLimiter = createRateLimiter(database);
	const services = { database, codeSender, mediaStore, getCurrentTime, logger, rateLimiter };

	async function checkHealth(_request, response) {
		try {
			await database.raw('SELECT 1');
		} catch {
			throw new HttpError(503, 'database_unavailable', 'The database is not responding.');
		}
		response.json({ status: 'ok' });
	}

	return express()
		.set('trust proxy', trustedProxyCount)
		.set('etag', false)
		.use(
			pinoHttp({ logger, serializers: LOG_SERIALIZERS, customLogLevel: getLogLevel }),
			helmet(),
			compression(),
			disableCaching,
		)
		.get('/health', checkHealth)
		.use('/auth', createAuthRouter(services))
		.use('/account', requireSignIn(services), createAccountRouter(services))
		.use('/sync', requireSignIn(services), createSyncRouter(services))
		.use('/media', requireSignIn(services), createMediaRouter(services))
		.use(rejectUnknownRoute, sendError);
}

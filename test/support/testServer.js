import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { pino } from 'pino';
import { startLocalServices } from '../../dev/server/localServices.js';
import { dropDatabase } from '../../dev/server/postgres.js';
import { seedAccount } from '../../dev/server/seedAccount.js';
import { createApp } from '../../server/app.js';
import { ensureOwner, getOwner } from '../../server/services/owners.js';
import { createSignIn } from '../../server/services/signIns.js';

const BROWSER_BUILD_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

export function createEmail() {
	return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts the real server under `/api` on a new database, and serves the browser build beside it. */
export async function startTestServer(serviceOverrides = {}) {
	const databaseName = `cavy_keep_test_${randomUUID().slice(0, 8)}`;
	const codesByEmail = new Map();
	const logLines = [];
	const clock = { offsetMs: 0 };
	const local = await startLocalServices({
		databaseName,
		logger: pino({}, { write: (line) => logLines.push(line) }),
		onCode: (email, code) => codesByEmail.set(email, code),
	});
	const services = {
		...local.services,
		getCurrentTime: () => Date.now() + clock.offsetMs,
		...serviceOverrides,
	};

	const httpServer = express()
		.use('/api', createApp(services))
		.use(express.static(BROWSER_BUILD_DIRECTORY))
		.use((_request, response) => response.sendFile('index.html', { root: BROWSER_BUILD_DIRECTORY }))
		.listen(0, '127.0.0.1');
	await once(httpServer, 'listening');
	const origin = `http://127.0.0.1:${httpServer.address().port}`;

	/** Returns the session that a sign-in would, without the email round trip. */
	async function createSession({ email = createEmail(), records = [] } = {}) {
		const ownerId = await ensureOwner(services, email);
		await seedAccount(services, ownerId, records);
		return { ...(await createSignIn(services, ownerId)), owner: await getOwner(services, ownerId) };
	}

	async function stop() {
		httpServer.close();
		httpServer.closeAllConnections();
		await services.database.destroy();
		await local.mailCatcher.stop();
		await dropDatabase(databaseName);
	}

	return {
		origin,
		apiUrl: `${origin}/api`,
		database: services.database,
		databaseUrl: local.databaseUrl,
		smtpUrl: local.mailCatcher.smtpUrl,
		clock,
		codesByEmail,
		logLines,
		createSession,
		stop,
	};
}

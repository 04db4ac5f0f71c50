import { once } from 'node:events';
import { pino } from 'pino';
import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { connectDatabase } from './database.js';
import { postgresMediaStore } from './services/postgresMediaStore.js';
import { createSmtpCodeSender } from './services/smtpCodeSender.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const logger = pino();

async function startServer() {
	const config = parseConfig(process.env);
	const database = await connectDatabase(config.DATABASE_URL, logger);
	const server = createApp({
		database,
		codeSender: createSmtpCodeSender({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
		mediaStore: postgresMediaStore,
		getCurrentTime: Date.now,
		logger,
		trustedProxyCount: config.TRUSTED_PROXY_COUNT,
	}).listen(config.PORT);
	await once(server, 'listening');

	function stopServer(signal) {
		logger.info({ signal }, 'shutting down');
		server.close(() => database.destroy());
		setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
	}
	process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
	logger.info({ port: server.address().port }, 'listening');
}

try {
	await startServer();
} catch (error) {
	console.error(`The server failed to start: ${error.message || error.code}`);
	process.exit(1);
}

import { connectDatabase } from '../../server/database.js';
import { postgresMediaStore } from '../../server/services/postgresMediaStore.js';
import { createSmtpCodeSender } from '../../server/services/smtpCodeSender.js';
import { startMailCatcher } from './mailCatcher.js';
import { ensureDatabase } from './postgres.js';

/** Returns the arguments of `createApp` for a local database and a mail catcher. */
export async function startLocalServices({ databaseName, logger, onCode }) {
	const databaseUrl = await ensureDatabase(databaseName);
	const mailCatcher = await startMailCatcher(onCode);
	const services = {
		database: await connectDatabase(databaseUrl, logger),
		codeSender: createSmtpCodeSender({ smtpUrl: mailCatcher.smtpUrl, from: 'codes@example.com' }),
		mediaStore: postgresMediaStore,
		getCurrentTime: Date.now,
		logger,
	};
	return { services, databaseUrl, mailCatcher };
}

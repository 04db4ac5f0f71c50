import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import { createApp } from '../../server/app.js';
import { ensureOwner } from '../../server/services/owners.js';
import { hashPassword } from '../../server/services/secrets.js';
import { API_PORT, EXPO_PORT } from '../ports.js';
import { createSampleHerd } from '../sampleHerd.js';
import { startLocalServices } from './localServices.js';
import { seedAccount } from './seedAccount.js';

const SAMPLE_LOGIN = { email: 'sample@example.com', password: 'timothy-hay-please' };

/** The password is set last, so an interrupted first start seeds again. */
async function ensureSampleAccount(services) {
	const ownerId = await ensureOwner(services, SAMPLE_LOGIN.email);
	const selectOwner = () => services.database('owners').where({ id: ownerId });
	if ((await selectOwner().first()).password_hash) return;
	await seedAccount(services, ownerId, createSampleHerd(Date.now()));
	await selectOwner().update({ password_hash: await hashPassword(SAMPLE_LOGIN.password) });
}

async function startApi() {
	const { services } = await startLocalServices({
		databaseName: 'cavy_keep_dev',
		logger: pino({ level: 'warn' }),
		onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
	});
	await ensureSampleAccount(services);
	// Only a browser needs CORS.
	const app = express().use(
		cors({ exposedHeaders: ['Retry-After'], maxAge: 3600 }),
		createApp(services),
	);
	await once(app.listen(API_PORT), 'listening');
}

function startExpo() {
	const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
	const expo = spawn(process.execPath, [expoCliPath, 'start', '--port', EXPO_PORT], {
		cwd: fileURLToPath(new URL('..', import.meta.url)),
		env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
		stdio: 'inherit',
	});
	expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
	for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
}

try {
	await startApi();
} catch (error) {
	console.error(error.message);
	process.exit(1);
}
console.log(`
Cavy Keep     http://localhost:${EXPO_PORT}
Server        http://localhost:${API_PORT}
Sample login  ${SAMPLE_LOGIN.email} with the password ${SAMPLE_LOGIN.password}
Any other email makes a new account. Its sign-in code is printed here.
`);
startExpo();

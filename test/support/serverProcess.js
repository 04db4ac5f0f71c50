import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs the production entry point in a child process on a free port. */
export async function startServerProcess({ databaseUrl, smtpUrl }) {
	const child = spawn(process.execPath, ['server/index.js'], {
		env: {
			...process.env,
			DATABASE_URL: databaseUrl,
			SMTP_URL: smtpUrl,
			MAIL_FROM: 'codes@example.com',
			PORT: '0',
		},
		stdio: ['ignore', 'pipe', 'inherit'],
	});
	const exitPromise = once(child, 'exit');
	const port = await new Promise((resolve, reject) => {
		createInterface(child.stdout).on('line', (line) => {
			if (line.includes('"listening"')) resolve(JSON.parse(line).port);
		});
		exitPromise.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}.`)));
	});

	/** Resolves to the exit code. */
	async function stop() {
		child.kill('SIGTERM');
		const [exitCode] = await exitPromise;
		return exitCode;
	}

	return { apiUrl: `http://127.0.0.1:${port}`, processId: child.pid, stop };
}

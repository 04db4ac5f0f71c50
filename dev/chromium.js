import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for CHROMIUM_PATH, or for the Chromium on PATH. */
export function getLaunchOptions() {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH.');
	return {
		executablePath,
		args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
	};
}

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/chromium.js';

export default defineConfig({
	testDir: 'test/browser',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	workers: Math.min(availableParallelism(), 3),
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		launchOptions: getLaunchOptions(),
		viewport: { width: 390, height: 844 },
		locale: 'en-GB',
		timezoneId: 'Europe/London',
		permissions: ['notifications'],
		actionTimeout: 15_000,
		screenshot: 'only-on-failure',
	},
});

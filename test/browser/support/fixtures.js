import { expect, test as baseTest } from '@playwright/test';
import { startTestServer } from '../../support/testServer.js';
import { createAppDriver } from './appDriver.js';

// Chromium itself reports refused and offline requests, which tests cause on purpose.
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource/;

function collectConsoleProblems(page) {
	const problems = [];
	page.on('pageerror', (error) => problems.push(error.stack));
	page.on('console', (message) => {
		const isProblem = ['error', 'warning'].includes(message.type());
		if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text())) problems.push(message.text());
	});
	return problems;
}

export const test = baseTest.extend({
	server: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
		async ({}, provideFixture) => {
			const server = await startTestServer();
			await provideFixture(server);
			await server.stop();
		},
		{ scope: 'worker' },
	],

	/** Fails the test when the app logs an error or a warning. */
	app: async ({ page, server }, provideFixture) => {
		const problems = collectConsoleProblems(page);
		await provideFixture(createAppDriver(page, server));
		expect(problems).toEqual([]);
	},

	/** A second phone: another browser profile against the same server. */
	otherApp: async ({ browser, server }, provideFixture) => {
		const context = await browser.newContext();
		await provideFixture(createAppDriver(await context.newPage(), server));
		await context.close();
	},
});

export { expect };

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { SCREEN_TOURS } from './support/screenTours.js';

// When set, every screen is also saved there in both themes at each of SCREENSHOT_SIZES.
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const SCREENSHOT_SIZES = [
	{ width: 320, height: 640 },
	{ width: 1280, height: 800 },
	{ width: 390, height: 844 },
];

async function switchTheme(page, colorScheme) {
	await page.emulateMedia({ colorScheme });
	// Media query listeners run in the next frame.
	await page.evaluate(
		() => new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body)),
	);
}

async function waitForStableScreen(page) {
	await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
	// A sheet gets its role when it has finished sliding in.
	await page.waitForFunction(
		() =>
			document.getAnimations().length === 0 &&
			[...document.querySelectorAll('[aria-modal]')].at(-1)?.role !== null,
	);
}

async function listSeriousViolations(page, colorScheme) {
	const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
	// The themes differ only in colour.
	if (colorScheme === 'dark') axe.withRules('color-contrast');
	// What lies under a sheet is out of reach, and is checked when it is on top.
	if ((await page.locator('[aria-modal][role]').count()) > 0) axe.include('[aria-modal][role]');
	const { violations } = await axe.analyze();
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

async function saveScreenshots(page, name) {
	for (const size of SCREENSHOT_SIZES) {
		await page.setViewportSize(size);
		await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
		await page.screenshot({
			path: `${SCREENSHOT_DIRECTORY}/${size.width}/${name.toLowerCase()}.png`,
		});
	}
}

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
	test(`the screens of ${tourName} have no serious axe violation in either theme`, async ({
		app,
		page,
	}) => {
		test.slow();
		await runTour(app, async (screenName) => {
			for (const colorScheme of ['dark', 'light']) {
				const name = `${screenName}-${colorScheme}`;
				await switchTheme(page, colorScheme);
				await waitForStableScreen(page);
				expect.soft(await listSeriousViolations(page, colorScheme), name).toEqual([]);
				if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, name);
			}
		});
	});
}

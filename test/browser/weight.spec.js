import { createRecord } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const biscuit = createRecord('animal', { id: 'animal' });
const oldEntry = createRecord('weightEntry', {
	grams: 950,
	measuredAt: '2026-09-01T09:00:00Z',
	note: 'After breakfast',
});
const weekOldEntry = createRecord('weightEntry', {
	grams: 900,
	measuredAt: '2026-12-31T09:00:00Z',
});

function openWeightTab(app, entries) {
	return app.openSignedIn({ records: [biscuit, ...entries], path: '/animals/animal' });
}

async function switchToOunces(app) {
	await app.openMoreItem('Settings');
	await app.tapControl('radio', 'Ounces');
	await app.openTab('Herd');
	await app.tapButton(/^Biscuit/);
}

test('820 g a week after 900 g shows an amber banner, three taps from Herd', async ({
	app,
	page,
}) => {
	await app.openSignedIn({ records: [biscuit, weekOldEntry] });
	await app.tapButton(/^Biscuit/);
	await app.tapButton('Add weight');
	await expect(app.getControl('textbox', 'Weight')).toBeFocused();
	await page.keyboard.type('820');
	await app.expectText('−80 g from 900 g');
	await app.saveSheet();
	await expect(
		app.getControl('alert', /^Weight warning. Consider contacting a vet. Down 8.9% \(80 g\)/),
	).toBeVisible();
});

test('49 g gets an inline error and stays in its field', async ({ app }) => {
	await openWeightTab(app, []);
	await app.tapButton('Add weight');
	await app.fillField('Weight', '49');
	await app.tapButton('Save');
	await app.expectText('Enter a weight from 50 to 2,500 g.');
	await expect(app.getControl('textbox', 'Weight')).toHaveValue('49');
});

test('a future date gets an inline error', async ({ app }) => {
	await openWeightTab(app, []);
	await app.tapButton('Add weight');
	await app.fillField('Weight', '900');
	await app.pickDay('Date', '2027-01-08');
	await app.tapButton('Save');
	await app.expectText('is in the future');
});

test('an unlikely weight asks once and then saves', async ({ app }) => {
	await openWeightTab(app, [weekOldEntry]);
	await app.tapButton('Add weight');
	await app.fillField('Weight', '96');
	await app.tapButton('Save');
	await app.expectText('Was 900 g. Is 96 g right?');
	await app.closeSheetWith('button', 'Yes, save');
	await expect(app.getControl('alert', /^Urgent weight warning/)).toBeVisible();
});

test('a deleted weight comes back with Undo', async ({ app }) => {
	await openWeightTab(app, [weekOldEntry]);
	await app.chooseMenuItem('900 g', 'Delete');
	await app.expectText('No weights yet');
	await app.tapButton('Undo');
	await app.expectText('December 2026');
});

test('the chosen range is remembered after a restart', async ({ app, page }) => {
	await openWeightTab(app, [oldEntry, weekOldEntry]);
	await expect(app.getControl('group', 'Highest 900 g')).toBeVisible();
	await app.tapControl('radio', '6 months');
	await app.chooseMenuItem('900 g', 'Edit');
	await app.saveSheet();
	await page.reload();
	await expect(app.getControl('group', 'Highest 950 g')).toBeVisible();
});

test('an empty range gives the last weight and offers All', async ({ app }) => {
	await openWeightTab(app, [oldEntry]);
	await app.expectText('The last was 950 g, 4 months ago');
	await app.tapButton('Show all');
	await expect(app.getControl('img', /^Weight chart with one weight/)).toBeVisible();
});

test('dragging on the chart reads an entry', async ({ app, page }) => {
	await openWeightTab(app, [oldEntry, weekOldEntry]);
	await app.tapControl('radio', 'All');
	const { x, y } = await app.getControl('img', /^Weight chart with 2/).boundingBox();
	await page.mouse.move(x + 300, y + 80);
	await page.mouse.down();
	await page.mouse.move(x + 60, y + 80, { steps: 8 });
	await app.expectText('“After breakfast”');
});

test('ounces typed with a decimal comma come back as typed', async ({ app }) => {
	await app.openSignedIn({ records: [biscuit] });
	await switchToOunces(app);
	await app.tapButton('Add weight');
	await app.fillField('Weight', '32,25');
	await app.saveSheet();
	await app.expectText('32.25 oz');
});

test('editing only the note in ounces keeps the stored grams', async ({ app }) => {
	// 901 g is displayed as 31.8 oz, which converts back to 902 g.
	await app.openSignedIn({ records: [biscuit, { ...weekOldEntry, grams: 901 }] });
	await switchToOunces(app);
	await app.chooseMenuItem('31.8 oz', 'Edit');
	await app.fillField('Note', 'Wriggly');
	await app.saveSheet();
	await app.tapButton('Back');
	await app.openTab('More');
	await app.tapControl('radio', 'Grams');
	await app.openTab('Herd');
	await app.expectText('901 g');
});

test.describe('a weigh-in', () => {
	const records = [
		biscuit,
		weekOldEntry,
		...['Clover', 'Hazel', 'Pepper', 'Pip', 'Willow'].map((name) =>
			createRecord('animal', { name }),
		),
	];

	test.beforeEach(async ({ app }) => {
		await app.openSignedIn({ records });
		await app.tapButton('Weigh-in');
		await expect(app.getControl('textbox', 'Weight of Biscuit')).toBeFocused();
	});

	test('moves down with Next, skips a blank and shows the warning', async ({ app, page }) => {
		await page.keyboard.type('820\n1,012\n\n1180\n486\n910');
		await app.tapButton('Save');
		await app.expectText('5 weights saved');
		await app.expectText('Down 8.9% (80 g) from 900 g');
	});

	test('is not saved while a weight is invalid', async ({ app }) => {
		await app.fillField('Weight of Pip', '32');
		await app.tapButton('Save');
		await app.expectText('Enter a weight from 50 to 2,500 g.');
		await expect(app.getControl('textbox', 'Weight of Pip')).toBeFocused();
	});

	test('keeps what was typed when the app is killed', async ({ app, page }) => {
		await page.keyboard.type('890\n1');
		await app.expectText('You typed 2 weights');
		await page.reload();
		await app.tapButton('Finish weigh-in');
		await expect(app.getControl('textbox', 'Weight of Biscuit')).toHaveValue('890');
	});
});

import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { createRecord } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const records = [
	createRecord('animal', { id: 'animal' }),
	createRecord('weightEntry'),
	createRecord('vetVisit'),
];

test('a CSV of all types is shared offline with the weight and the visit', async ({
	app,
	page,
	context,
}) => {
	await app.openSignedIn({ records, path: '/more/export' });
	await app.expectText('3 records match');
	await context.setOffline(true);
	await app.pickAnimal('Guinea pig', 'Biscuit');
	const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('Share CSV')]);

	expect(download.suggestedFilename()).toBe('cavy-keep-biscuit-2027-01-07.csv');
	expect(
		Papa.parse(await readFile(await download.path(), 'utf8'), { header: true }).data,
	).toMatchObject([
		{ type: 'weightEntry', animalName: 'Biscuit', grams: '900', date: '2026-06-01T10:00:00+01:00' },
		{ type: 'vetVisit', reason: 'Check-up' },
		{ type: 'animal' },
	]);
});

test('the vet report is three taps from the profile', async ({ app, page }) => {
	await app.openSignedIn({ records, path: '/animals/animal' });
	await app.chooseMenuItem('Biscuit', 'Vet report');
	await app.tapButton('Share PDF');
	await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText('Biscuit');
});

test('the screen says when no record matches', async ({ app }) => {
	await app.openSignedIn({ records, path: '/animals/animal/report' });
	await app.expectText('2 records match');
	await app.selectOption('Dates', 'Last month');
	await app.expectText('No records match');
});

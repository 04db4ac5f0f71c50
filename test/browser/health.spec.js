import { createRecord } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
	await app.openSignedIn({
		records: [createRecord('animal', { id: 'animal' }), createRecord('healthLog')],
		path: '/animals/animal?tab=health',
	});
});

test('a resolved log can be reopened', async ({ app }) => {
	await app.tapButton('Mark resolved');
	await expect(app.getControl('heading', 'Resolved')).toBeVisible();
	await app.chooseMenuItem('Symptom', 'Reopen');
	await expect(app.getControl('heading', 'Open')).toBeVisible();
});

test('a fifth photo gets an inline error and the first four are kept', async ({ app, page }) => {
	await app.tapButton('Add health log');
	await app.choosePhotos(Array(5).fill('assets/notification-icon.png'));
	await app.expectText('You can add up to 4 photos.');
	await expect(page.getByRole('button', { name: /^View photo/ })).toHaveCount(4);
});

test('the camera adds a photo', async ({ app, context }) => {
	await context.grantPermissions(['camera']);
	await app.tapButton('Add health log');
	await app.tapButton('Take photo');
	await app.tapButton('Capture');
	await expect(app.getButton('View photo 1')).toBeVisible();
});

test('a denied camera explains itself and falls back to the library', async ({ app, page }) => {
	await app.tapButton('Add health log');
	await app.tapButton('Take photo');
	await app.expectText('isn’t allowed to use the camera');
	const [fileChooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		app.tapButton('Open library'),
	]);
	await fileChooser.setFiles('assets/icon.png');
	await expect(app.getButton('View photo 1')).toBeVisible();
});

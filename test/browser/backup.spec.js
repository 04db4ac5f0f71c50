import { createRecord } from '../support/records.js';
import { createEmail } from '../support/testServer.js';
import { expect, test } from './support/fixtures.js';

const records = [createRecord('animal', { id: 'animal' })];

async function addHealthLog(app, { hasPhoto = false } = {}) {
	await app.tapButton(/^Biscuit/);
	await app.openTab('Health');
	await app.tapButton('Add health log');
	await app.tapButton('Sneezing');
	if (hasPhoto) {
		await app.choosePhotos();
		await app.getButton('View photo 1').waitFor();
	}
	await app.saveSheet();
}

async function openSettingsFromProfile(app) {
	await app.tapButton('Back');
	await app.openMoreItem('Settings');
}

test('an offline health log waits, then syncs after reconnecting', async ({
	app,
	context,
	server,
}) => {
	const { owner } = await app.openSignedIn({ records });
	await app.expectText('Biscuit');
	await context.setOffline(true);
	await addHealthLog(app);
	await openSettingsFromProfile(app);
	await app.expectText('Offline – 1 change waiting');

	await context.setOffline(false);
	await app.expectText('Backed up just now');
	expect(
		await server.database('records').where({ owner_id: owner.id }).whereLike('body', '%Sneezing%'),
	).toHaveLength(1);
});

test('a photo is marked pending until it is uploaded', async ({ app, context }) => {
	await app.openSignedIn({ records });
	await app.expectText('Biscuit');
	await context.setOffline(true);
	await addHealthLog(app, { hasPhoto: true });
	await app.expectText('Pending upload');
	await context.setOffline(false);
	await app.expectNoText('Pending upload');
});

test('the app opens signed in with the server down', async ({ app, page }) => {
	await app.openSignedIn({ records });
	await app.expectText('Biscuit');
	await page.route('**/api/**', (route) => route.abort());
	await page.reload();
	await app.expectText('Biscuit');
});

test('a new phone shows progress, not the empty herd, while it pulls', async ({ app, page }) => {
	await page.route('**/sync/pull*', () => {});
	await app.openSignedIn({ records });
	await app.expectText('Fetching your records');
	await app.expectNoText('Add your first guinea pig');
});

test('Restore replaces the local copy after a confirmation', async ({ app, server }) => {
	const { owner } = await app.openSignedIn({ records });
	await app.expectText('Biscuit');
	await server
		.database('records')
		.where({ owner_id: owner.id })
		.update({ body: JSON.stringify({ ...records[0], name: 'Clover' }) });
	await app.openMoreItem('Settings');
	await app.tapButton('Restore');
	await app
		.getControl('alertdialog', /^Restore/)
		.getByRole('button', { name: 'Restore' })
		.click();
	await app.openTab('Herd');
	await app.expectText('Clover');
});

test('a rejected record is listed with its reason and can be discarded', async ({ app, page }) => {
	await page.route('**/sync/push', (route) =>
		route.continue({
			postData: route.request().postData().replace('"severity":1', '"severity":9'),
		}),
	);
	await app.openSignedIn({ records });
	await addHealthLog(app);
	await openSettingsFromProfile(app);
	await app.expectText('Choose mild, moderate or severe.');
	await app.chooseMenuItem('Health log · Biscuit', 'Discard');
	await app.expectText('Discard this change?');
	await app.tapButton('Discard');
	await app.expectText('Backed up just now');
});

test('a waiting edit survives a revoked sign-in', async ({ app, context, server }) => {
	const { owner } = await app.openSignedIn({ records });
	await app.expectText('Biscuit');
	await context.setOffline(true);
	await addHealthLog(app);
	await server.database('sign_ins').where({ owner_id: owner.id }).delete();
	await context.setOffline(false);

	await app.signInWithCode(owner.email);
	await expect.poll(() => server.database('records').where({ owner_id: owner.id })).toHaveLength(2);
});

test('an open form keeps a change that synced meanwhile', async ({ app, page, server }) => {
	const { owner } = await app.openSignedIn({ records, path: '/animals/animal' });
	await app.chooseMenuItem('Biscuit', 'Edit');
	await app.fillField('Name', 'Clover');
	await server.createSession({
		email: owner.email,
		records: [{ ...records[0], sex: 'male', updatedAt: new Date().toISOString() }],
	});
	await page.evaluate(() => window.dispatchEvent(new Event('online')));
	await app.expectText(/^Male$/);
	await app.saveSheet();
	await expect(app.getButton('Clover Male')).toBeVisible();
});

test('signing out with a change waiting asks first', async ({ app, context }) => {
	await app.openSignedIn({ path: '/more/settings' });
	await app.expectText('Backed up just now');
	await context.setOffline(true);
	await app.tapControl('radio', 'Ounces');
	await app.expectText('1 change waiting');
	await app.tapButton('Sign out');
	await app.expectText('Sign out before backing up?');
});

test('another owner on the same phone sees an empty herd', async ({ app }) => {
	await app.openSignedIn({ records });
	await app.expectText('Biscuit');
	await app.openMoreItem('Settings');
	await app.tapButton('Sign out');
	await app.signInWithCode(createEmail());
	await app.expectText('Add your first guinea pig');
});

test.describe('Delete account', () => {
	let owner;

	test.beforeEach(async ({ app, page }) => {
		({ owner } = await app.openSignedIn({ records: [...records, createRecord('medication')] }));
		await addHealthLog(app, { hasPhoto: true });
		await page.waitForFunction(() => localStorage.scheduledNotifications);
		await openSettingsFromProfile(app);
		await app.tapButton('Delete account');
	});

	function listStorageKeys(page) {
		return page.evaluate(async () => [...Object.keys(localStorage), ...(await caches.keys())]);
	}

	test('lets the same email sign in to an empty app', async ({ app }) => {
		await app.tapButton('Delete everything');
		await app.signInWithCode(owner.email);
		await app.expectText('Add your first guinea pig');
	});

	test('leaves no token, notification or photo file on the phone', async ({ app, page }) => {
		await app.tapButton('Delete everything');
		await app.expectText('Send code');
		expect(await listStorageKeys(page)).toEqual([]);
	});

	test('clears the phone even when the server’s response is lost', async ({ app, page }) => {
		await page.route('**/api/account', async (route) => {
			await route.fetch();
			await route.abort();
		});
		await app.tapButton('Delete everything');
		await expect.poll(() => listStorageKeys(page)).toEqual([]);
	});
});

import { createEmail } from '../support/testServer.js';
import { expect, test } from './support/fixtures.js';

async function requestCode(app) {
	const email = createEmail();
	await app.openSignedOut();
	await app.fillField('Email', email);
	await app.tapButton('Send code');
	await app.getControl('textbox', 'Code').waitFor();
	return email;
}

test('a fresh account shows the empty herd and its Add button', async ({ app }) => {
	await app.openSignedOut();
	await app.signInWithCode(createEmail());
	await expect(app.getButton('Add your first guinea pig')).toBeVisible();
});

test('a wrong code gets an inline error and stays in its field', async ({ app, server }) => {
	const email = await requestCode(app);
	const wrongCode = server.codesByEmail.get(email) === '000000' ? '000001' : '000000';
	await app.fillField('Code', wrongCode);
	await app.tapButton('Sign in');
	await app.expectText('That code is wrong');
	await expect(app.getControl('textbox', 'Code')).toHaveValue(wrongCode);
});

test('an expired code gets an inline error', async ({ app, server }) => {
	const email = await requestCode(app);
	await server
		.database('sign_in_codes')
		.where({ email })
		.update({ expires_at: new Date(0) });
	await app.fillField('Code', server.codesByEmail.get(email));
	await app.tapButton('Sign in');
	await app.expectText('That code has expired');
});

test('a password set in Settings signs in on another phone', async ({ app, otherApp, server }) => {
	const { owner } = await app.openSignedIn({ path: '/more/settings' });
	await app.tapButton('Set or change password');
	await app.tapButton('Send code');
	await app.expectText('We have emailed it');
	await app.fillField('Code', server.codesByEmail.get(owner.email));
	await app.fillField('New password', 'timothy hay forever');
	await app.saveSheet();

	await otherApp.openSignedOut();
	await otherApp.tapButton('Use a password instead');
	await otherApp.fillField('Email', ` ${owner.email.toUpperCase()} `);
	await otherApp.fillField('Password', 'timothy hay forever');
	await otherApp.tapButton('Sign in');
	await otherApp.expectText('Add your first guinea pig');
});

test('a second browser tab says that the app is already open', async ({ app, context, server }) => {
	await app.openSignedOut();
	await app.expectText('Send code');
	const secondTab = await context.newPage();
	await secondTab.goto(server.origin);
	await expect(secondTab.getByText('open in another tab')).toBeVisible();
});

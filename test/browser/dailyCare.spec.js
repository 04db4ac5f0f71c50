import { createRecord } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const biscuit = createRecord('animal', { id: 'animal' });

function listScheduledTitles(page) {
	return page.evaluate(() =>
		JSON.parse(localStorage.scheduledNotifications ?? '[]').map(({ title }) => title),
	);
}

test('a ticked dose shows 1 of 2 done, and the second turns overdue', async ({ app, page }) => {
	await app.openSignedIn({ records: [biscuit], path: '/animals/animal?tab=meds' });
	await app.tapButton('Add medication');
	await app.fillField('Medicine', 'Meloxicam');
	await app.fillField('Dose amount', '0,25');
	await app.fillField('Doses per day', '2');
	await app.saveSheet();
	await app.tapControl('checkbox', /08:00/);
	await app.tapButton('Back');
	await app.openTab('Today');
	await app.expectText('0.25 ml · 1 of 2 done');
	await app.expectNoText('Overdue');

	await page.clock.setSystemTime('2027-01-07T20:01:00Z');
	await expect(app.getControl('checkbox', /20:00, Overdue/)).toBeVisible();
});

test('seven doses a day get an inline error and the form keeps its values', async ({ app }) => {
	await app.openSignedIn({
		records: [biscuit, createRecord('medication')],
		path: '/animals/animal?tab=meds',
	});
	await app.chooseMenuItem('Meloxicam', 'Edit');
	await app.fillField('Doses per day', '7');
	await app.tapButton('Save');
	await app.expectText('Enter 1 to 6 doses a day.');
	await expect(app.getControl('textbox', 'Doses per day')).toHaveValue('7');
});

test('a daily task done today is not done tomorrow, and stays done in yesterday’s history', async ({
	app,
	page,
}) => {
	await app.openSignedIn({ path: '/today' });
	await app.tapButton('Add care tasks');
	await app.tapButton('Write my own instead');
	await app.fillField('Title', 'Hay');
	await app.saveSheet();
	await app.tapControl('checkbox', /^Hay/);
	await expect(app.getControl('checkbox', /^Hay Done/)).toBeChecked();

	await page.clock.setSystemTime('2027-01-08T00:00:00Z');
	await expect(app.getControl('checkbox', /^Hay/)).not.toBeChecked();
	await app.tapControl('radio', / 7 January/);
	await expect(app.getControl('checkbox', /^Hay/)).toBeChecked();
});

test('the usual tasks are added in one step', async ({ app }) => {
	await app.openSignedIn({ path: '/today' });
	await app.tapButton('Add care tasks');
	await app.tapControl('checkbox', 'Spot clean');
	await app.saveSheet();
	await app.expectText('0 of 3 done');
});

test('Undo unticks a task', async ({ app }) => {
	await app.openSignedIn({ records: [createRecord('careTask')], path: '/today' });
	await app.tapControl('checkbox', /^Hay/);
	await app.expectText('1 of 1 done');
	await app.tapButton('Undo');
	await app.expectText('0 of 1 done');
});

test('a task that is switched on again returns to Today', async ({ app }) => {
	await app.openSignedIn({
		records: [createRecord('careTask', { active: false })],
		path: '/today',
	});
	await app.tapButton('See all care tasks');
	await app.tapControl('switch', /^Hay/);
	await app.tapButton('Back');
	await expect(app.getControl('checkbox', /^Hay/)).toBeVisible();
});

test('Today points out a dose missed yesterday until it is ticked there', async ({ app }) => {
	const medication = createRecord('medication', { dosesPerDay: 1, times: ['23:30'] });
	await app.openSignedIn({
		records: [biscuit, medication],
		path: '/today',
		time: '2027-01-07T00:10:00Z',
	});
	await app.expectText('1 dose missed yesterday');
	await app.tapButton('Show yesterday');
	await app.tapControl('checkbox', /23:30, Missed/);
	await app.tapControl('radio', / 7 January/);
	await expect(app.getControl('checkbox', /23:30, due/)).toBeVisible();
	await app.expectNoText('missed yesterday');
});

test('a custom reminder is scheduled until it is marked done', async ({ app, page }) => {
	await app.openSignedIn({ path: '/reminders' });
	await app.tapButton('Add reminder');
	await app.fillField('Title', 'Trim nails');
	await app.saveSheet();
	await expect.poll(() => listScheduledTitles(page)).toEqual(['Trim nails']);
	await app.chooseMenuItem('Trim nails', 'Mark done');
	await expect.poll(() => listScheduledTitles(page)).toEqual([]);
});

test('a deleted task reminder can be brought back', async ({ app }) => {
	await app.openSignedIn({
		records: [createRecord('careTask', { reminderTime: '18:00' })],
		path: '/reminders',
	});
	await app.chooseMenuItem('Hay', 'Delete');
	await app.expectText('Nothing coming up');
	await app.tapButton('Bring back 1 deleted reminder');
	await app.expectText('18:00 · Daily');
});

test('setting a task’s reminder again undoes its deletion', async ({ app, page }) => {
	await app.openSignedIn({
		records: [createRecord('careTask', { reminderTime: '09:00' })],
		path: '/reminders',
	});
	await app.chooseMenuItem('Hay', 'Delete');
	await app.openMoreItem('Care tasks');
	for (const buttonName of ['Clear reminder', 'Reminder: None']) {
		await app.chooseMenuItem('Hay', 'Edit');
		await app.tapButton(buttonName);
		await app.saveSheet();
	}
	await expect.poll(() => listScheduledTitles(page)).toContain('Hay');
});

test('an animal that returns to the herd can carry on its medication', async ({ app }) => {
	const records = [
		{ ...biscuit, status: 'rehomed', statusDate: '2027-01-05' },
		createRecord('medication'),
	];
	await app.openSignedIn({ records, path: '/animals/animal?tab=meds' });
	await app.chooseMenuItem('Biscuit', 'Return to herd');
	await app.tapButton('Carry on');
	await expect(app.getControl('checkbox', /20:00, due/)).toBeVisible();
});

test.describe('with notifications denied', () => {
	test.use({ permissions: [] });

	test('a follow-up is listed in the app under the settings banner', async ({ app }) => {
		await app.openSignedIn({ records: [biscuit], path: '/animals/animal?tab=vet' });
		await app.tapButton('Add vet visit');
		await app.fillField('Reason', 'Teeth');
		await app.pickDay('Follow-up date', '2027-01-14');
		await app.saveSheet();
		await app.tapButton('Back');
		await app.openTab('Reminders');
		await app.expectText('Vet follow-up for Biscuit');
		await expect(app.getButton('Open settings')).toBeVisible();
		await app.openMoreItem('Settings');
		await expect(app.getButton('Open settings')).toBeVisible();
	});
});

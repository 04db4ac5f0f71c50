import { createRange } from '../../lib/collections.js';
import { createRecord } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const biscuit = createRecord('animal', { id: 'animal' });

test('an animal, its photo and its weight appear after signing in on a new phone', async ({
	app,
	otherApp,
}) => {
	const { owner } = await app.openSignedIn();
	await app.tapButton('Add your first guinea pig');
	await app.fillField('Name', 'Biscuit');
	await app.selectOption('Sex', 'Female');
	await app.choosePhotos();
	await app.getButton('View photo 1').waitFor();
	await app.saveSheet();
	await app.tapButton('Add weight');
	await app.fillField('Weight', '900');
	await app.saveSheet();
	await app.tapButton('Back');
	await expect(app.getButton(/Biscuit/)).toBeVisible();
	await app.openMoreItem('Settings');
	await app.expectText(/^Backed up/);

	await otherApp.openSignedOut();
	await otherApp.signInWithCode(owner.email);
	await expect(otherApp.getButton(/Biscuit 900 g/).locator('img')).toHaveJSProperty(
		'naturalWidth',
		320,
	);
});

test('a pair can be added one after the other', async ({ app }) => {
	await app.openSignedIn();
	for (const name of ['Biscuit', 'Clover']) {
		await app.tapButton('Add guinea pig');
		await app.fillField('Name', name);
		await app.saveSheet();
		await app.tapButton('Back');
	}
	await app.expectText('All 2');
});

test('an empty name gets an inline error and the other fields are kept', async ({ app }) => {
	await app.openSignedIn();
	await app.tapButton('Add guinea pig');
	await app.fillField('Breed', 'abys');
	await app.tapButton('Abyssinian');
	await app.tapButton('Save');
	await app.expectText('Enter a name.');
	await expect(app.getControl('textbox', 'Breed')).toHaveValue('Abyssinian');
});

test('closing a changed form asks first', async ({ app }) => {
	await app.openSignedIn();
	await app.tapButton('Add guinea pig');
	await app.fillField('Name', 'Biscuit');
	await app.tapButton('Close');
	await app.tapButton('Keep editing');
	await expect(app.getControl('textbox', 'Name')).toHaveValue('Biscuit');
});

test('an estimated birth date shows as an approximate age', async ({ app }) => {
	await app.openSignedIn({ records: [biscuit], path: '/animals/animal' });
	await app.chooseMenuItem('Biscuit', 'Edit');
	await app.pickDay('Birth date', '2021-10-01');
	await app.tapControl('switch', /^Estimated/);
	await app.saveSheet();
	await app.expectText('~5 y 3 mo');
});

test('an archived animal is listed only under Archived', async ({ app }) => {
	await app.openSignedIn({ records: [biscuit], path: '/animals/animal' });
	await app.chooseMenuItem('Biscuit', 'Archive');
	await app.saveSheet();
	await app.tapButton('Back');
	await app.expectNoText('Biscuit');
	await app.tapControl('switch', 'Archived');
	await expect(app.getButton(/^Biscuit Rehomed 7 Jan/)).toBeVisible();
});

test('deleting an animal states the count of linked records', async ({ app }) => {
	await app.openSignedIn({
		records: [biscuit, createRecord('weightEntry'), createRecord('vetVisit')],
		path: '/animals/animal',
	});
	await app.chooseMenuItem('Biscuit', 'Delete');
	await app.expectText('2 linked records: 1 weight and 1 vet visit');
	await app.tapButton('Delete');
	await app.expectText('Add your first guinea pig');
});

test('a herd of eleven can be searched by name', async ({ app }) => {
	const pups = createRange(1, 10).map((number) =>
		createRecord('animal', { name: `Pup ${number}` }),
	);
	await app.openSignedIn({ records: [...pups, createRecord('animal', { name: 'Zoë' })] });
	await app.fillField('Search by name', ' ZOE');
	await app.expectText('Zoë');
	await app.expectNoText('Pup 1');
});

test('a group can be made from inside the animal form', async ({ app }) => {
	await app.openSignedIn({ records: [biscuit], path: '/animals/animal' });
	await app.chooseMenuItem('Biscuit', 'Edit');
	await app.tapButton('New group');
	await app.fillField('Group name', 'The girls');
	await app.saveSheet();
	await app.saveSheet();
	await app.expectText('Female · The girls');
});

test('several animals move to a group at once', async ({ app }) => {
	await app.openSignedIn({
		records: [biscuit, createRecord('animal', { name: 'Clover' }), createRecord('group')],
		path: '/more/groups',
	});
	await app.tapButton('Move guinea pigs here');
	await app.tapControl('checkbox', /^Biscuit/);
	await app.tapControl('checkbox', /^Clover/);
	await app.closeSheetWith('button', 'Done');
	await app.openTab('Herd');
	await app.expectText('The girls 2');
});

test('deleting a group moves its members to Ungrouped', async ({ app }) => {
	const records = [
		{ ...biscuit, groupId: 'group' },
		createRecord('group', { id: 'group' }),
		createRecord('careTask', { groupId: 'group' }),
	];
	await app.openSignedIn({ records, path: '/more/groups' });
	await app.chooseMenuItem('The girls', 'Delete');
	await app.expectText(
		'1 guinea pig will move to Ungrouped. Its 1 care task will be switched off.',
	);
	await app.tapButton('Delete');
	await app.expectText('No groups yet');
});

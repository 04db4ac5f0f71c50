import { createRecord } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const LITTERS_PATH = '/animals/animal?tab=litters';
const biscuit = createRecord('animal', { id: 'animal' });
const mochi = createRecord('animal', { id: 'mochi', name: 'Mochi', sex: 'male' });
const pip = createRecord('animal', { id: 'pip', name: 'Pip', sex: 'male', fatherId: mochi.id });

for (const timezoneId of ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland']) {
	test.describe(timezoneId, () => {
		test.use({ timezoneId });

		test('a mating on 1 March is due 29 April to 12 May, with a reminder on 22 April', async ({
			app,
		}) => {
			await app.openSignedIn({
				records: [biscuit],
				path: LITTERS_PATH,
				time: '2027-03-10T12:00:00Z',
			});
			await app.tapButton('Add pregnancy');
			await app.pickDay('Mating date', '2027-03-01');
			await app.saveSheet();
			await app.expectText('Due 29 Apr to 12 May');
			await app.tapButton('Back');
			await app.openTab('Reminders');
			await expect(app.getControl('heading', '22 Apr')).toBeVisible();
		});
	});
}

test('a birth of three creates three pups in both parents’ family trees', async ({ app, page }) => {
	const pregnancy = createRecord('pregnancy', { fatherId: mochi.id, startDate: '2026-11-01' });
	await app.openSignedIn({ records: [biscuit, mochi, pregnancy], path: LITTERS_PATH });
	await app.tapButton('Record birth');
	await app.fillField('Live pups', '3');
	await app.fillField('Pup 1 name', 'Bean');
	await app.saveSheet();

	await app.openTab('Family');
	await expect(page.getByRole('button', { name: /, Child$/ })).toHaveCount(3);
	await app.tapButton('Bean, Child');
	await app.expectText('Sex unknown');
	await app.openTab('Family');
	await expect(app.getButton('Biscuit, Mother')).toBeVisible();
	await expect(app.getButton('Mochi, Father')).toBeVisible();
});

test('a surprise litter is recorded in one go, with its separation reminder', async ({ app }) => {
	await app.openSignedIn({ records: [biscuit], path: LITTERS_PATH });
	await app.tapButton('Record a surprise litter');
	await app.fillField('Live pups', '2');
	await app.fillField('Stillborn', '1');
	await app.saveSheet();
	await app.expectText('Born 7 Jan · 2 pups · 1 stillborn');
	await app.tapButton('Back');
	await app.openTab('Reminders');
	await expect(app.getControl('heading', '28 Jan')).toBeVisible();
});

test('raising the pup count of a saved birth adds only the new profile', async ({ app, page }) => {
	await app.openSignedIn({ records: [biscuit], path: LITTERS_PATH });
	await app.tapButton('Record a surprise litter');
	await app.fillField('Live pups', '2');
	await app.saveSheet();
	await app.chooseMenuItem('Born', 'Edit birth and pups');
	await app.fillField('Live pups', '3');
	await app.saveSheet();
	await expect(page.getByRole('button', { name: /^Biscuit’s pup/ })).toHaveCount(3);
});

test('making a son his own father’s father is blocked as a loop', async ({ app }) => {
	await app.openSignedIn({ records: [mochi, pip], path: '/animals/mochi' });
	await app.chooseMenuItem('Mochi', 'Edit');
	await app.pickAnimal('Father', 'Pip');
	await app.tapButton('Save');
	await expect(
		app.getText('Pip is descended from Mochi, so this would make a loop'),
	).toBeInViewport();
});

test('an archived parent can be chosen after Show archived', async ({ app }) => {
	await app.openSignedIn({
		records: [biscuit, { ...mochi, status: 'deceased' }],
		path: '/animals/animal?tab=family',
	});
	await app.tapButton('Choose parents');
	await app.tapButton(/^Father:/);
	await app.expectText('no guinea pigs to choose from');
	await app.tapControl('switch', 'Show archived');
	await app.closeSheetWith('radio', /^Mochi/);
	await app.saveSheet();
	await expect(app.getButton('Mochi, Father (deceased)')).toBeVisible();
});

test('dragging a relative pans the tree without opening the profile', async ({ app, page }) => {
	await app.openSignedIn({ records: [mochi, pip], path: '/animals/mochi/family' });
	const getNodeBox = () => app.getButton('Pip, Son').boundingBox();
	const { x, y } = await getNodeBox();
	await page.mouse.move(x + 20, y + 40);
	await page.mouse.down();
	await page.mouse.move(x + 20, y + 140, { steps: 10 });
	await page.mouse.up();
	expect((await getNodeBox()).y).toBeGreaterThan(y + 50);
});

test('a bonding session appears on each participant’s profile', async ({ app }) => {
	await app.openSignedIn({ records: [biscuit, mochi], path: '/animals/animal?tab=bonding' });
	await app.tapButton('Add session');
	await app.tapButton(/^With:/);
	await app.tapControl('checkbox', /^Mochi/);
	await app.closeSheetWith('button', 'Done');
	await app.saveSheet();
	await app.tapButton('Back');
	await app.tapButton(/^Mochi/);
	await app.openTab('Bonding');
	await app.expectText('With Biscuit');
});

test('a session with one animal gets an inline error', async ({ app }) => {
	await app.openSignedIn({ records: [biscuit], path: '/animals/animal?tab=bonding' });
	await app.tapButton('Add session');
	await app.tapButton('Save');
	await app.expectText('A session needs at least one other guinea pig.');
});

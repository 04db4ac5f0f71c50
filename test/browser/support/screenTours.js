import { createSampleHerd } from '../../../dev/sampleHerd.js';
import { START_TIME } from './appDriver.js';

// Each tour visits screens, sheets and dialogs in turn, and awaits `checkScreen(name)` on each.

function openSampleHerd(app, path) {
	return app.openSignedIn({ records: createSampleHerd(Date.parse(START_TIME)), path });
}

async function visitSheet(app, checkScreen, name, openSheet) {
	await openSheet();
	await checkScreen(name);
	await app.closeSheetWith('button', 'Close');
}

async function tourSignIn(app, checkScreen) {
	await app.openSignedOut();
	await app.expectText('Send code');
	await checkScreen('welcome');
	await app.tapButton('Use a password instead');
	await app.tapButton('Sign in');
	await checkScreen('welcome-password');
}

async function tourEmptyAccount(app, checkScreen) {
	await app.openSignedIn();
	await app.expectText('Add your first guinea pig');
	for (const tab of ['Today', 'Reminders', 'Herd']) {
		await app.openTab(tab);
		await checkScreen(`empty-${tab}`);
	}
	await app.openMoreItem('Groups');
	await checkScreen('empty-groups');
	await app.openTab('Today');
	await visitSheet(app, checkScreen, 'usual-tasks', () => app.tapButton('Add care tasks'));
}

async function tourNewAnimal(app, checkScreen) {
	await app.openSignedIn();
	await app.tapButton('Add your first guinea pig');
	await app.fillField('Name', 'Sir Wigglesworth Popcorn von Wheekington');
	await checkScreen('animal-form');
	await app.tapButton(/^Sex:/);
	await checkScreen('select');
	await app.tapControl('radio', 'Female');
	await app.choosePhotos();
	await app.tapButton('Take photo');
	await app.expectText('The camera is switched off');
	await checkScreen('camera-denied');
	await app.tapButton('Cancel');
	await app.saveSheet();
	await visitSheet(app, checkScreen, 'photo-viewer', () => app.tapButton('View photo'));
	for (const tab of ['Weight', 'Health', 'Meds', 'Vet', 'Bonding', 'Litters', 'Family']) {
		await app.openTab(tab);
		await checkScreen(`empty-${tab}`);
	}
}

async function tourWeights(app, checkScreen) {
	await openSampleHerd(app);
	await app.expectText('Down 8.9% in 7 days');
	await checkScreen('herd');
	await app.tapButton(/^Biscuit/);
	await checkScreen('weight');
	await visitSheet(app, checkScreen, 'about', () => app.tapButton(/^Biscuit Female/));
	await app.tapButton('Add weight');
	await app.tapButton(/^Date:/);
	await checkScreen('weight-form');
	await app.tapButton(/choose year and month$/);
	await checkScreen('month-picker');
	await visitSheet(app, checkScreen, 'time-picker', () => app.tapButton(/^Time:/));
	await app.tapButton('Options for Biscuit');
	await checkScreen('menu');
	await visitSheet(app, checkScreen, 'archive', () => app.tapButton('Archive'));
	await app.chooseMenuItem('Biscuit', 'Delete');
	await checkScreen('confirmation');
	await app.tapButton('Cancel');
	await app.tapButton('Back');
	await app.tapButton('Weigh-in');
	await app.fillField('Weight of Biscuit', '805');
	await app.fillField('Weight of Clover', '1016');
	await app.fillField('Weight of Hazel', '96');
	await app.fillField('Weight of Pepper', '1170');
	await checkScreen('weigh-in');
	await app.tapButton('Save');
	await app.tapButton('Yes, save');
	await app.expectText('4 weights saved');
	await checkScreen('weigh-in-warnings');
}

async function tourProfileTabs(app, checkScreen) {
	await openSampleHerd(app, '/animals/biscuit');
	const addLabels = {
		Health: 'Add health log',
		Meds: 'Add medication',
		Vet: 'Add vet visit',
		Bonding: 'Add session',
		Litters: 'Add pregnancy',
	};
	for (const [tab, addLabel] of Object.entries(addLabels)) {
		await app.openTab(tab);
		await checkScreen(tab);
		await visitSheet(app, checkScreen, `${tab}-form`, () => app.tapButton(addLabel));
	}
	await app.openTab('Family');
	await checkScreen('family');
	await app.tapButton('Full screen');
	await checkScreen('family-tree');
	await app.tapButton('Show as list');
	await checkScreen('family-list');
}

async function tourBirth(app, checkScreen) {
	await openSampleHerd(app, '/animals/willow?tab=litters');
	await app.expectText('Record birth');
	await checkScreen('pregnancy');
	await app.tapButton('Record birth');
	await app.fillField('Live pups', '2');
	await checkScreen('birth-form');
	await visitSheet(app, checkScreen, 'animal-picker', () => app.tapButton(/^Sire:/));
}

async function tourDailyCare(app, checkScreen) {
	await openSampleHerd(app, '/today');
	await app.expectText('Fresh water');
	await checkScreen('today');
	await app.openTab('Reminders');
	await checkScreen('reminders');
	await visitSheet(app, checkScreen, 'reminder-form', () => app.tapButton('New reminder'));
	await visitSheet(app, checkScreen, 'follow-up-form', () =>
		app.chooseMenuItem('Vet follow-up', 'Edit'),
	);
	await app.openMoreItem('Care tasks');
	await checkScreen('tasks');
	await visitSheet(app, checkScreen, 'task-form', () =>
		app.chooseMenuItem('Change the fleece', 'Edit'),
	);
}

async function tourMore(app, checkScreen) {
	await openSampleHerd(app, '/more/groups');
	await app.expectText('The girls');
	await checkScreen('groups');
	await visitSheet(app, checkScreen, 'group-form', () => app.tapButton('New group'));
	await app.tapButton('Back');
	await checkScreen('more');
	await app.tapButton(/^Settings/);
	await checkScreen('settings');
	await visitSheet(app, checkScreen, 'password-form', () =>
		app.tapButton('Set or change password'),
	);
	await app.tapButton('Export');
	await checkScreen('export');
}

export const SCREEN_TOURS = {
	'sign-in': tourSignIn,
	'an empty account': tourEmptyAccount,
	'a new animal': tourNewAnimal,
	weights: tourWeights,
	'the profile tabs': tourProfileTabs,
	'a birth': tourBirth,
	'daily care': tourDailyCare,
	More: tourMore,
};

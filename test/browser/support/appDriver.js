import { expect } from '@playwright/test';

export const START_TIME = '2027-01-07T09:12:00Z';

function formatBritishDate(day, options) {
	return new Date(day).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });
}

/** Operates the app in `page` as an owner does, by roles and visible names. */
export function createAppDriver(page, server) {
	const getControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
	const getButton = (name) => getControl('button', name);
	const getText = (text) => page.getByText(text).filter({ visible: true }).last();
	const tapControl = (role, name) => getControl(role, name).click();
	const tapButton = (name) => tapControl('button', name);
	const fillField = (name, text) => getControl('textbox', name).fill(text);
	const sheets = page.locator('[aria-modal="true"][aria-label="Sheet"]');

	/** Taps a control that closes the top sheet, and waits until the sheet has gone. */
	async function closeSheetWith(role, name) {
		const sheetCount = await sheets.count();
		await tapControl(role, name);
		await expect(sheets).toHaveCount(sheetCount - 1);
	}

	async function openSignedOut({ time = START_TIME } = {}) {
		await page.clock.install({ time });
		await page.goto(server.origin);
	}

	/** Opens the app signed in to `session`, or to a new account that holds `records`. */
	async function openSignedIn({ records, session, path = '/', time = START_TIME } = {}) {
		const activeSession = session ?? (await server.createSession({ records }));
		await page.goto(`${server.apiUrl}/health`);
		await page.evaluate(
			(text) => localStorage.setItem('session', text),
			JSON.stringify(activeSession),
		);
		await page.clock.install({ time });
		await page.goto(server.origin + path);
		return activeSession;
	}

	async function signInWithCode(email) {
		await fillField('Email', email);
		await tapButton('Send code');
		await getControl('textbox', 'Code').waitFor();
		await fillField('Code', server.codesByEmail.get(email));
		await tapButton('Sign in');
	}

	async function pickDay(label, day) {
		await tapButton(new RegExp(`^${label}:`));
		await tapButton(/choose year and month$/);
		await tapControl('radio', day.slice(0, 4));
		await tapControl('radio', formatBritishDate(day, { month: 'short' }));
		await tapControl('radio', new RegExp(` ${formatBritishDate(day, { dateStyle: 'long' })}$`));
	}

	async function selectOption(label, option) {
		await tapButton(new RegExp(`^${label}:`));
		await tapControl('radio', option);
	}

	async function pickAnimal(label, name) {
		await tapButton(new RegExp(`^${label}:`));
		await closeSheetWith('radio', new RegExp(`^${name} `));
	}

	async function chooseMenuItem(title, item) {
		await tapButton(new RegExp(`^Options for ${title}`));
		await tapButton(item);
	}

	async function choosePhotos(files = ['assets/icon.png']) {
		const [fileChooser] = await Promise.all([
			page.waitForEvent('filechooser'),
			tapButton('Choose photo'),
		]);
		await fileChooser.setFiles(files);
	}

	async function openMoreItem(title) {
		await tapControl('tab', 'More');
		await tapButton(new RegExp(`^${title}`));
	}

	return {
		page,
		getControl,
		getButton,
		getText,
		tapControl,
		tapButton,
		fillField,
		closeSheetWith,
		saveSheet: () => closeSheetWith('button', 'Save'),
		openTab: (name) => tapControl('tab', name),
		expectText: (text) => expect(getText(text)).toBeVisible(),
		expectNoText: (text) => expect(getText(text)).toBeHidden(),
		openSignedOut,
		openSignedIn,
		signInWithCode,
		pickDay,
		selectOption,
		pickAnimal,
		chooseMenuItem,
		choosePhotos,
		openMoreItem,
	};
}

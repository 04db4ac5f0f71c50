import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { colorScheme } from 'nativewind';
import { AppRegistry } from 'react-native';
import { PALETTES } from '@/constants/palette';
import { createSampleHerd } from '@/dev/sampleHerd';
import { setUpNativeStyles } from './support/styles';

jest.mock('expo-secure-store');
jest.mock('expo-sqlite', () => ({
	openDatabaseAsync: () => require('../doubles/sqliteConnection').openSqliteConnection(),
}));
// Only Metro implements require.context.
jest.mock('@/routes', () => ({
	routeContext: require('expo-router/testing-library').getMockContext('app'),
}));

const SESSION = {
	accessToken: 'access',
	refreshToken: 'refresh',
	owner: { id: 'owner', email: 'owner@example.com' },
};

/** Serves the sample herd to the first pull, and is offline afterwards. */
async function answerRequest(config) {
	if (config.url !== '/sync/pull' || config.params.since) throw new Error('Network Error');
	const serverTime = new Date().toISOString();
	const records = createSampleHerd(Date.now()).map((record) => ({
		...record,
		updatedAt: serverTime,
	}));
	return { status: 200, headers: {}, data: { records, cursor: serverTime, serverTime } };
}

/** A browser displays a string outside Text, but a phone throws. */
function listStrayStrings(node) {
	if (typeof node === 'string') return [node];
	return node.type === 'Text' ? [] : node.children.flatMap(listStrayStrings);
}

let App;

setUpNativeStyles();

beforeAll(() => {
	process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
	axios.defaults.adapter = answerRequest;
	SecureStore.getItemAsync.mockResolvedValue(JSON.stringify(SESSION));
	const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
	require('@/index');
	const [, getComponent] = registerComponent.mock.calls.at(-1);
	App = getComponent();
});

beforeEach(async () => {
	jest.spyOn(console, 'error').mockClear().mockImplementation();
	render(<App />);
	await screen.findByText('Weigh-in');
});

afterEach(() => {
	const messages = console.error.mock.calls.map(([message]) => String(message));
	// Background sync and queries update the screen outside any test action.
	expect(messages.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
});

async function pressButton(name) {
	const buttons = await screen.findAllByRole('button', { name });
	await act(async () => fireEvent.press(buttons.at(-1)));
}

async function expectText(text) {
	expect(await screen.findAllByText(text)).not.toHaveLength(0);
	expect(listStrayStrings(screen.root)).toEqual([]);
}

test.each([
	['/', 'Weigh-in', '0 of 6 weighed'],
	['/', 'Add guinea pig', 'Colour and markings'],
	['/today', 'Edit care tasks', 'Every Monday and Thursday'],
	['/tasks', 'New care task', 'How often'],
	['/reminders', 'New reminder', 'Every day'],
	['/more', 'Groups', '3 guinea pigs'],
	['/more/groups', 'New group', 'Group name'],
	['/more/export', 'Guinea pig: All guinea pigs', 'Show archived'],
	['/more/settings', 'Set or change password', 'New password'],
	['/animals/biscuit', 'Options for Biscuit', 'Vet report'],
	['/animals/biscuit?tab=health', 'Add health log', 'Severity'],
	['/animals/biscuit?tab=meds', 'Add medication', 'Doses per day'],
	['/animals/biscuit?tab=vet', 'Add vet visit', 'Follow-up date'],
	['/animals/biscuit?tab=bonding', 'Add session', 'How did it go'],
	['/animals/biscuit?tab=litters', 'Add pregnancy', 'Mating date'],
	['/animals/willow?tab=litters', 'Record birth', 'Live pups'],
	['/animals/biscuit?tab=family', 'Full screen', 'Family tree'],
	['/animals/biscuit/family', 'Show as list', 'Grandmother'],
	['/animals/biscuit/report', 'Dates: All time', 'Last 3 months'],
	['/unknown', 'Go to your herd', 'Weigh-in'],
])('%s renders, and %j shows %j', async (path, buttonName, expectedText) => {
	await act(async () => router.navigate(path));
	await pressButton(buttonName);
	await expectText(new RegExp(expectedText));
});

test('saving a weight shows its warning', async () => {
	await pressButton('Clover');
	await pressButton('Add weight');
	fireEvent.changeText(screen.getByLabelText('Weight'), '900');
	await pressButton('Save');
	expect(await screen.findByLabelText(/^Urgent weight warning. Consider/)).toBeOnTheScreen();
});

test.each([
	[/^Date:/, '15'],
	[/^Time:/, ':55'],
])('the %s picker opens inline', async (buttonName, expectedText) => {
	await pressButton('Weigh-in');
	await pressButton(buttonName);
	await expectText(expectedText);
});

test('the weigh-in’s number pad has a Next key that keeps the keyboard open', async () => {
	await pressButton('Weigh-in');
	expect((await screen.findByLabelText('Weight of Biscuit')).props).toMatchObject({
		returnKeyType: 'next',
		submitBehavior: 'submit',
	});
});

test('a confirmation opened from a sheet is inside that sheet', async () => {
	await pressButton('Add guinea pig');
	fireEvent.changeText(screen.getByLabelText('Name'), 'Bean');
	await pressButton('Close');
	expect(
		await within(screen.getByLabelText('Sheet')).findByText('Discard changes?'),
	).toBeOnTheScreen();
});

test.each(['light', 'dark'])('class names resolve to the %s palette', async (scheme) => {
	await act(async () => colorScheme.set(scheme));
	expect(screen.getByText('Weigh-in')).toHaveStyle({
		color: PALETTES[scheme].primary.toLowerCase(),
		fontSize: 16,
		lineHeight: 22,
	});
});

// Last, because the app stays signed out.
test('signing out clears the secure store and shows Welcome', async () => {
	await act(async () => router.navigate('/more/settings'));
	fireEvent.press(await screen.findByRole('radio', { name: 'Ounces' }));
	await expectText(/\d changes? waiting/);
	await pressButton('Sign out');
	await expectText('Sign out before backing up?');
	await pressButton('Sign out');
	await expectText('Send code');
	expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});

import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharing } from '@/device/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

printToFileAsync.mockImplementation(async ({ html }) => {
	const file = new File(Paths.cache, 'printed.pdf');
	file.write(html);
	return { uri: file.uri };
});

test.each([
	['shareCsv', 'herd.csv', 'text/csv'],
	['sharePdf', 'herd.pdf', 'application/pdf'],
])('%s shares the latest content under the name %s', async (methodName, fileName, mimeType) => {
	await sharing[methodName](fileName, 'an earlier export');
	await sharing[methodName](fileName, 'Zoë 🐹');
	const [uri, options] = shareAsync.mock.lastCall;
	const file = new File(uri);
	expect([file.name, await file.text(), options.mimeType]).toEqual([fileName, 'Zoë 🐹', mimeType]);
});

test.each([
	['GB', 595],
	['US', 612],
])('a report in %s is %i points wide', async (regionCode, width) => {
	getLocales.mockReturnValueOnce([{ regionCode }]);
	await sharing.sharePdf('herd.pdf', '<p>Report</p>');
	expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width }));
});

import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points.
const A4_PAGE = { width: 595, height: 842 };
const LETTER_PAGE = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];
// iOS takes these margins; Android takes the report's own @page rule.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const sharing = {
	async shareCsv(fileName, text) {
		const file = new File(Paths.cache, fileName);
		file.create({ overwrite: true });
		file.write(text);
		await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
	},

	async sharePdf(fileName, html) {
		const page = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER_PAGE : A4_PAGE;
		const { uri } = await printToFileAsync({ html, ...page, margins: MARGINS });
		const file = new File(Paths.cache, fileName);
		await new File(uri).move(file, { overwrite: true });
		await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
	},
};

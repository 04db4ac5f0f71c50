import { RECORD_TYPES } from '../../schemas/recordTypes.js';
import { subtractMonths } from '../dates.js';
import { capitalizeText } from '../textFormat.js';

// A `selection` is `{ animalId, types, firstDay, lastDay, format }`. A `null` id or day means all.

export const FORMAT_LABELS = { pdf: 'PDF report', csv: 'CSV spreadsheet' };

export const PERIOD_LABELS = {
	all: 'All time',
	month: 'Last month',
	quarter: 'Last 3 months',
	year: 'Last 12 months',
	custom: 'Choose dates',
};

const PERIOD_MONTHS = { month: 1, quarter: 3, year: 12 };

export const VET_REPORT_TYPES = ['weightEntry', 'healthLog', 'medication', 'vetVisit', 'pregnancy'];

export const EXPORT_TYPES = [
	...new Set([...VET_REPORT_TYPES, ...Object.keys(RECORD_TYPES)]),
].filter((type) => type !== 'owner');

export function getTypeLabel(type) {
	return type === 'animal' ? 'Profiles' : capitalizeText(RECORD_TYPES[type].nouns[1]);
}

/** Replaces the form's `period` preset with the days that it stands for. */
export function resolveSelection({ period, ...selection }, today) {
	if (period === 'custom') return selection;
	if (period === 'all') return { ...selection, firstDay: null, lastDay: null };
	return {
		...selection,
		firstDay: subtractMonths(today, PERIOD_MONTHS[period]),
		lastDay: today,
	};
}

/** "cavy-keep-biscuit-2027-01-07.csv". Letters of any script are kept; everything else becomes a hyphen. */
export function createFileName(animal, today, format) {
	const words = (animal?.name ?? 'herd')
		.toLowerCase()
		.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['guinea-pig'];
	return `cavy-keep-${words.join('-')}-${today}.${format}`;
}

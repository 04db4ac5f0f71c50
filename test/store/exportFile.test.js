import Papa from 'papaparse';
import { createFileName, EXPORT_TYPES } from '../../lib/export/selection.js';
import { buildExportFile } from '../../store/exportFile.js';
import { countExportRecords } from '../../store/exportReads.js';
import { createPhone } from '../support/phone.js';
import { createRecord } from '../support/records.js';

const EVERYTHING = {
	animalId: null,
	types: EXPORT_TYPES,
	firstDay: null,
	lastDay: null,
	format: 'csv',
};
const animal = createRecord('animal', { id: 'animal' });
const recordOfEachType = EXPORT_TYPES.map((type) =>
	createRecord(type, { id: type === 'careTask' ? 'task' : type }),
);

async function createStore(records) {
	const { store } = await createPhone({ getCurrentTime: () => Date.parse('2026-06-02T12:00Z') });
	await store.saveRecords(records);
	return store;
}

async function exportText(records, selection) {
	const file = await buildExportFile({
		store: await createStore(records),
		selection: { ...EVERYTHING, ...selection },
		reportProgress: () => {},
	});
	return file.content;
}

async function exportRows(records, selection) {
	const { data, errors } = Papa.parse(await exportText(records, selection), { header: true });
	expect(errors).toEqual([]);
	return data;
}

function exportWeightRows(records, selection) {
	return exportRows([animal, ...records], { types: ['weightEntry'], ...selection });
}

describe('the CSV', () => {
	test('has a row for a record of every type', async () => {
		const rows = await exportRows(recordOfEachType);
		expect(new Set(rows.map((row) => row.type))).toEqual(new Set(EXPORT_TYPES));
	});

	test('has as many rows as the screen counts', async () => {
		const store = await createStore(recordOfEachType);
		const recordCount = await store.runQuery((scope) => countExportRecords(scope, EVERYTHING));
		expect(await exportRows(recordOfEachType)).toHaveLength(recordCount);
	});

	test('starts with a byte order mark for Excel', async () => {
		expect(await exportText([animal])).toMatch(/^\uFEFFtype,/);
	});

	test('puts names beside ids', async () => {
		expect(await exportRows(recordOfEachType, { types: ['doseRecord'] })).toMatchObject([
			{ animalId: 'animal', animalName: 'Biscuit', medicationName: 'Meloxicam' },
		]);
	});

	test('keeps commas, quotes, line breaks, accents and emoji', async () => {
		const note = 'Ate "crème", hay\nand dill 🌿';
		expect(await exportWeightRows([createRecord('weightEntry', { note })])).toMatchObject([
			{ notes: note },
		]);
	});

	test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line'])(
		'does not let %j be a formula',
		async (note) => {
			expect(await exportWeightRows([createRecord('weightEntry', { note })])).toMatchObject([
				{ notes: `'${note}` },
			]);
		},
	);

	test('adds ounces when they are the owner’s unit', async () => {
		const records = [
			createRecord('owner', { id: 'owner', weightUnit: 'oz' }),
			createRecord('weightEntry', { grams: 914 }),
		];
		expect(await exportWeightRows(records)).toMatchObject([{ grams: '914', ounces: '32.25' }]);
	});

	test('omits another animal’s records', async () => {
		const records = [
			createRecord('animal', { id: 'other' }),
			createRecord('weightEntry', { animalId: 'other' }),
			createRecord('weightEntry'),
		];
		expect(await exportWeightRows(records, { animalId: animal.id })).toMatchObject([
			{ animalId: animal.id },
		]);
	});

	test.each([
		['America/Los_Angeles', '-07:00'],
		['Pacific/Auckland', '+12:00'],
	])('includes both days of the range in %s', async (timeZone, offset) => {
		setTimeZone(timeZone);
		const instants = ['05-09T23:59', '05-10T00:00', '05-11T23:59', '05-12T00:00'].map(
			(time) => `2026-${time}:00${offset}`,
		);
		const rows = await exportWeightRows(
			instants.map((measuredAt) => createRecord('weightEntry', { measuredAt })),
			{ firstDay: '2026-05-10', lastDay: '2026-05-11' },
		);
		expect(rows.map((row) => row.date)).toEqual(instants.slice(1, 3));
	});

	test('includes a course that started before the range and overlaps it', async () => {
		expect(
			await exportRows(recordOfEachType, {
				types: ['medication'],
				firstDay: '2026-06-02',
				lastDay: '2026-06-02',
			}),
		).toHaveLength(1);
	});
});

describe('the report', () => {
	test.each([
		'does not replace a vet',
		'Made on 2 Jun 2026',
		'Current medicines',
		'1 dose given · 2 missed',
		'Open concerns',
		'Completed tasks',
		'<figure>',
	])('contains %j', async (text) => {
		expect((await exportText(recordOfEachType, { format: 'pdf' })).replace(/\s+/g, ' ')).toContain(
			text,
		);
	});

	test('prints markup in a name as text', async () => {
		const report = await exportText([{ ...animal, name: '<script>alert(1)</script>' }], {
			format: 'pdf',
		});
		expect(report).toContain('&lt;script&gt;alert(1)');
		expect(report).not.toContain('<script');
	});

	test('states the dose that applied before a change', async () => {
		const pastSchedules = [
			{ lastDay: '2026-06-01', doseAmount: 0.1, doseUnit: 'ml', times: ['08:00'] },
		];
		expect(
			await exportText([animal, createRecord('medication', { pastSchedules })], { format: 'pdf' }),
		).toContain('Until 1 Jun 2026: 0.1 ml once a day');
	});

	test('does not let surplus doses on one day hide another day’s missed dose', async () => {
		const medication = createRecord('medication', {
			id: 'medication',
			dosesPerDay: 1,
			times: ['20:00'],
			startDate: '2026-05-31',
		});
		const doses = [1, 2].map((slot) => createRecord('doseRecord', { slot }));
		expect(await exportText([animal, medication, ...doses], { format: 'pdf' })).toContain(
			'2 doses given · 1 missed',
		);
	});

	test('contains the weight warning', async () => {
		const weights = [
			createRecord('weightEntry', { measuredAt: '2026-05-25T09:00:00Z' }),
			createRecord('weightEntry', { grams: 820 }),
		];
		expect(await exportText([animal, ...weights], { format: 'pdf' })).toContain(
			'Down 8.9% (80 g) from 900 g on 25 May',
		);
	});
});

test.each([
	['Biscuit', 'biscuit'],
	['Salt/Pepper: "II"', 'salt-pepper-ii'],
	['Crème Brûlée', 'crème-brûlée'],
	['🐹', 'guinea-pig'],
])('the file of %j is named with %j', (name, slug) => {
	expect(createFileName({ name }, '2027-01-07', 'csv')).toBe(`cavy-keep-${slug}-2027-01-07.csv`);
});

import { createRange } from '../../collections.js';
import { createTypoQuestion } from '../entryChecks.js';
import { convertGrams, describeWeightLimits, parseWeight } from '../units.js';

test.each([
	['1012', 'g', 1012],
	['1,012', 'g', 1012],
	['1.012', 'g', 1012],
	['1 012', 'g', 1012],
	['1\u202f012', 'g', 1012],
	['1012 g', 'g', 1012],
	[' 1012G ', 'g', 1012],
	['1,012 kg', 'g', 1012],
	['1.012,4', 'g', 1012],
	['912.4', 'g', 912],
	['912,4', 'g', 912],
	['32.25', 'oz', 914],
	['32,25', 'oz', 914],
	['32.25 oz', 'g', 914],
])('%j typed in %s is %i g', (text, unit, grams) => {
	expect(parseWeight(text, unit)).toBe(grams);
});

test.each(['0.95', '32', '49', '2501', '9120', 'abc', '', '-900', '9e2'])(
	'%j is not a weight in grams',
	(text) => {
		expect(parseWeight(text, 'g')).toBeNull();
	},
);

test.each([
	['g', 'Enter a weight from 50 to 2,500 g.'],
	['oz', 'Enter a weight from 1.75 to 88.2 oz.'],
])('the error for %s gives the unit and the range', (unit, message) => {
	expect(describeWeightLimits(unit)).toBe(message);
});

test('every multiple of 0.05 oz within the limits comes back as typed', () => {
	const ounceValues = createRange(35, 1730).map((step) => step / 20);
	expect(
		ounceValues.map((ounces) => convertGrams(parseWeight(String(ounces), 'oz'), 'oz')),
	).toEqual(ounceValues);
});

test.each([
	[970, 96, 'Was 970 g. Is 96 g right?'],
	[1000, 1201, 'Was 1,000 g. Is 1,201 g right?'],
	[1000, 800, null],
	[100, 200, null],
])('the typo question from %i g to %i g is %j', (previousGrams, grams, question) => {
	expect(createTypoQuestion({ grams: previousGrams }, grams, 'g')).toBe(question);
});

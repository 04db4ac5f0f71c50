import { createRecord } from '../../test/support/records.js';
import { validateRecord } from '../record.js';

test.each([
	['medication', 'doseAmount', '0,25', 0.25],
	['medication', 'doseAmount', ' .5 ', 0.5],
	['medication', 'doseAmount', '0,125', 0.125],
	['medication', 'doseAmount', '1,2500', 1.25],
	['vetVisit', 'cost', '45,50', 45.5],
	['vetVisit', 'cost', '1.250', 1250],
	['vetVisit', 'cost', '1,250.50', 1250.5],
	['vetVisit', 'cost', ' ', null],
	['animal', 'name', '  Biscuit ', 'Biscuit'],
	['animal', 'name', '🐹'.repeat(40), '🐹'.repeat(40)],
	['weightEntry', 'measuredAt', '2027-01-07T10:00:00+01:00', '2027-01-07T09:00:00.000Z'],
	['reminder', 'localNotificationId', 'local', undefined],
])('%s.%s %j is stored as %j', (type, field, input, expected) => {
	expect(validateRecord(createRecord(type, { [field]: input })).record[field]).toBe(expected);
});

test.each([
	['animal', 'name', '  ', 'Enter a name.'],
	['animal', 'name', 'x'.repeat(41), 'Use 40 characters or fewer.'],
	['animal', 'birthDate', '2027-02-30', 'Choose a date.'],
	['medication', 'endDate', '2026-05-31', 'The end date can’t be before the start date.'],
	['medication', 'dosesPerDay', '7', 'Enter 1 to 6 doses a day.'],
	['medication', 'doseAmount', '0', 'Enter an amount above zero.'],
	[
		'medication',
		'doseAmount',
		'1,250',
		'“1,250” could be a decimal or a thousand. Type 1,2500 or 1250.',
	],
	['medication', 'times', ['08:00', '08:00'], 'Give each dose a different time.'],
	['healthLog', 'photoKeys', [...'abcde'], 'You can add up to 4 photos.'],
	['vetVisit', 'followUpDate', '2026-05-31', 'The follow-up can’t be before the visit.'],
	['bondingSession', 'animalIds', ['animal'], 'A session needs at least one other guinea pig.'],
	['bondingSession', 'animalIds', [...'abcdefghijk'], 'A session can have up to 10 guinea pigs.'],
])('%s.%s %j is refused with %j', (type, field, input, message) => {
	expect(validateRecord(createRecord(type, { [field]: input })).error).toEqual({ field, message });
});

test('a tombstone keeps none of the record’s content', () => {
	const { record } = validateRecord(createRecord('animal', { deleted: true }));
	expect(Object.keys(record)).toEqual(['type', 'id', 'updatedAt', 'deleted']);
});

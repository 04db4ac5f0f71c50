import { z } from 'zod';
import { MAX_DOSES_PER_DAY, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits.js';
import { DOSE_UNIT_LABELS } from '../constants/options.js';
import {
	areDaysOrdered,
	createEnumSchema,
	createOptionalTextSchema,
	createRequiredTextSchema,
	daySchema,
	hasUniqueItems,
	idSchema,
	timeOfDaySchema,
} from './fields.js';
import { acceptTypedNumber, createIntegerSchema } from './typedNumber.js';

const MAX_PAST_SCHEDULES = 300;
const AMOUNT_MESSAGE = 'Enter an amount above zero.';

export const doseAmountSchema = z.number(AMOUNT_MESSAGE).positive(AMOUNT_MESSAGE);
export const doseUnitSchema = createEnumSchema(DOSE_UNIT_LABELS, 'Choose a unit.');

const slotsSchema = z.array(z.int().positive()).max(MAX_DOSES_PER_DAY).nullish();

const pastScheduleSchema = z.looseObject({
	lastDay: daySchema,
	doseAmount: doseAmountSchema,
	doseUnit: doseUnitSchema,
	times: z.array(timeOfDaySchema).max(MAX_DOSES_PER_DAY),
	slots: slotsSchema,
});

export const medicationSchema = z
	.object({
		animalId: idSchema,
		name: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter the medicine’s name.'),
		doseAmount: acceptTypedNumber(doseAmountSchema, { allowsThousandths: true }),
		doseUnit: doseUnitSchema,
		dosesPerDay: acceptTypedNumber(
			createIntegerSchema(1, MAX_DOSES_PER_DAY, `Enter 1 to ${MAX_DOSES_PER_DAY} doses a day.`),
		),
		times: z
			.array(timeOfDaySchema)
			.max(MAX_DOSES_PER_DAY)
			.refine(hasUniqueItems, 'Give each dose a different time.'),
		startDate: daySchema,
		endDate: daySchema.nullish(),
		note: createOptionalTextSchema(MAX_NOTE_LENGTH),
		// The slot of each of `times`, which it keeps when other times change. By default 1, 2, 3…
		slots: slotsSchema,
		highestSlot: z.int().positive().nullish(),
		// What applied before each change of dose or times, oldest first.
		pastSchedules: z
			.array(pastScheduleSchema)
			.max(MAX_PAST_SCHEDULES, 'This course has changed too often. End it and add a new one.')
			.nullish(),
	})
	.refine((medication) => medication.times.length === medication.dosesPerDay, {
		path: ['times'],
		error: 'Choose one time for each dose.',
	})
	.refine((medication) => areDaysOrdered(medication.startDate, medication.endDate), {
		path: ['endDate'],
		error: 'The end date can’t be before the start date.',
	});

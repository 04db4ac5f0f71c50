import { z } from 'zod';
import { daySchema, idSchema, instantSchema, timeOfDaySchema } from './fields.js';
import { doseAmountSchema, doseUnitSchema } from './medication.js';

export const doseRecordSchema = z.object({
	medicationId: idSchema,
	date: daySchema,
	slot: z.int().nonnegative(),
	givenAt: instantSchema,
	// The dose as it was scheduled when it was given.
	time: timeOfDaySchema.nullish(),
	doseAmount: doseAmountSchema.nullish(),
	doseUnit: doseUnitSchema.nullish(),
});

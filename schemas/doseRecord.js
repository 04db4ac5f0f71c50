import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields.js';
import { doseAmountSchema, doseUnitSchema } from './medication.js';

export const doseRecordSchema = z.object({
	medicationId: idSchema,
	date: daySchema,
	slot: z.int().nonnegative(),
	givenAt: instantSchema,
	doseAmount: doseAmountSchema.nullish(),
	doseUnit: doseUnitSchema.nullish(),
});

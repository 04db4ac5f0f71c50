import { z } from 'zod';
import { MAX_GRAMS, MAX_NOTE_LENGTH, MIN_GRAMS } from '../constants/limits.js';
import { createOptionalTextSchema, idSchema, instantSchema } from './fields.js';
import { createIntegerSchema } from './typedNumber.js';

export const weightEntrySchema = z.object({
	animalId: idSchema,
	grams: createIntegerSchema(
		MIN_GRAMS,
		MAX_GRAMS,
		`Enter a weight from ${MIN_GRAMS} to ${MAX_GRAMS} g.`,
	),
	measuredAt: instantSchema,
	note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

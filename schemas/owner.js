import { z } from 'zod';
import { WEIGHT_UNIT_LABELS } from '../constants/options.js';
import { createEnumSchema } from './fields.js';

/** The preferences that sync between an owner's phones. The record's id is the owner's id. */
export const ownerSchema = z.object({
	weightUnit: createEnumSchema(WEIGHT_UNIT_LABELS, 'Choose grams or ounces.'),
});

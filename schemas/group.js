import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../constants/limits.js';
import { createRequiredTextSchema, instantSchema } from './fields.js';

export const groupSchema = z.object({
	name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
	colour: createRequiredTextSchema(MAX_NAME_LENGTH, 'Choose a colour.'),
	createdAt: instantSchema.nullish(),
});

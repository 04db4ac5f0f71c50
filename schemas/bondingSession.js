import { z } from 'zod';
import { MAX_BONDING_ANIMALS, MAX_NOTE_LENGTH, MIN_BONDING_ANIMALS } from '../constants/limits.js';
import { BONDING_OUTCOME_LABELS } from '../constants/options.js';
import {
	createEnumSchema,
	createOptionalTextSchema,
	hasUniqueItems,
	idSchema,
	instantSchema,
} from './fields.js';
import { acceptTypedNumber, createIntegerSchema } from './typedNumber.js';

const MAX_SESSION_MINUTES = 24 * 60;

export const bondingSessionSchema = z.object({
	date: instantSchema,
	animalIds: z
		.array(idSchema)
		.min(MIN_BONDING_ANIMALS, 'A session needs at least one other guinea pig.')
		.max(MAX_BONDING_ANIMALS, `A session can have up to ${MAX_BONDING_ANIMALS} guinea pigs.`)
		.refine(hasUniqueItems, 'Choose each guinea pig once.'),
	minutes: acceptTypedNumber(createIntegerSchema(1, MAX_SESSION_MINUTES).nullable()).optional(),
	outcome: createEnumSchema(BONDING_OUTCOME_LABELS, 'Choose how it went.'),
	notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

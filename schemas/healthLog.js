import { z } from 'zod';
import { MAX_HEALTH_PHOTOS, MAX_NOTE_LENGTH } from '../constants/limits.js';
import { HEALTH_CATEGORY_LABELS } from '../constants/options.js';
import {
	createEnumSchema,
	createPhotoKeysSchema,
	createRequiredTextSchema,
	idSchema,
	instantSchema,
} from './fields.js';
import { acceptTypedNumber, createIntegerSchema } from './typedNumber.js';

export const healthLogSchema = z.object({
	animalId: idSchema,
	date: instantSchema,
	category: createEnumSchema(HEALTH_CATEGORY_LABELS, 'Choose a category.'),
	severity: acceptTypedNumber(createIntegerSchema(1, 3, 'Choose mild, moderate or severe.')),
	text: createRequiredTextSchema(MAX_NOTE_LENGTH, 'Describe what you noticed.'),
	photoKeys: createPhotoKeysSchema(MAX_HEALTH_PHOTOS),
	resolved: z.boolean(),
	resolvedAt: instantSchema.nullish(),
});

import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits.js';
import { ANIMAL_STATUS_LABELS, SEX_LABELS } from '../constants/options.js';
import {
	areDaysOrdered,
	createEnumSchema,
	createOptionalTextSchema,
	createRequiredTextSchema,
	daySchema,
	idSchema,
	instantSchema,
	photoKeySchema,
} from './fields.js';

export const animalSchema = z
	.object({
		name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
		sex: createEnumSchema(SEX_LABELS, 'Choose a sex.'),
		breed: createOptionalTextSchema(MAX_TITLE_LENGTH),
		birthDate: daySchema.nullish(),
		birthEstimated: z.boolean(),
		colour: createOptionalTextSchema(MAX_TITLE_LENGTH),
		groupId: idSchema.nullish(),
		motherId: idSchema.nullish(),
		fatherId: idSchema.nullish(),
		// When each parent was chosen. If two phones create a cycle, its newest link is ignored.
		motherLinkedAt: instantSchema.nullish(),
		fatherLinkedAt: instantSchema.nullish(),
		photoKey: photoKeySchema.nullish(),
		notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
		status: createEnumSchema(ANIMAL_STATUS_LABELS, 'Choose a status.'),
		statusDate: daySchema.nullish(),
		createdAt: instantSchema.nullish(),
	})
	.refine((animal) => areDaysOrdered(animal.birthDate, animal.statusDate), {
		path: ['statusDate'],
		error: 'This can’t be before the birth date.',
	});

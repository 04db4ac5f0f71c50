import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, MAX_VISIT_PHOTOS } from '../constants/limits.js';
import {
	areDaysOrdered,
	createOptionalTextSchema,
	createPhotoKeysSchema,
	createRequiredTextSchema,
	daySchema,
	idSchema,
	instantSchema,
} from './fields.js';
import { acceptTypedNumber } from './typedNumber.js';

const COST_MESSAGE = 'Enter the cost as a number, such as 45.50.';

export const vetVisitSchema = z
	.object({
		animalId: idSchema,
		date: daySchema,
		clinic: createOptionalTextSchema(MAX_TITLE_LENGTH),
		reason: createRequiredTextSchema(MAX_NOTE_LENGTH, 'Enter the reason for the visit.'),
		diagnosis: createOptionalTextSchema(MAX_NOTE_LENGTH),
		treatment: createOptionalTextSchema(MAX_NOTE_LENGTH),
		cost: acceptTypedNumber(z.number(COST_MESSAGE).nonnegative(COST_MESSAGE).nullable()).optional(),
		followUpDate: daySchema.nullish(),
		followUpNote: createOptionalTextSchema(MAX_NOTE_LENGTH),
		rescheduledAt: instantSchema.nullish(),
		attachmentKeys: createPhotoKeysSchema(MAX_VISIT_PHOTOS),
	})
	.refine((visit) => areDaysOrdered(visit.date, visit.followUpDate), {
		path: ['followUpDate'],
		error: 'The follow-up can’t be before the visit.',
	});

import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../constants/limits.js';
import { TASK_CATEGORY_LABELS } from '../constants/options.js';
import {
	createEnumSchema,
	createRequiredTextSchema,
	hasUniqueItems,
	idSchema,
	instantSchema,
	timeOfDaySchema,
} from './fields.js';

export const careTaskSchema = z.object({
	title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title.'),
	category: createEnumSchema(TASK_CATEGORY_LABELS, 'Choose a category.'),
	groupId: idSchema.nullish(),
	// As in Date#getDay, 0 is Sunday. An empty list means daily.
	weekdays: z
		.array(z.int().min(0).max(6))
		.max(7)
		.refine(hasUniqueItems, 'Choose each weekday once.'),
	reminderTime: timeOfDaySchema.nullish(),
	active: z.boolean(),
	rescheduledAt: instantSchema.nullish(),
	createdAt: instantSchema.nullish(),
});

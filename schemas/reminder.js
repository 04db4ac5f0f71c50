import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits.js';
import { REMINDER_KIND_LABELS, REMINDER_REPEAT_LABELS } from '../constants/options.js';
import {
	createEnumSchema,
	createRequiredTextSchema,
	createOptionalTextSchema,
	daySchema,
	idSchema,
	instantSchema,
	timeOfDaySchema,
} from './fields.js';

// A generated title joins a source's title to an animal's name.
const MAX_REMINDER_TITLE_LENGTH = MAX_TITLE_LENGTH + 2 * MAX_NAME_LENGTH;

export const reminderSchema = z.object({
	kind: createEnumSchema(REMINDER_KIND_LABELS, 'Choose a kind of reminder.'),
	sourceId: idSchema.nullish(),
	title: createRequiredTextSchema(MAX_REMINDER_TITLE_LENGTH, 'Enter a title.'),
	fireAt: instantSchema,
	repeat: createEnumSchema(REMINDER_REPEAT_LABELS, 'Choose once or every day.'),
	done: z.boolean(),
	// The wall-clock time of `fireAt`, and the last day on which a daily reminder was marked done.
	time: timeOfDaySchema.nullish(),
	doneDay: daySchema.nullish(),
	// A reminder with a source is stored only as the owner's changes to what the source implies.
	sourceTitle: createOptionalTextSchema(MAX_REMINDER_TITLE_LENGTH),
	sourceSchedule: createOptionalTextSchema(MAX_TITLE_LENGTH),
	dismissed: z.boolean().nullish(),
});

import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields.js';

export const taskCompletionSchema = z.object({
	taskId: idSchema,
	date: daySchema,
	doneAt: instantSchema,
});

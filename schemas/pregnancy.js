import { z } from 'zod';
import { MAX_LITTER_SIZE } from '../constants/limits.js';
import { PREGNANCY_START_LABELS, PREGNANCY_STATE_LABELS } from '../constants/options.js';
import { areDaysOrdered, createEnumSchema, daySchema, idSchema, instantSchema } from './fields.js';
import { acceptTypedNumber, createIntegerSchema } from './typedNumber.js';

const pupCountSchema = acceptTypedNumber(
	createIntegerSchema(0, MAX_LITTER_SIZE).nullable(),
).optional();

export const pregnancySchema = z
	.object({
		motherId: idSchema,
		fatherId: idSchema.nullish(),
		startDate: daySchema,
		startKind: createEnumSchema(PREGNANCY_START_LABELS, 'Choose mating or first noticed.'),
		dueFrom: daySchema.nullish(),
		dueTo: daySchema.nullish(),
		state: createEnumSchema(PREGNANCY_STATE_LABELS, 'Choose expecting, born or lost.'),
		birthDate: daySchema.nullish(),
		pupCount: pupCountSchema,
		stillbornCount: pupCountSchema,
		rescheduledAt: instantSchema.nullish(),
		pupIds: z.array(idSchema).max(MAX_LITTER_SIZE),
	})
	.refine((pregnancy) => areDaysOrdered(pregnancy.dueFrom, pregnancy.dueTo), {
		path: ['dueTo'],
		error: 'The due window can’t end before it starts.',
	});

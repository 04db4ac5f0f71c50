import { z } from 'zod';
import { idSchema, instantSchema } from './fields.js';
import { RECORD_TYPES } from './recordTypes.js';

const envelopeSchema = z.object({
	type: z.enum(Object.keys(RECORD_TYPES), 'Unknown record type.'),
	id: idSchema,
	updatedAt: instantSchema,
	deleted: z.boolean().default(false),
});

function createFailure(zodError) {
	const [issue] = zodError.issues;
	return { error: { field: issue.path.join('.'), message: issue.message } };
}

/**
 * Validates and normalizes a flat record. A tombstone is reduced to its envelope. Fields that the
 * schema lacks are kept, because a newer app may have written them; `ownerId` and
 * `localNotificationId` are never part of a record.
 *
 * @returns {{ record: object } | { error: { field: string, message: string } }}
 */
export function validateRecord(input) {
	const envelope = envelopeSchema.safeParse(input);
	if (!envelope.success) return createFailure(envelope.error);
	if (envelope.data.deleted) return { record: envelope.data };

	const fields = RECORD_TYPES[input.type].schema.safeParse(input);
	if (!fields.success) return createFailure(fields.error);

	const { ownerId, localNotificationId, ...inputFields } = input;
	return { record: Object.assign(inputFields, fields.data, envelope.data) };
}

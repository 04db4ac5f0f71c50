import { MAX_CLOCK_AHEAD_MS } from '../../constants/limits.js';
import { validateRecord } from '../../schemas/record.js';
import { MAX_RECORD_BYTES } from '../limits.js';

function isWithinSizeLimit(record) {
	try {
		return Buffer.byteLength(JSON.stringify(record)) <= MAX_RECORD_BYTES;
	} catch {
		// JSON.stringify overflows the stack on a deeply nested unknown field.
		return false;
	}
}

/** Returns `{ record }` or `{ error: { code, message, field? } }`. */
export function validatePushedRecord(input, currentTime) {
	const { record, error } = validateRecord(input);
	if (error) return { error: { code: 'invalid_record', ...error } };
	if (!isWithinSizeLimit(record)) {
		return { error: { code: 'record_too_large', message: 'This record is too large to back up.' } };
	}
	if (Date.parse(record.updatedAt) > currentTime + MAX_CLOCK_AHEAD_MS) {
		return { error: { code: 'clock_ahead', message: 'This phone’s clock is ahead.' } };
	}
	return { record };
}

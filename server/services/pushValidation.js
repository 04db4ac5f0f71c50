import { MAX_CLOCK_AHEAD_MS } from '../../constants/limits.js';
import { validateRecord } from '../../schemas/record.js';
import { MAX_RECORD_BYTES, MAX_RECORD_DEPTH } from '../limits.js';

function isWithinDepth(value, maxDepth) {
	if (typeof value !== 'object' || value === null) return true;
	return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

/** The phone's SQLite cannot parse deeply nested JSON, so such a record would stop every pull. */
function isWithinSizeLimits(input) {
	return (
		isWithinDepth(input, MAX_RECORD_DEPTH) &&
		Buffer.byteLength(JSON.stringify(input)) <= MAX_RECORD_BYTES
	);
}

/** Returns `{ record }` or `{ error: { code, message, field? } }`. */
export function validatePushedRecord(input, currentTime) {
	// First, because validating a huge array takes seconds and gigabytes.
	if (!isWithinSizeLimits(input)) {
		return { error: { code: 'record_too_large', message: 'This record is too large to back up.' } };
	}
	const { record, error } = validateRecord(input);
	if (error) return { error: { code: 'invalid_record', ...error } };
	if (Date.parse(record.updatedAt) > currentTime + MAX_CLOCK_AHEAD_MS) {
		return { error: { code: 'clock_ahead', message: 'This phone’s clock is ahead.' } };
	}
	return { record };
}

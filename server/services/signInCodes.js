import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../constants/limits.js';
import { MS_PER_MINUTE } from '../../lib/dates.js';
import { HttpError } from '../httpError.js';
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '../limits.js';
import { hashSecret } from './secrets.js';

function hashCode(email, code) {
	return hashSecret(`${email}:${code}`);
}

/** Sends a new code to `email`, which replaces any earlier one. */
export async function issueCode({ database, codeSender, logger, getCurrentTime }, email) {
	const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
	await database('sign_in_codes').where('expires_at', '<', new Date(getCurrentTime())).delete();
	await database('sign_in_codes')
		.insert({
			email,
			code_hash: hashCode(email, code),
			attempt_count: 0,
			expires_at: new Date(getCurrentTime() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
		})
		.onConflict('email')
		.merge();
	try {
		await codeSender.sendCode({ email, code });
	} catch (error) {
		logger.error({ err: error }, 'sendCode failed');
		throw new HttpError(
			503,
			'mail_unavailable',
			'We couldn’t send the email. Check the address, or try again in a few minutes.',
		);
	}
}

/** Deletes a valid `code`, and throws a 400 for any other. */
export async function consumeCode({ database, getCurrentTime }, { email, code }) {
	// One statement claims the attempt, so parallel guesses cannot exceed MAX_CODE_ATTEMPTS.
	const claimedCount = await database('sign_in_codes')
		.where({ email })
		.where('attempt_count', '<', MAX_CODE_ATTEMPTS)
		.where('expires_at', '>', new Date(getCurrentTime()))
		.increment('attempt_count');
	if (claimedCount === 0) {
		throw new HttpError(400, 'invalid_code', 'That code has expired. Ask for a new one.');
	}
	const deletedCount = await database('sign_in_codes')
		.where({ email, code_hash: hashCode(email, code) })
		.delete();
	if (deletedCount === 0) {
		throw new HttpError(400, 'invalid_code', 'That code is wrong. Check the newest email.');
	}
}

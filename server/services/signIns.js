import { MS_PER_DAY, MS_PER_MINUTE } from '../../lib/dates.js';
import { createUnauthorizedError } from '../httpError.js';
import { ACCESS_TOKEN_LIFETIME_MINUTES, REFRESH_TOKEN_LIFETIME_DAYS } from '../limits.js';
import { generateToken, hashSecret } from './secrets.js';

const ACCESS_LIFETIME_MS = ACCESS_TOKEN_LIFETIME_MINUTES * MS_PER_MINUTE;
const REFRESH_LIFETIME_MS = REFRESH_TOKEN_LIFETIME_DAYS * MS_PER_DAY;

async function issueTokens(transaction, { signInId, previousRefreshHash = null, currentTime }) {
	const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
	await transaction('token_pairs').insert({
		access_hash: hashSecret(tokens.accessToken),
		refresh_hash: hashSecret(tokens.refreshToken),
		previous_refresh_hash: previousRefreshHash,
		sign_in_id: signInId,
		issued_at: new Date(currentTime),
	});
	return tokens;
}

function selectSignIn(database, tokenCondition, earliestIssueTime) {
	return database('token_pairs')
		.join('sign_ins', 'sign_ins.id', 'token_pairs.sign_in_id')
		.where(tokenCondition)
		.where('issued_at', '>', new Date(earliestIssueTime))
		.first('id', 'owner_id as ownerId', 'highest_cursor as highestCursor');
}

export function createSignIn({ database, getCurrentTime }, ownerId) {
	return database.transaction(async (transaction) => {
		const [signIn] = await transaction('sign_ins').insert({ owner_id: ownerId }, ['id']);
		return issueTokens(transaction, { signInId: signIn.id, currentTime: getCurrentTime() });
	});
}

/** Returns `{ id, ownerId, highestCursor }`, or undefined for an unknown or expired token. */
export function findSignIn({ database, getCurrentTime }, accessToken) {
	return selectSignIn(
		database,
		{ access_hash: hashSecret(accessToken) },
		getCurrentTime() - ACCESS_LIFETIME_MS,
	);
}

/**
 * Issues a successor of `refreshToken` and revokes its predecessor. `refreshToken` itself stays valid
 * until a successor is used, so that a lost response does not end the sign-in.
 */
export function rotateTokens({ database, getCurrentTime }, refreshToken) {
	const refreshHash = hashSecret(refreshToken);
	const currentTime = getCurrentTime();
	return database.transaction(async (transaction) => {
		const signIn = await selectSignIn(
			transaction,
			{ refresh_hash: refreshHash },
			currentTime - REFRESH_LIFETIME_MS,
		).forUpdate('sign_ins');
		if (!signIn) throw createUnauthorizedError();
		await transaction('token_pairs')
			.where({ sign_in_id: signIn.id })
			.whereNot({ refresh_hash: refreshHash })
			.whereRaw('previous_refresh_hash IS DISTINCT FROM ?', [refreshHash])
			.delete();
		const tokens = await issueTokens(transaction, {
			signInId: signIn.id,
			previousRefreshHash: refreshHash,
			currentTime,
		});
		return { tokens, ownerId: signIn.ownerId };
	});
}

export async function deleteSignIn({ database }, signIn) {
	await database('sign_ins').where({ id: signIn.id }).delete();
}

import { createUnauthorizedError, HttpError } from '../httpError.js';
import { hashPassword, verifyPassword } from './secrets.js';

/** Returns the id of the owner of `email`, creating the owner on first use. */
export async function ensureOwner({ database, getCurrentTime }, email) {
	const [owner] = await database('owners')
		.insert({ email, created_at: new Date(getCurrentTime()) }, ['id'])
		.onConflict('email')
		.merge(['email']);
	return owner.id;
}

export async function getOwner({ database }, ownerId) {
	const owner = await database('owners')
		.where({ id: ownerId })
		.first('id', 'email', 'created_at as createdAt', 'last_backup_at as lastBackupAt');
	if (!owner) throw createUnauthorizedError();
	const preferences = await database('records').where({ owner_id: ownerId, id: ownerId }).first();
	return { ...owner, weightUnit: JSON.parse(preferences?.body ?? '{}').weightUnit ?? 'g' };
}

/** Returns the owner's id. The refusal is the same whether or not the account exists. */
export async function authenticatePassword({ database }, { email, password }) {
	const owner = await database('owners').where({ email }).first('id', 'password_hash');
	if (await verifyPassword(password, owner?.password_hash)) return owner.id;
	throw new HttpError(401, 'invalid_credentials', 'That email or password is wrong.');
}

/** Sets the password and ends every sign-in of the owner except `signIn`. */
export async function changePassword({ database }, signIn, password) {
	const passwordHash = await hashPassword(password);
	await database.transaction(async (transaction) => {
		await transaction('owners')
			.where({ id: signIn.ownerId })
			.update({ password_hash: passwordHash });
		await transaction('sign_ins')
			.where({ owner_id: signIn.ownerId })
			.whereNot({ id: signIn.id })
			.delete();
	});
}

/**
 * Calls `operation({ connection, ownerId, lastStamp })` in a transaction that holds the owner's row
 * lock. One owner's writes therefore commit in stamp order, across all server processes.
 */
export function runWithOwnerLock({ database }, ownerId, operation) {
	return database.transaction(async (connection) => {
		const owner = await connection('owners').where({ id: ownerId }).forNoKeyUpdate().first();
		if (!owner) throw createUnauthorizedError();
		return operation({ connection, ownerId, lastStamp: Number(owner.last_stamp) });
	});
}

export function deleteOwner(services, owner) {
	return runWithOwnerLock(services, owner.id, async (scope) => {
		await services.mediaStore.deleteAllPhotos(scope);
		await scope.connection('sign_in_codes').where({ email: owner.email }).delete();
		await scope.connection('owners').where({ id: owner.id }).delete();
	});
}

import express from 'express';
import { passwordChangeSchema } from '../../schemas/account.js';
import { parseInput } from '../httpError.js';
import { MAX_AUTH_BODY_BYTES } from '../limits.js';
import { changePassword, deleteOwner, getOwner } from '../services/owners.js';
import { consumeCode } from '../services/signInCodes.js';

export function createAccountRouter(services) {
	const { rateLimiter } = services;
	const router = express.Router().use(express.json({ limit: MAX_AUTH_BODY_BYTES }));

	router.put('/password', async (request, response) => {
		const { code, password } = parseInput(passwordChangeSchema, request.body);
		const { email } = await getOwner(services, request.signIn.ownerId);
		await consumeCode(services, { email, code });
		await changePassword(services, request.signIn, password);
		await rateLimiter.resetCount('passwordsByEmail', email);
		response.sendStatus(204);
	});

	router.delete('/', async (request, response) => {
		const owner = await getOwner(services, request.signIn.ownerId);
		await deleteOwner(services, owner);
		await rateLimiter.resetCount('codesByEmail', owner.email);
		await rateLimiter.resetCount('passwordsByEmail', owner.email);
		await rateLimiter.resetCount('requestsByOwner', owner.id);
		response.sendStatus(204);
	});

	return router;
}

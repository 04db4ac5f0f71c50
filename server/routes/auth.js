import express from 'express';
import { z } from 'zod';
import {
	codeRequestSchema,
	codeSignInSchema,
	passwordSignInSchema,
} from '../../schemas/account.js';
import { parseInput } from '../httpError.js';
import { MAX_AUTH_BODY_BYTES } from '../limits.js';
import { requireSignIn } from '../middleware/authentication.js';
import { authenticatePassword, ensureOwner, getOwner } from '../services/owners.js';
import { consumeCode, issueCode } from '../services/signInCodes.js';
import { createSignIn, deleteSignIn, rotateTokens } from '../services/signIns.js';

const refreshSchema = z.object({ refreshToken: z.string('refreshToken must be a string.') });

export function createAuthRouter(services) {
	const { rateLimiter } = services;
	const router = express.Router().use(express.json({ limit: MAX_AUTH_BODY_BYTES }));

	async function createSession(ownerId) {
		return { ...(await createSignIn(services, ownerId)), owner: await getOwner(services, ownerId) };
	}

	router.post('/code', async (request, response) => {
		const { email } = parseInput(codeRequestSchema, request.body);
		await rateLimiter.countRequest('codesByCaller', request.ip);
		await rateLimiter.countRequest('codesByEmail', email);
		await issueCode(services, email);
		response.sendStatus(204);
	});

	router.post('/verify', async (request, response) => {
		const credentials = parseInput(codeSignInSchema, request.body);
		await rateLimiter.countRequest('signInsByCaller', request.ip);
		await consumeCode(services, credentials);
		response.json(await createSession(await ensureOwner(services, credentials.email)));
	});

	router.post('/password', async (request, response) => {
		const credentials = parseInput(passwordSignInSchema, request.body);
		await rateLimiter.countRequest('signInsByCaller', request.ip);
		await rateLimiter.countRequest('passwordsByEmail', credentials.email);
		const ownerId = await authenticatePassword(services, credentials);
		await rateLimiter.resetCount('passwordsByEmail', credentials.email);
		response.json(await createSession(ownerId));
	});

	router.post('/refresh', async (request, response) => {
		const { refreshToken } = parseInput(refreshSchema, request.body);
		await rateLimiter.countRequest('signInsByCaller', request.ip);
		const { tokens, ownerId } = await rotateTokens(services, refreshToken);
		response.json({ ...tokens, owner: await getOwner(services, ownerId) });
	});

	router.post('/sign-out', requireSignIn(services), async (request, response) => {
		await deleteSignIn(services, request.signIn);
		response.sendStatus(204);
	});

	return router;
}

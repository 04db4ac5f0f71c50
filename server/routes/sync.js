import express from 'express';
import { z } from 'zod';
import { parseInput } from '../httpError.js';
import { MAX_PUSH_BODY_BYTES } from '../limits.js';
import { runWithAccount } from '../services/account.js';
import { pullRecords } from '../services/pull.js';
import { pushRecords } from '../services/push.js';

const pushSchema = z.object({ records: z.custom(Array.isArray, 'records must be an array.') });

const pullSchema = z.object({
	since: z.preprocess(
		(since) => since || undefined,
		z.iso
			.datetime({ offset: true, error: 'since must be the cursor of an earlier pull.' })
			.optional(),
	),
});

export function createSyncRouter(services) {
	const router = express.Router();

	router.post('/push', express.json({ limit: MAX_PUSH_BODY_BYTES }), async (request, response) => {
		const { records } = parseInput(pushSchema, request.body);
		const body = await runWithAccount(services, request.signIn.ownerId, (account) =>
			pushRecords(account, records, services.getCurrentTime()),
		);
		response.json(body);
	});

	router.get('/pull', async (request, response) => {
		const { since } = parseInput(pullSchema, { since: request.query.since });
		const body = await pullRecords(services, request.signIn, since ? Date.parse(since) : 0);
		response.type('json').send(body);
	});

	return router;
}

import { MAX_PHOTO_BYTES } from '../../constants/limits.js';
import {
	MAX_PUSH_BODY_BYTES,
	MAX_RECORD_BYTES,
	PHOTO_QUOTA_BYTES,
	RATE_LIMITS,
} from '../../server/limits.js';
import { postgresMediaStore } from '../../server/services/postgresMediaStore.js';
import { createRecord, PNG_BYTES } from '../support/records.js';
import { createHttpClient, setUpServer } from '../support/serverSuite.js';

const server = setUpServer({
	codeSender: { sendCode: () => Promise.reject(new Error('SMTP connection refused')) },
	mediaStore: { ...postgresMediaStore, getUsedBytes: async () => PHOTO_QUOTA_BYTES },
});
let client;

beforeEach(async () => {
	client = createHttpClient(server, await server.createSession());
});

const pushBody = (body) => client.post('/sync/push').type('json').send(body);
const uploadPhoto = (key, bytes) =>
	client.post('/media').field('key', key).attach('file', bytes, 'photo');

test.each([
	['malformed JSON', 400, 'invalid_json', () => pushBody('{"records":')],
	['a push without records', 400, 'invalid_request', () => pushBody({})],
	[
		'an oversized body',
		413,
		'body_too_large',
		() => pushBody({ records: ['x'.repeat(MAX_PUSH_BODY_BYTES)] }),
	],
	['a malformed cursor', 400, 'invalid_request', () => client.get('/sync/pull?since=yesterday')],
	[
		'an oversized photo',
		413,
		'photo_too_large',
		() => uploadPhoto('key', Buffer.alloc(MAX_PHOTO_BYTES + 1)),
	],
	['a photo over the quota', 413, 'quota_exceeded', () => uploadPhoto('key', PNG_BYTES)],
	['an empty photo', 415, 'unsupported_photo', () => uploadPhoto('key', Buffer.alloc(0))],
	['a photo key with a slash', 400, 'invalid_request', () => uploadPhoto('../key', PNG_BYTES)],
	[
		'an upload without a file',
		400,
		'invalid_request',
		() => client.post('/media').field('key', 'key'),
	],
	['an unknown path', 404, 'not_found', () => client.get('/unknown')],
	[
		'a code that cannot be mailed',
		503,
		'mail_unavailable',
		() => client.post('/auth/code').send({ email: 'a@example.com' }),
	],
])('%s gets %i %s', async (_description, status, code, sendRequest) => {
	expect(await sendRequest()).toMatchObject({
		status,
		body: { error: { code, message: expect.any(String) } },
	});
});

test.each([
	['text over its limit', { notes: 'x'.repeat(2001) }, 'invalid_record'],
	['a date in the year 9999', { birthDate: '9999-12-31' }, 'invalid_record'],
	['deep nesting', { extra: JSON.parse('['.repeat(1100) + ']'.repeat(1100)) }, 'record_too_large'],
	['an oversized unknown field', { extra: 'x'.repeat(MAX_RECORD_BYTES) }, 'record_too_large'],
])('a record with %s is rejected', async (_description, fields, code) => {
	const { body } = await pushBody({ records: [createRecord('animal', fields)] });
	expect(body.results).toMatchObject([{ status: 'rejected', error: { code } }]);
});

test('requests are rate-limited by owner', async () => {
	await client.get('/sync/pull');
	await server.database('rate_limits').update({ points: RATE_LIMITS.requestsByOwner.points });
	expect((await client.get('/sync/pull')).status).toBe(429);
});

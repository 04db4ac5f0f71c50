import { createRecord, createTombstone, PNG_BYTES } from '../support/records.js';
import { createHttpClient, setUpServer } from '../support/serverSuite.js';

const animal = createRecord('animal', { photoKey: 'photo' });
const server = setUpServer();
let session;
let ownerClient;
let otherClient;

beforeEach(async () => {
	session = await server.createSession({ records: [animal] });
	ownerClient = createHttpClient(server, session);
	otherClient = createHttpClient(server, await server.createSession());
	await uploadPhoto(ownerClient, PNG_BYTES);
});

function uploadPhoto(client, bytes) {
	return client.post('/media').field('key', 'photo').attach('file', bytes, 'photo.png');
}

test.each([
	['post', '/sync/push'],
	['get', '/sync/pull'],
	['post', '/media'],
	['get', '/media'],
	['get', '/media/photo'],
	['delete', '/media/photo'],
	['put', '/account/password'],
	['delete', '/account'],
	['post', '/auth/sign-out'],
])('%s %s needs a token', async (method, path) => {
	expect((await createHttpClient(server)[method](path)).status).toBe(401);
});

describe('another owner', () => {
	test('pulls no records', async () => {
		expect((await otherClient.get('/sync/pull')).body.records).toEqual([]);
	});

	test('downloads no photo', async () => {
		expect((await otherClient.get('/media/photo')).status).toBe(404);
	});

	const pushRecord = (record) =>
		otherClient.post('/sync/push').send({ records: [{ ...record, ownerId: session.owner.id }] });

	test.each([
		['pushing the same id', () => pushRecord({ ...animal, name: 'Other', updatedAt: new Date() })],
		['pushing a tombstone', () => pushRecord(createTombstone(animal))],
		[
			'uploading the same key',
			() => uploadPhoto(otherClient, Buffer.concat([PNG_BYTES, PNG_BYTES])),
		],
		['deleting the same key', () => otherClient.delete('/media/photo')],
		['signing out', () => otherClient.post('/auth/sign-out')],
		['deleting their account', () => otherClient.delete('/account')],
	])('changes nothing by %s', async (_description, sendRequest) => {
		expect((await sendRequest()).ok).toBe(true);
		expect((await ownerClient.get('/sync/pull')).body.records).toEqual([animal]);
		expect((await ownerClient.get('/media/photo')).body).toEqual(PNG_BYTES);
	});
});

describe('deleting the account', () => {
	test('leaves no row of the owner in any table', async () => {
		const { id, email } = session.owner;
		const signInIds = await server.database('sign_ins').where({ owner_id: id }).pluck('id');
		await ownerClient.post('/auth/code').send({ email });
		await ownerClient.post('/auth/password').send({ email, password: 'wrong' });
		await ownerClient.delete('/account');

		const tableNames = await server
			.database('pg_tables')
			.where({ schemaname: 'public' })
			.pluck('tablename');
		const allRows = await Promise.all(tableNames.map((tableName) => server.database(tableName)));
		expect(JSON.stringify(allRows)).not.toMatch(new RegExp([id, email, ...signInIds].join('|')));
	});

	test('gives the same email a new owner id', async () => {
		await ownerClient.delete('/account');
		const nextSession = await server.createSession({ email: session.owner.email });
		expect(nextSession.owner.id).not.toBe(session.owner.id);
	});
});

import { MS_PER_DAY, MS_PER_MINUTE } from '../../lib/dates.js';
import { MAX_CODE_ATTEMPTS, RATE_LIMITS } from '../../server/limits.js';
import { createHttpClient, setUpServer } from '../support/serverSuite.js';
import { createEmail } from '../support/testServer.js';

const PASSWORD = 'timothy hay forever';
const server = setUpServer();
let email;

beforeEach(() => {
	email = createEmail();
});

function postJson(path, body) {
	return createHttpClient(server).post(path).send(body);
}

async function requestCode() {
	await postJson('/auth/code', { email }).expect(204);
	return server.codesByEmail.get(email);
}

function createWrongCode(code) {
	return code === '000000' ? '000001' : '000000';
}

async function getPullStatus(session) {
	return (await createHttpClient(server, session).get('/sync/pull')).status;
}

describe('sign-in codes', () => {
	const verifyCode = (code) => postJson('/auth/verify', { email, code });

	test('create the owner on first use', async () => {
		const { body } = await verifyCode(await requestCode());
		expect(body.owner).toMatchObject({ email, weightUnit: 'g' });
		expect(await getPullStatus(body)).toBe(200);
	});

	test('ignore the letter case and outer spaces of the email', async () => {
		const { body } = await postJson('/auth/verify', {
			email: ` ${email.toUpperCase()} `,
			code: await requestCode(),
		});
		expect(body.owner.email).toBe(email);
	});

	test('work once, also in parallel', async () => {
		const code = await requestCode();
		const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
		expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
	});

	test('expire after 10 minutes', async () => {
		const code = await requestCode();
		server.clock.offsetMs = 10 * MS_PER_MINUTE;
		expect((await verifyCode(code)).body.error.message).toMatch('expired');
	});

	test('allow 5 of 20 parallel guesses, then refuse the right code', async () => {
		const code = await requestCode();
		const responses = await Promise.all(
			Array.from({ length: 20 }, () => verifyCode(createWrongCode(code))),
		);
		expect(responses.filter(({ body }) => body.error.message.includes('wrong'))).toHaveLength(
			MAX_CODE_ATTEMPTS,
		);
		expect((await verifyCode(code)).status).toBe(400);
	});

	test('are rate-limited by email', async () => {
		await Promise.all(Array.from({ length: RATE_LIMITS.codesByEmail.points }, requestCode));
		const response = await postJson('/auth/code', { email });
		expect(response.status).toBe(429);
		expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
	});

	test('are rate-limited by caller', async () => {
		await requestCode();
		const selectCallerCount = () =>
			server.database('rate_limits').whereLike('key', 'codesByCaller:%');
		await selectCallerCount().update({ points: RATE_LIMITS.codesByCaller.points });
		const response = await postJson('/auth/code', { email: createEmail() });
		await selectCallerCount().delete();
		expect(response.status).toBe(429);
	});
});

describe('passwords', () => {
	const signIn = (password) => postJson('/auth/password', { email, password });

	async function putPassword(body) {
		return createHttpClient(server, await server.createSession({ email }))
			.put('/account/password')
			.send(body);
	}

	test('sign in after being set with a code', async () => {
		await putPassword({ code: await requestCode(), password: PASSWORD });
		expect((await signIn(PASSWORD)).body.owner.email).toBe(email);
	});

	test('are not set with a wrong code', async () => {
		await putPassword({ code: createWrongCode(await requestCode()), password: PASSWORD });
		expect((await signIn(PASSWORD)).status).toBe(401);
	});

	test('need at least 12 characters', async () => {
		const { body } = await putPassword({ code: await requestCode(), password: 'a'.repeat(11) });
		expect(body.error.message).toBe('Use 12 to 128 characters.');
	});

	test('sign out the other phones when changed', async () => {
		const otherSession = await server.createSession({ email });
		await putPassword({ code: await requestCode(), password: PASSWORD });
		expect(await getPullStatus(otherSession)).toBe(401);
	});

	test('never create an owner', async () => {
		await signIn(PASSWORD);
		expect(await server.database('owners').where({ email })).toEqual([]);
	});

	test('are rate-limited by email', async () => {
		await Promise.all(
			Array.from({ length: RATE_LIMITS.passwordsByEmail.points }, () => signIn('wrong')),
		);
		expect((await signIn('wrong')).status).toBe(429);
	});

	test('stay out of the logs, as do codes and tokens', async () => {
		const code = await requestCode();
		await putPassword({ code, password: PASSWORD });
		const { body: session } = await signIn(PASSWORD);
		await getPullStatus(session);
		await createHttpClient(server)
			.post('/auth/password')
			.type('json')
			.send(`{"password":"${PASSWORD}"`);
		const secrets = [PASSWORD, `\\b${code}\\b`, session.accessToken, session.refreshToken];
		expect(server.logLines.join('')).not.toMatch(new RegExp(secrets.join('|')));
	});
});

describe('tokens', () => {
	const refreshSession = ({ refreshToken }) => postJson('/auth/refresh', { refreshToken });
	let session;

	beforeEach(async () => {
		session = await server.createSession();
	});

	test('are replaced by a refresh after the access token expires', async () => {
		server.clock.offsetMs = MS_PER_DAY;
		expect(await getPullStatus(session)).toBe(401);
		expect(await getPullStatus((await refreshSession(session)).body)).toBe(200);
	});

	test('can be refreshed again after a lost response', async () => {
		await refreshSession(session);
		expect((await refreshSession(session)).status).toBe(200);
	});

	test('are revoked once their successor is used', async () => {
		await refreshSession((await refreshSession(session)).body);
		expect((await refreshSession(session)).status).toBe(401);
	});

	test('cannot be refreshed after 180 days', async () => {
		server.clock.offsetMs = 180 * MS_PER_DAY;
		expect((await refreshSession(session)).status).toBe(401);
	});

	test('are revoked by signing out', async () => {
		await createHttpClient(server, session).post('/auth/sign-out');
		expect([await getPullStatus(session), (await refreshSession(session)).status]).toEqual([
			401, 401,
		]);
	});

	test('are stored only as hashes', async () => {
		const storedText = JSON.stringify(await server.database('token_pairs'));
		expect(storedText).not.toMatch(new RegExp(`${session.accessToken}|${session.refreshToken}`));
	});
});

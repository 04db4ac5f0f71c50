import supertest from 'supertest';
import { startTestServer } from './testServer.js';

/** Starts a test server for the enclosing Jest suite. The returned object is filled in `beforeAll`. */
export function setUpServer(serviceOverrides) {
	const server = {};
	beforeAll(async () => Object.assign(server, await startTestServer(serviceOverrides)));
	afterEach(() => {
		server.clock.offsetMs = 0;
	});
	afterAll(() => server.stop());
	return server;
}

export function createHttpClient({ apiUrl }, session) {
	const agent = supertest.agent(apiUrl);
	return session ? agent.auth(session.accessToken, { type: 'bearer' }) : agent;
}

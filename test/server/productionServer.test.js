import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { createHttpBackend } from '../support/phone.js';
import { createRecord } from '../support/records.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createHttpClient, setUpServer } from '../support/serverSuite.js';

const server = setUpServer();
let processes;

beforeAll(async () => {
	processes = await Promise.all([startServerProcess(server), startServerProcess(server)]);
});

afterAll(() => Promise.all(processes.map((serverProcess) => serverProcess.stop())));

function createWeights(count) {
	return Array.from({ length: count }, () => createRecord('weightEntry'));
}

/** Forwards a loopback port to PostgreSQL. Stopping it drops every connection, as a restart does. */
async function startDatabaseProxy(listenPort = 0) {
	const url = new URL(server.databaseUrl);
	const { hostname, port } = url;
	const sockets = [];
	const proxy = createServer((socket) => {
		sockets.push(socket);
		pipeline(socket, connect(port || 5432, hostname), socket, () => {});
	}).listen(listenPort, '127.0.0.1');
	await once(proxy, 'listening');
	url.host = `127.0.0.1:${proxy.address().port}`;

	function stop() {
		proxy.close();
		sockets.forEach((socket) => socket.destroy());
	}
	return { databaseUrl: url.href, port: proxy.address().port, stop };
}

test('names every missing environment variable', () => {
	const { status, stderr } = spawnSync(process.execPath, ['server/index.js'], {
		env: { PORT: '0' },
		encoding: 'utf8',
	});
	expect(status).toBe(1);
	expect(stderr).toMatch('DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set');
});

test('exits with code 0 on SIGTERM', async () => {
	const serverProcess = await startServerProcess(server);
	await createHttpClient(serverProcess).get('/health');
	expect(await serverProcess.stop()).toBe(0);
});

test('sends security headers and compresses a pull', async () => {
	const session = await server.createSession({ records: createWeights(50) });
	const { headers } = await createHttpClient(processes[0], session)
		.get('/sync/pull')
		.set('Accept-Encoding', 'gzip');
	expect(headers).toMatchObject({
		'x-content-type-options': 'nosniff',
		'cache-control': 'no-store',
		'content-encoding': 'gzip',
	});
});

test('recovers after losing every database connection', async () => {
	const proxy = await startDatabaseProxy();
	const serverProcess = await startServerProcess({ ...server, databaseUrl: proxy.databaseUrl });
	const getHealthStatus = async () => (await createHttpClient(serverProcess).get('/health')).status;

	proxy.stop();
	const statusWhileDown = await getHealthStatus();
	const restartedProxy = await startDatabaseProxy(proxy.port);
	const statusAfterRestart = await getHealthStatus();

	await serverProcess.stop();
	restartedProxy.stop();
	expect([statusWhileDown, statusAfterRestart]).toEqual([503, 200]);
});

test('a pull misses nothing while two processes commit pushes concurrently', async () => {
	const session = await server.createSession();
	const backends = await Promise.all(
		processes.map((serverProcess) => createHttpBackend(serverProcess, session)),
	);
	// Large batches commit slowly, so without the owner lock the small ones would overtake them.
	const batches = Array.from({ length: 24 }, (_, index) =>
		createWeights(index % 3 === 0 ? 400 : 1),
	);

	let isPushing = true;
	const pushPromise = Promise.all(
		batches.map((batch, index) => backends[index % 2].pushRecords(batch)),
	).finally(() => {
		isPushing = false;
	});

	const pulledIds = [];
	let page = {};
	let wasPushing;
	do {
		wasPushing = isPushing;
		page = (await createHttpClient(server, session).get('/sync/pull').query({ since: page.cursor }))
			.body;
		pulledIds.push(...page.records.map((record) => record.id));
	} while (wasPushing || page.hasMore);
	await pushPromise;

	expect(pulledIds.sort()).toEqual(
		batches
			.flat()
			.map((record) => record.id)
			.sort(),
	);
});

test('a pull reads only its page when statistics are stale', async () => {
	await server.database.raw('ANALYZE records');
	const { owner } = await server.createSession({ records: createWeights(3000) });
	const readRowCount = await server.database.transaction(async (transaction) => {
		async function countReadRows() {
			const statistics = await transaction('pg_stat_xact_user_tables')
				.where({ relname: 'records' })
				.first();
			return Number(statistics.idx_tup_fetch) + Number(statistics.seq_tup_read);
		}
		const initialCount = await countReadRows();
		await transaction.raw('SELECT * FROM list_changed_records(?, 0, 10)', [owner.id]);
		return (await countReadRows()) - initialCount;
	});
	expect(readRowCount).toBeLessThan(20);
});

import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns the URL of `databaseName` on the server of DATABASE_URL, or on the local PostgreSQL. */
function getDatabaseUrl(databaseName) {
	const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
	// pg defaults to $USER, which containers often lack.
	url.username ||= process.env.PGUSER ?? userInfo().username;
	url.pathname = databaseName;
	return url.href;
}

async function runAdminQuery(sql, parameters) {
	const client = new pg.Client({
		connectionString: getDatabaseUrl('postgres'),
		connectionTimeoutMillis: 5000,
	});
	await client.connect().catch((error) => {
		const reason = error.message || error.code;
		throw new Error(`Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL.`);
	});
	try {
		return await client.query(sql, parameters);
	} finally {
		await client.end();
	}
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName) {
	const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [
		databaseName,
	]);
	if (rowCount === 0) {
		await runAdminQuery(
			`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
		);
	}
	return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName) {
	await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

import knex from 'knex';
import * as createTables from './migrations/001-createTables.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// Append only. Knex records each key in its `knex_migrations` table.
const MIGRATIONS = { '001-createTables': createTables };

const migrationSource = {
	getMigrations: async () => Object.keys(MIGRATIONS),
	getMigrationName: (name) => name,
	getMigration: async (name) => MIGRATIONS[name],
};

/** Opens a connection pool and applies the pending migrations. */
export async function connectDatabase(databaseUrl, logger) {
	const database = knex({
		client: 'pg',
		connection: {
			connectionString: databaseUrl,
			connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
			// A frozen process that holds an owner's lock must not fill the pools of the other processes.
			lock_timeout: LOCK_TIMEOUT_MS,
			idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
		},
		acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
		pool: { min: 0, max: 10 },
		// Bindings hold token hashes and owners' text, which must stay out of logged errors.
		compileSqlOnError: false,
		log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
	});
	await database.transaction(async (transaction) => {
		await transaction.raw(
			'SET LOCAL lock_timeout = 0; SET LOCAL idle_in_transaction_session_timeout = 0',
		);
		// Knex's own lock is a table, so it cannot protect the first migration of an empty database.
		await transaction.raw("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
		await database.migrate.latest({ migrationSource });
	});
	return database;
}

import initSqlJs from 'sql.js';

/**
 * Implements the part of expo-sqlite's database that `store/` uses, on an in-memory SQLite.
 * `beforeStatement` can throw to simulate the app being killed.
 */
export async function openSqliteConnection({ beforeStatement = () => {} } = {}) {
	const { Database } = await initSqlJs();
	const database = new Database();
	return {
		async execAsync(sql) {
			database.run(sql);
		},
		async runAsync(sql, parameters) {
			beforeStatement(sql);
			database.run(sql, parameters);
			return { changes: database.getRowsModified() };
		},
		async getAllAsync(sql, parameters) {
			const statement = database.prepare(sql, parameters);
			const rows = [];
			while (statement.step()) rows.push(statement.getAsObject());
			statement.free();
			return rows;
		},
		async withTransactionAsync(operation) {
			database.run('BEGIN');
			try {
				await operation();
				database.run('COMMIT');
			} catch (error) {
				database.run('ROLLBACK');
				throw error;
			}
		},
		async closeAsync() {
			database.close();
		},
	};
}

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
			database.exec(sql);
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
			database.exec('BEGIN');
			try {
				await operation();
				database.exec('COMMIT');
			} catch (error) {
				database.exec('ROLLBACK');
				throw error;
			}
		},
		async closeAsync() {
			database.close();
		},
	};
}

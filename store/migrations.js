// Append only: the SQL at index N upgrades `PRAGMA user_version` from N to N + 1.
export const MIGRATIONS = [
	`
	CREATE TABLE records (
		owner_id TEXT NOT NULL,
		id TEXT NOT NULL,
		type TEXT NOT NULL,
		parent_id TEXT,
		date TEXT,
		updated_at TEXT NOT NULL,
		deleted INTEGER NOT NULL,
		body TEXT NOT NULL,
		PRIMARY KEY (owner_id, id)
	);
	CREATE INDEX records_by_type ON records (owner_id, type, date) WHERE deleted = 0;
	CREATE INDEX records_by_parent ON records (owner_id, parent_id, type, date) WHERE deleted = 0;

	CREATE TABLE pending_edits (
		owner_id TEXT NOT NULL,
		record_id TEXT NOT NULL,
		error TEXT,
		PRIMARY KEY (owner_id, record_id)
	);

	CREATE TABLE local_values (
		owner_id TEXT NOT NULL,
		name TEXT NOT NULL,
		value TEXT NOT NULL,
		PRIMARY KEY (owner_id, name)
	);
	`,
];

// Append only: the SQL at index N upgrades `PRAGMA user_version` from N to N + 1.
export const MIGRATIONS = [
	`
	CREATE TABLE records (
		owner_id TEXT NOT NULL,
		id TEXT NOT NULL,
		type TEXT NOT NULL,
		parent_id TEXT,
		date TEXT,
		deleted INTEGER NOT NULL,
		photo_keys TEXT,
		body TEXT NOT NULL,
		PRIMARY KEY (owner_id, id)
	);
	CREATE INDEX records_by_type ON records (owner_id, type, date) WHERE deleted = 0;
	CREATE INDEX records_by_parent ON records (owner_id, parent_id, type, date) WHERE deleted = 0;
	CREATE INDEX records_with_photos ON records (owner_id, photo_keys) WHERE photo_keys IS NOT NULL;

	CREATE TABLE pending_edits (
		owner_id TEXT NOT NULL,
		record_id TEXT NOT NULL,
		state TEXT NOT NULL DEFAULT 'waiting' CHECK (state IN ('waiting', 'acknowledged', 'failed')),
		error TEXT,
		previous_versions TEXT NOT NULL DEFAULT '[]',
		PRIMARY KEY (owner_id, record_id)
	);
	CREATE INDEX pending_edits_by_state ON pending_edits (owner_id, state);

	CREATE TABLE photos (
		owner_id TEXT NOT NULL,
		key TEXT NOT NULL,
		state TEXT NOT NULL CHECK (state IN ('draft', 'waiting', 'uploaded', 'failed')),
		error TEXT,
		created_at INTEGER NOT NULL,
		PRIMARY KEY (owner_id, key)
	);

	CREATE TABLE local_values (
		owner_id TEXT NOT NULL,
		name TEXT NOT NULL,
		value TEXT NOT NULL,
		PRIMARY KEY (owner_id, name)
	);
	`,
];

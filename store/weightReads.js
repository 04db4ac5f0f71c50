import { selectRecords } from './recordReads.js';

const ANIMAL_WEIGHTS = `records INDEXED BY records_by_parent
	WHERE owner_id = ?1 AND parent_id = animal_id AND records.type = 'weightEntry' AND deleted = 0`;

/**
 * Lists, for each of `animalIds`, the entries within `dayCount` local days of its latest entry and at
 * least `precedingCount` before those. The cost does not depend on the length of the history.
 */
export function listRecentWeights(scope, { animalIds, dayCount, precedingCount }) {
	// Two more days cover any difference between UTC days and local days.
	const dateModifier = `-${dayCount + 2} days`;
	return selectRecords(
		scope,
		`WITH animals AS (SELECT value AS animal_id FROM json_each(?2)),
		windows AS MATERIALIZED (
			SELECT animal_id, date((SELECT max(date) FROM ${ANIMAL_WEIGHTS}), ?3) AS window_start FROM animals
		),
		bounds AS MATERIALIZED (
			SELECT animal_id, (
				SELECT date FROM ${ANIMAL_WEIGHTS} AND date < window_start ORDER BY date DESC LIMIT 1 OFFSET ?4
			) AS first_date FROM windows
		)
		SELECT id, date, body FROM bounds CROSS JOIN ${ANIMAL_WEIGHTS} AND date >= coalesce(first_date, '')`,
		[scope.ownerId, JSON.stringify(animalIds), dateModifier, precedingCount - 1],
	);
}

/** Returns the animal's last entry before `measuredAt`, if any. */
export async function findWeightBefore(scope, { animalId, measuredAt }) {
	const [entry] = await selectRecords(
		scope,
		`SELECT id, date, body FROM records INDEXED BY records_by_parent
		WHERE owner_id = ? AND parent_id = ? AND type = 'weightEntry' AND deleted = 0 AND date < ?
		ORDER BY date DESC, id DESC LIMIT 1`,
		[scope.ownerId, animalId, measuredAt],
	);
	return entry;
}

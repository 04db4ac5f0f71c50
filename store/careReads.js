import { listElapsedPeriods } from '../lib/care/doses.js';
import { addDays, getLocalDay } from '../lib/dates.js';
import { RECENT_DAY_COUNT } from '../lib/reminders/occurrences.js';
import { listRecords, selectRecords } from './recordReads.js';

export const REMINDER_TOPICS = [
	'reminder',
	'vetVisit',
	'medication',
	'careTask',
	'doseRecord',
	'taskCompletion',
];

function listMatchingRecords(scope, type, condition, parameter) {
	return selectRecords(
		scope,
		`SELECT id, date, body FROM records INDEXED BY records_by_type
		WHERE owner_id = ? AND type = ? AND deleted = 0 AND ${condition}`,
		[scope.ownerId, type, parameter],
	);
}

/** Lists the courses that are ongoing, or that end on or after `day`. */
export function listMedicationsSince(scope, day) {
	return listMatchingRecords(scope, 'medication', "coalesce(body ->> 'endDate' >= ?, true)", day);
}

/** Includes an older follow-up whose reminder the owner has postponed to `day` or later. */
function listFollowUpVisits(scope, day) {
	const condition = `(body ->> 'followUpDate' >= ?3 OR id IN (
		SELECT parent_id FROM records WHERE owner_id = ?1 AND type = 'reminder' AND deleted = 0 AND date >= ?3
	))`;
	return listMatchingRecords(scope, 'vetVisit', condition, day);
}

export function listBondingSessions(scope, animalId) {
	return listMatchingRecords(
		scope,
		'bondingSession',
		"instr(body -> 'animalIds', json_quote(?))",
		animalId,
	);
}

/** Lists the distinct clinics, most recently visited first. */
export async function listClinics({ connection, ownerId }) {
	const rows = await connection.getAllAsync(
		`SELECT body ->> 'clinic' AS clinic FROM records INDEXED BY records_by_type
		WHERE owner_id = ? AND type = 'vetVisit' AND deleted = 0 AND clinic IS NOT NULL
		GROUP BY lower(clinic) ORDER BY max(date) DESC LIMIT 20`,
		[ownerId],
	);
	return rows.map((row) => row.clinic);
}

/** Maps each medication's id to its `{ givenCount, elapsedGivenCount, todayRecords }`. */
export async function readCourseHistories(scope, medications, today) {
	const courses = medications.map((medication) => ({
		id: medication.id,
		periods: listElapsedPeriods(medication, today),
	}));
	const doses = `FROM records INDEXED BY records_by_parent
		WHERE owner_id = ?1 AND parent_id = course.value ->> 'id' AND records.type = 'doseRecord' AND deleted = 0`;
	// A day's count is capped, so that a surplus dose does not cancel another day's missed one.
	const periodCount = `SELECT sum(min(daily_count, period.value ->> 'dosesPerDay')) FROM (
		SELECT count(*) AS daily_count ${doses}
		AND date >= period.value ->> 'from' AND date < period.value ->> 'before' GROUP BY date
	)`;
	const rows = await scope.connection.getAllAsync(
		`SELECT course.value ->> 'id' AS medicationId, (SELECT count(*) ${doses}) AS givenCount,
			(SELECT total((${periodCount})) FROM json_each(course.value, '$.periods') AS period) AS elapsedGivenCount
		FROM json_each(?2) AS course`,
		[scope.ownerId, JSON.stringify(courses)],
	);
	const todayRecords = await listRecords(scope, {
		type: 'doseRecord',
		parentIds: medications.map(({ id }) => id),
		from: today,
	});
	return Object.fromEntries(
		rows.map(({ medicationId, ...counts }) => [medicationId, { ...counts, todayRecords }]),
	);
}

/** With `herd`, these are the `records` that the functions in `lib/reminders` take. */
export async function readReminderRecords(scope) {
	const today = getLocalDay(scope.currentTime);
	return {
		reminders: await listRecords(scope, { type: 'reminder' }),
		visits: await listFollowUpVisits(scope, addDays(today, -RECENT_DAY_COUNT)),
		medications: await listMedicationsSince(scope, today),
		tasks: await listRecords(scope, { type: 'careTask' }),
		doseRecords: await listRecords(scope, { type: 'doseRecord', from: today }),
		completions: await listRecords(scope, { type: 'taskCompletion', from: today }),
	};
}

import {
	BONDING_OUTCOME_LABELS,
	HEALTH_CATEGORY_LABELS,
	REMINDER_KIND_LABELS,
	SEVERITY_LABELS,
} from '../../constants/options.js';
import { describePastSchedules, formatDosage, formatDose } from '../care/courses.js';
import { formatTaskSchedule, getTaskScopeName } from '../care/tasks.js';
import { listVisitFacts } from '../care/visits.js';
import { formatDayAs, formatInstantTime, formatTimeOfDay } from '../dateFormat.js';
import { getLocalDay } from '../dates.js';
import { formatCompanionNames, getAnimalName } from '../herd/animalFacts.js';
import { formatOutcome } from '../litters/pregnancy.js';
import { joinDetails } from '../textFormat.js';
import { formatWeight } from '../weight/units.js';
import { html } from './html.js';

/** A printed page outlives the year that it was made in, so its dates always have one. */
export function formatReportDay(day) {
	return formatDayAs(day, 'dayMonthYear');
}

function renderDay(day) {
	return html`<time>${formatReportDay(day)}</time>`;
}

function renderInstant(instant) {
	return html`<time>${formatReportDay(getLocalDay(instant))}, ${formatInstantTime(instant)}</time>`;
}

/** A vet works in grams, so ounces are only ever an addition. */
export function formatReportWeight(grams, { weightUnit }) {
	return joinDetails([formatWeight(grams, 'g'), weightUnit === 'oz' && formatWeight(grams, 'oz')]);
}

/** Each function maps a table's headings to the cells of one record. The order is the report's. */
export const REPORT_ROW_BUILDERS = {
	vetVisit: (visit, { today }) => ({
		Date: renderDay(visit.date),
		Reason: joinDetails([visit.reason, visit.clinic]),
		Details: listVisitFacts(visit, today)
			.map(([label, value]) => `${label}: ${value}`)
			.join('\n'),
	}),
	healthLog: (log) => ({
		Date: renderInstant(log.date),
		Kind: joinDetails([
			HEALTH_CATEGORY_LABELS[log.category],
			SEVERITY_LABELS[log.severity],
			log.resolved ? 'Resolved' : 'Open',
		]),
		Notes: log.text,
	}),
	medication: (medication, { courseTotalsById }) => ({
		Medicine: joinDetails([medication.name, medication.note]),
		Dose: [
			`${formatDosage(medication)} (${medication.times.map((time) => formatTimeOfDay(time)).join(', ')})`,
			...describePastSchedules(medication, formatReportDay),
		].join('\n'),
		From: renderDay(medication.startDate),
		To: medication.endDate ? renderDay(medication.endDate) : 'Ongoing',
		Doses: courseTotalsById.get(medication.id),
	}),
	pregnancy: (pregnancy, { herd, today }) => ({
		From: renderDay(pregnancy.startDate),
		Mother: getAnimalName(herd, pregnancy.motherId),
		Sire: getAnimalName(herd, pregnancy.fatherId),
		Outcome: formatOutcome(pregnancy, today),
	}),
	bondingSession: (session, { herd }) => ({
		Date: renderInstant(session.date),
		'Guinea pigs': formatCompanionNames(herd, session.animalIds),
		Outcome: joinDetails([
			BONDING_OUTCOME_LABELS[session.outcome],
			session.minutes && `${session.minutes} min`,
		]),
		Notes: session.notes,
	}),
	weightEntry: (entry, { herd }) => ({
		Date: renderInstant(entry.measuredAt),
		Weight: formatReportWeight(entry.grams, herd),
		Note: entry.note,
	}),
	doseRecord: (dose, { medicationsById }) => ({
		Day: renderDay(dose.date),
		Medicine: medicationsById.get(dose.medicationId).name,
		Dose: dose.doseAmount && formatDose(dose),
		Given: renderInstant(dose.givenAt),
	}),
	reminder: (reminder) => ({
		From: renderInstant(reminder.fireAt),
		Reminder: reminder.title,
		Kind: REMINDER_KIND_LABELS[reminder.kind],
	}),
	group: (group, { herd }) => ({
		Group: group.name,
		Members: (herd.membersByGroupId.get(group.id) ?? []).map((animal) => animal.name).join(', '),
	}),
	careTask: (task, { herd }) => ({
		Task: task.title,
		For: getTaskScopeName(task, herd),
		When: task.active ? formatTaskSchedule(task) : 'Switched off',
	}),
	taskCompletion: (completion, { tasksById }) => ({
		Day: renderDay(completion.date),
		Task: tasksById.get(completion.taskId).title,
		Done: renderInstant(completion.doneAt),
	}),
};

/** `rows` holds results of `REPORT_ROW_BUILDERS`. */
export function renderTable(title, rows) {
	if (rows.length === 0) return null;
	return html`<h2>${title}</h2>
		<table>
			<thead>
				<tr>
					${Object.keys(rows[0]).map((heading) => html`<th>${heading}</th>`)}
				</tr>
			</thead>
			<tbody>
				${rows.map(
					(row) =>
						html`<tr>
							${Object.values(row).map((cell) => html`<td>${cell}</td>`)}
						</tr>`,
				)}
			</tbody>
		</table>`;
}

import { VET_DISCLAIMER } from '../../constants/messages.js';
import { getCourseStatus } from '../care/courses.js';
import { formatCourseTotals } from '../care/doses.js';
import { listChartEvents } from '../charts/chartEvents.js';
import { groupItems } from '../collections.js';
import { getLocalDay } from '../dates.js';
import { formatKeyFacts, listFurtherFacts } from '../herd/animalFacts.js';
import { FACE_VIEW_BOX, listFaceShapes, pickCoat } from '../herd/face.js';
import { describeAlert } from '../weight/alertText.js';
import { selectPeriod } from '../weight/ranges.js';
import { summarizeWeights } from '../weight/summary.js';
import { html } from './html.js';
import { renderReportChart } from './reportChart.js';
import { REPORT_STYLE } from './reportStyle.js';
import {
	formatReportDay,
	formatReportWeight,
	renderTable,
	REPORT_ROW_BUILDERS,
} from './reportTables.js';
import { getTypeLabel } from './selection.js';

const HERD_SECTION = null;

function formatPeriod({ firstDay, lastDay }) {
	if (!firstDay && !lastDay) return 'All dates';
	return [
		firstDay ? `From ${formatReportDay(firstDay)}` : 'Up',
		lastDay && `to ${formatReportDay(lastDay)}`,
	]
		.filter(Boolean)
		.join(' ');
}

function renderSection(content, selection, today) {
	return html`<section>
		<header>
			<p>
				<b>Cavy Keep report</b> · ${formatPeriod(selection)} · Made on ${formatReportDay(today)}
			</p>
			<p>${VET_DISCLAIMER}</p>
		</header>
		${content}
	</section>`;
}

function renderPortrait({ animal, photoBase64 }) {
	if (photoBase64)
		return html`<img class="portrait" alt="" src="data:image/jpeg;base64,${photoBase64}" />`;
	const shapes = listFaceShapes(pickCoat(animal.id)).map(
		({ path, fill }) => html`<path d="${path}" fill="${fill}" />`,
	);
	return html`<svg class="portrait" viewBox="${FACE_VIEW_BOX}">${shapes}</svg>`;
}

function renderProfile(profile, { herd, today }) {
	const { animal } = profile;
	const facts = listFurtherFacts(animal, herd, today).map(
		([label, value]) => html`<b>${label}:</b> <span class="fact">${value}</span>&emsp;`,
	);
	return html`<div class="profile">
		${renderPortrait(profile)}
		<div>
			<h1>${animal.name}</h1>
			<p>${formatKeyFacts(animal, herd, today)}</p>
			<p>${facts}</p>
		</div>
	</div>`;
}

function renderWeight(profile, selection, { herd, today }) {
	const birthDays = herd.birthDaysByMotherId.get(profile.animal.id);
	const { entries, latest, alert } = summarizeWeights(profile.weights, birthDays);
	if (!latest) return null;

	const latestDay = getLocalDay(latest.measuredAt);
	const period = selectPeriod(
		entries,
		selection.firstDay ?? getLocalDay(entries[0].measuredAt),
		selection.lastDay ?? latestDay,
	);
	const alertText = alert && describeAlert(alert, herd.weightUnit, today);
	const events = listChartEvents({ ...profile, birthDays });
	return [
		alert &&
			html`<p class="alert">
				<b>${[alertText.name, alertText.title].filter(Boolean).join('. ')}.</b> ${alertText.message}
			</p>`,
		html`<h2>
			Latest weight: ${formatReportWeight(latest.grams, herd)} on ${formatReportDay(latestDay)}
		</h2>`,
		period.statistics && renderReportChart({ period, alert, events, unit: herd.weightUnit, today }),
	];
}

function indexCourseTotals({ medications, historiesById }, currentTime) {
	return new Map(
		medications.map((course) => [
			course.id,
			formatCourseTotals(course, historiesById[course.id], currentTime),
		]),
	);
}

function renderCurrentState({ medications, openLogs }, lookups) {
	const medicationRows = medications
		.filter((medication) => getCourseStatus(medication, lookups.today) === 'active')
		.map((medication) => REPORT_ROW_BUILDERS.medication(medication, lookups));
	return [
		renderTable('Current medicines', medicationRows),
		renderTable('Open concerns', openLogs.map(REPORT_ROW_BUILDERS.healthLog).reverse()),
	];
}

function renderRecordTables(records, lookups) {
	const recordsByType = groupItems(records, (record) => record.type);
	return Object.entries(REPORT_ROW_BUILDERS).map(([type, buildRow]) =>
		renderTable(
			getTypeLabel(type),
			(recordsByType.get(type) ?? []).map((record) => buildRow(record, lookups)).reverse(),
		),
	);
}

function listSectionIds(record, { medicationsById }) {
	if (record.type === 'bondingSession') return record.animalIds;
	if (record.type === 'pregnancy') return [record.motherId, record.fatherId].filter(Boolean);
	if (record.type === 'doseRecord') return [medicationsById.get(record.medicationId).animalId];
	return record.type === 'animal' ? [] : [record.animalId ?? HERD_SECTION];
}

/**
 * Builds the report's HTML: a section for each animal, then one for the records of the whole herd.
 * `readProfile(animal)` resolves to what the top of a section shows, whatever types were selected.
 */
export async function buildReport(
	{ title, animals, selection, recordsByType, lookups, readProfile },
	reportProgress,
) {
	const placements = Object.values(recordsByType)
		.flat()
		.flatMap((record) =>
			listSectionIds(record, lookups).map((sectionId) => ({ sectionId, record })),
		);
	const placementsBySectionId = groupItems(placements, (placement) => placement.sectionId);
	const listSectionRecords = (sectionId) =>
		(placementsBySectionId.get(sectionId) ?? []).map(({ record }) => record);

	const contents = [];
	for (const animal of animals) {
		await reportProgress(contents.length / animals.length);
		const profile = await readProfile(animal);
		const animalLookups = {
			...lookups,
			courseTotalsById: indexCourseTotals(profile, lookups.currentTime),
		};
		contents.push([
			renderProfile(profile, lookups),
			renderWeight(profile, selection, lookups),
			renderCurrentState(profile, animalLookups),
			renderRecordTables(listSectionRecords(animal.id), animalLookups),
		]);
	}
	if (placementsBySectionId.has(HERD_SECTION))
		contents.push([
			html`<h1>The herd</h1>`,
			renderRecordTables(listSectionRecords(HERD_SECTION), lookups),
		]);

	return html`<!doctype html>
		<html lang="en">
			<head>
				<meta charset="utf-8" />
				<title>${title}</title>
				${REPORT_STYLE}
			</head>
			<body>
				${contents.map((content) => renderSection(content, selection, lookups.today))}
			</body>
		</html>`.text;
}

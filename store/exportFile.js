import { limitCourseToAnimal } from '../lib/care/courses.js';
import { indexById } from '../lib/collections.js';
import { getLocalDay } from '../lib/dates.js';
import { buildCsv } from '../lib/export/csv.js';
import { buildReport } from '../lib/export/report.js';
import { createFileName, EXPORT_TYPES } from '../lib/export/selection.js';
import { readCourseHistories } from './careReads.js';
import { listExportRecords, readExportContext } from './exportReads.js';
import { getPhotoState } from './photos.js';
import { listRecords } from './recordReads.js';

async function readExportData(scope, selection) {
	const context = await readExportContext(scope, selection);
	const recordsByType = {};
	for (const type of EXPORT_TYPES.filter((exportType) => selection.types.includes(exportType))) {
		recordsByType[type] = await listExportRecords(scope, type, context);
	}
	const { currentTime } = scope;
	const lookups = {
		herd: context.herd,
		currentTime,
		today: getLocalDay(currentTime),
		medicationsById: indexById(context.medications),
		tasksById: indexById(context.tasks),
	};
	return { ...context, recordsByType, lookups };
}

async function readReportProfile(scope, animal, photoStorage) {
	const listAnimalRecords = (type) => listRecords(scope, { type, parentId: animal.id });
	const medications = (await listAnimalRecords('medication')).map((medication) =>
		limitCourseToAnimal(medication, animal),
	);
	const hasPhotoFile = animal.photoKey && (await getPhotoState(scope, animal.photoKey));
	return {
		animal,
		medications,
		historiesById: await readCourseHistories(scope, medications, getLocalDay(scope.currentTime)),
		weights: await listAnimalRecords('weightEntry'),
		visits: await listAnimalRecords('vetVisit'),
		openLogs: (await listAnimalRecords('healthLog')).filter(
			(log) => !log.resolved && log.category !== 'general',
		),
		// Inlined, because expo-print on iOS cannot load a local image.
		photoBase64: hasPhotoFile ? await photoStorage.readThumbnailBase64(animal.photoKey) : null,
	};
}

/** Resolves to `{ fileName, content }`. The content of a PDF is the HTML to print. */
export async function buildExportFile({ store, photoStorage, selection, reportProgress }) {
	const data = await store.runQuery((scope) => readExportData(scope, selection));
	const fileName = createFileName(data.animal, data.lookups.today, selection.format);
	if (selection.format === 'csv')
		return { fileName, content: await buildCsv(data, reportProgress) };

	const readProfile = (animal) =>
		store.runQuery((scope) => readReportProfile(scope, animal, photoStorage));
	return {
		fileName,
		content: await buildReport({ ...data, title: fileName, readProfile }, reportProgress),
	};
}

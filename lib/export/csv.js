import Papa from 'papaparse';
import { CSV_ROW_BUILDERS } from './csvRows.js';

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const CHUNK_ROW_COUNT = 5000;
// Papa Parse's own pattern misses a formula that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

function createRow(record, lookups) {
	return { type: record.type, id: record.id, ...CSV_ROW_BUILDERS[record.type](record, lookups) };
}

function listColumns(recordLists, lookups) {
	const typeColumns = recordLists
		.filter((records) => records.length > 0)
		.flatMap(([record]) => Object.keys(CSV_ROW_BUILDERS[record.type](record, lookups)));
	return [...new Set(['type', 'date', 'animalName', 'animalId', ...typeColumns, 'id'])];
}

/** Awaits `reportProgress(fraction)` between chunks, which lets the caller keep the screen responsive. */
export async function buildCsv({ recordsByType, lookups }, reportProgress) {
	const recordLists = Object.values(recordsByType);
	const records = recordLists.flat();
	const columns = listColumns(recordLists, lookups);
	const chunks = [BYTE_ORDER_MARK + columns.join(',')];
	for (let start = 0; start < records.length; start += CHUNK_ROW_COUNT) {
		await reportProgress(start / records.length);
		const rows = records
			.slice(start, start + CHUNK_ROW_COUNT)
			.map((record) => createRow(record, lookups));
		chunks.push(
			Papa.unparse(rows, {
				columns,
				header: false,
				newline: LINE_BREAK,
				escapeFormulae: FORMULA_START,
			}),
		);
	}
	return chunks.join(LINE_BREAK);
}

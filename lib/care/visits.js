import { formatDay } from '../dateFormat.js';
import { joinDetails } from '../textFormat.js';

/** Lists `[label, value]` pairs. The cost has no currency, because none is recorded. */
export function listVisitFacts(visit, today) {
	return [
		['Diagnosis', visit.diagnosis],
		['Treatment', visit.treatment],
		['Cost', visit.cost?.toLocaleString(undefined, { minimumFractionDigits: 2 })],
		[
			'Follow-up',
			joinDetails([visit.followUpDate && formatDay(visit.followUpDate, today), visit.followUpNote]),
		],
	].filter(([, value]) => value);
}

import { formatDay } from '../dateFormat.js';
import { countDaysBetween, getLocalDay } from '../dates.js';
import { formatCount } from '../textFormat.js';
import { isBannerAlert } from './summary.js';
import { formatWeight } from './units.js';

const ALERT_NAMES = {
	urgent: 'Urgent weight warning',
	warning: 'Weight warning',
	note: 'Weight note',
};

export function formatLossPercent(alert) {
	return `${alert.lossPercent.toLocaleString(undefined, { minimumFractionDigits: 1 })}%`;
}

/** Returns `{ name, title, message, shortMessage }`. The watch note has no title. */
export function describeAlert(alert, unit, today) {
	const name = ALERT_NAMES[alert.level];
	const percent = formatLossPercent(alert);
	const loss = formatWeight(alert.lossGrams, unit);
	const baselineDay = getLocalDay(alert.baseline.measuredAt);

	if (!isBannerAlert(alert)) {
		const shortMessage = `Down ${loss} (${percent}) since ${formatDay(baselineDay, today)}`;
		return { name, shortMessage, message: `${shortMessage}. If this worries you, contact a vet.` };
	}

	const dayCount = countDaysBetween(baselineDay, getLocalDay(alert.latest.measuredAt));
	const facts = `Down ${percent} (${loss}) from ${formatWeight(alert.baseline.grams, unit)} on ${formatDay(baselineDay, today)}`;
	return {
		name,
		title: 'Consider contacting a vet',
		message: alert.birthDay
			? `${facts}. She gave birth on ${formatDay(alert.birthDay, today)}.`
			: facts,
		shortMessage: `Down ${percent} in ${formatCount(dayCount, 'day')}${alert.birthDay ? ', after giving birth' : ''}`,
	};
}

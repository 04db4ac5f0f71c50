import { CHART_EVENT_LABELS, listMarkKinds, MARK_OPACITIES } from '../charts/chartEvents.js';
import { AXIS_FONT_SIZE } from '../charts/timeTicks.js';
import { buildWeightChart, createMarkPath } from '../charts/weightChart.js';
import { formatWeight, formatWeightChange } from '../weight/units.js';
import { html } from './html.js';

const WIDTH = 680;
const HEIGHT = 210;

function renderMark({ kind, path }) {
	return html`<path d="${path}" opacity="${MARK_OPACITIES[kind]}" />`;
}

function renderKeyItem(kind) {
	return html`<span
		><svg width="14" height="10">${renderMark({ kind, path: createMarkPath(kind, 0, 14, 5) })}</svg>
		${CHART_EVENT_LABELS[kind]}</span
	>`;
}

/** Takes the options of `buildWeightChart` other than the size, and draws in black and white. */
export function renderReportChart(options) {
	const chart = buildWeightChart({ ...options, width: WIDTH, height: HEIGHT });
	const { plot } = chart;
	const {
		unit,
		period: { statistics },
	} = options;
	const comparedPoints = [chart.baselinePoint, chart.latestPoint].filter(Boolean);

	return html`<figure>
		<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="${AXIS_FONT_SIZE}">
			${chart.weightTicks.map(({ label, y }) => html`<path d="M${plot.left},${y}H${plot.right}" stroke="silver" /><text x="${plot.left - 8}" y="${y + 4}" text-anchor="end">${label}</text>`)}
			${chart.timeTicks.map(({ label, x, labelX }) => html`<path d="M${x},${plot.bottom}v4" stroke="black" /><text x="${labelX}" y="${HEIGHT - 4}" text-anchor="middle">${label}</text>`)}
			${chart.marks.map(renderMark)}
			<path
				d="${chart.linePath}"
				fill="none"
				stroke="black"
				stroke-width="1.5"
				stroke-linejoin="round"
			/>
			${comparedPoints.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="6" fill="white" stroke="black" />`)}
			${chart.dots.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.5" />`)}
		</svg>
		<figcaption>
			<span>Change <b>${formatWeightChange(statistics.changeGrams, unit)}</b></span>
			<span>Lowest <b>${formatWeight(statistics.lowestGrams, unit)}</b></span>
			<span>Highest <b>${formatWeight(statistics.highestGrams, unit)}</b></span>
			${listMarkKinds(chart).map(renderKeyItem)}
		</figcaption>
	</figure>`;
}

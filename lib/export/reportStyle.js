import { html } from './html.js';

export const REPORT_STYLE = html`<style>
	@page {
		margin: 14mm;
	}
	body {
		margin: 0;
		color: black;
		font:
			10pt/1.35 -apple-system,
			Roboto,
			Helvetica,
			Arial,
			sans-serif;
		overflow-wrap: anywhere;
	}
	header {
		margin-bottom: 12pt;
		padding-bottom: 6pt;
		border-bottom: 1.5pt solid;
		font-size: 8.5pt;
	}
	section + section {
		break-before: page;
	}
	h1 {
		margin: 0;
		font-size: 20pt;
	}
	h2 {
		margin: 14pt 0 4pt;
		font-size: 12pt;
		break-after: avoid;
	}
	p,
	figure {
		margin: 0;
	}
	figure,
	tr {
		break-inside: avoid;
	}
	figcaption {
		display: flex;
		flex-wrap: wrap;
		justify-content: center;
		gap: 0 14pt;
		font-size: 9pt;
	}
	table {
		width: 100%;
		border-collapse: collapse;
		font-size: 9pt;
	}
	th,
	td {
		min-width: 22mm;
		padding: 2.5pt 8pt 2.5pt 0;
		border-bottom: 0.5pt solid silver;
		text-align: left;
		vertical-align: top;
	}
	th {
		border-bottom: 1pt solid black;
	}
	td,
	.fact {
		white-space: pre-wrap;
	}
	time {
		white-space: nowrap;
	}
	.profile {
		display: flex;
		align-items: flex-start;
		gap: 12pt;
	}
	.portrait {
		flex: none;
		width: 68pt;
		height: 68pt;
		border-radius: 50%;
		object-fit: cover;
	}
	.alert {
		margin-top: 10pt;
		padding: 6pt 10pt;
		border: 1.5pt solid;
		border-left-width: 6pt;
	}
</style>`;

const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 6 });
const collator = new Intl.Collator(undefined, { numeric: true });

export function formatNumber(value) {
	return numberFormatter.format(value);
}

/** For an input: the locale's decimal separator, without grouping. */
export function formatEditableNumber(value) {
	return formatNumber(0.5).includes(',') ? String(value).replace('.', ',') : String(value);
}

/** "1 weight", "1,200 weights" */
export function formatCount(count, singular, plural = `${singular}s`) {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Hazel, Pip and Clover". Hermes has no Intl.ListFormat. */
export function formatList(items) {
	if (items.length < 2) return items.join('');
	return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the truthy `details` with a middle dot. */
export function joinDetails(details) {
	return details.filter(Boolean).join(' · ');
}

export function capitalizeText(text) {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a copy of `records` in the locale's order of `name`, with "Pup 2" before "Pup 10". */
export function sortByName(records) {
	return [...records].sort((first, second) => collator.compare(first.name, second.name));
}

/** Removes differences of letter case, accents and spacing. */
export function normalizeForSearch(text) {
	return text
		.normalize('NFD')
		.replace(/[\u0300-\u036f]/g, '')
		.replace(/\s+/g, ' ')
		.trim()
		.toLowerCase();
}

export function matchesSearch(text, searchText) {
	return normalizeForSearch(text).includes(normalizeForSearch(searchText));
}

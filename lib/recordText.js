import { RECORD_TYPES } from '../schemas/recordTypes.js';
import { groupItems } from './collections.js';
import { formatCount, formatList } from './textFormat.js';

export function getRecordNoun(type) {
	return RECORD_TYPES[type]?.nouns[0] ?? 'record';
}

/** "This also deletes 3 linked records: 2 weights and 1 vet visit.", or `null` without descendants. */
export function describeCascade(descendants) {
	if (descendants.length === 0) return null;
	const descendantsByType = groupItems(descendants, (descendant) => descendant.type);
	const counts = Object.entries(RECORD_TYPES)
		.filter(([type]) => descendantsByType.has(type))
		.map(([type, { nouns }]) => formatCount(descendantsByType.get(type).length, ...nouns));
	return `This also deletes ${formatCount(descendants.length, 'linked record')}: ${formatList(counts)}.`;
}

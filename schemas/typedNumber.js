import { z } from 'zod';

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Lists the values that `text` can denote, in ascending order. A comma or a point is read both as
 * a decimal separator and as a thousands separator: "0,25" gives [0.25], "1.012,5" gives [1012.5],
 * "1,012" gives [1.012, 1012], and text that is not a non-negative number gives [].
 */
export function parseNumberCandidates(text) {
	const normalizedText = text.trim().replace(/\s+/g, ' ');
	const candidates = [];
	if (PLAIN_NUMBER.test(normalizedText)) {
		candidates.push(Number(normalizedText.replace(',', '.')));
	}
	const groupedMatch = GROUPED_NUMBER.exec(normalizedText);
	if (groupedMatch) {
		const [, integerPart, , fractionDigits = ''] = groupedMatch;
		candidates.push(Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`));
	}
	return candidates;
}

/**
 * Extends `numberSchema` to accept the text of a number field. Blank text becomes `null`.
 * "1,250" is 1250, unless `allowsThousandths` makes it ambiguous and therefore an error.
 */
export function acceptTypedNumber(numberSchema, { allowsThousandths = false } = {}) {
	return z.preprocess((input, context) => {
		if (typeof input !== 'string') return input;
		if (input.trim() === '') return null;
		const candidates = parseNumberCandidates(input);
		if (allowsThousandths && candidates.length > 1) {
			context.addIssue({
				code: 'custom',
				message: `“${input.trim()}” could be a decimal or a thousand. Type ${input.trim()}0 or ${candidates[1]}.`,
			});
		}
		return candidates.at(-1) ?? input;
	}, numberSchema);
}

export function createIntegerSchema(
	min,
	max,
	message = `Enter a whole number from ${min} to ${max}.`,
) {
	return z.int(message).min(min, message).max(max, message);
}

import { z } from 'zod';

const SURROGATE_PAIR_OR_INVALID_CHARACTER = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const SUPPORTED_YEAR = /^(19|20|21)/;
const YEAR_MESSAGE = 'Choose a year from 1900 to 2199.';
const CANONICAL_INSTANT_SUFFIX = /\.\d{3}Z$/;

/** Removes NUL, unpaired surrogates and outer whitespace. */
function sanitizeText(text) {
	return text.replace(SURROGATE_PAIR_OR_INVALID_CHARACTER, '$1').trim();
}

/** Counts code points, so that a surrogate pair is one character. */
function isWithinLength(text, maxLength) {
	if (text.length <= maxLength) return true;
	return text.length <= maxLength * 2 && [...text].length <= maxLength;
}

/** Converts to UTC with milliseconds, so that instants sort as strings. */
function normalizeInstant(instant) {
	return CANONICAL_INSTANT_SUFFIX.test(instant) ? instant : new Date(instant).toISOString();
}

function createTextSchema(maxLength, typeMessage) {
	return z
		.string(typeMessage)
		.overwrite(sanitizeText)
		.refine((text) => isWithinLength(text, maxLength), `Use ${maxLength} characters or fewer.`);
}

export function createRequiredTextSchema(maxLength, requiredMessage) {
	return createTextSchema(maxLength, requiredMessage).min(1, requiredMessage);
}

/** Blank text becomes `null`. */
export function createOptionalTextSchema(maxLength) {
	return createTextSchema(maxLength, 'Enter text.')
		.transform((text) => text || null)
		.nullish();
}

/** Accepts the keys of a table from `constants/options.js`. */
export function createEnumSchema(labels, message) {
	return z.enum(Object.keys(labels), message);
}

export function hasUniqueItems(items) {
	return new Set(items).size === items.length;
}

/** True unless both calendar days are set and `laterDay` precedes `earlierDay`. */
export function areDaysOrdered(earlierDay, laterDay) {
	return !earlierDay || !laterDay || earlierDay <= laterDay;
}

/** A UUID, or an id derived from other ids, such as `<taskId>:2027-01-07`. */
export const idSchema = z
	.string('Expected an id.')
	.regex(/^[\w.:-]{1,200}$/, 'Expected an id of 1 to 200 letters, digits or _ . : -');

/** A photo key is also a file name and a URL segment. */
export const photoKeySchema = z
	.string('Expected a photo key.')
	.regex(/^\w[\w.-]{0,99}$/, 'Expected a photo key of 1 to 100 letters, digits or _ . -');

export function createPhotoKeysSchema(maxCount) {
	return z.array(photoKeySchema).max(maxCount, `You can add up to ${maxCount} photos.`);
}

export const daySchema = z.iso.date('Choose a date.').regex(SUPPORTED_YEAR, YEAR_MESSAGE);

export const instantSchema = z.iso
	.datetime({ offset: true, abort: true, error: 'Choose a date and time.' })
	.overwrite(normalizeInstant)
	.regex(SUPPORTED_YEAR, YEAR_MESSAGE);

export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;

export const MIN_GRAMS = 50;
export const MAX_GRAMS = 2500;

export const MAX_DOSES_PER_DAY = 6;
export const MAX_HEALTH_PHOTOS = 4;
export const MAX_VISIT_PHOTOS = 6;
export const MIN_BONDING_ANIMALS = 2;
export const MAX_BONDING_ANIMALS = 10;
export const MAX_LITTER_SIZE = 20;

export const SIGN_IN_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

export const MAX_PUSH_RECORDS = 1000;
export const MAX_CLOCK_AHEAD_MS = 5 * 60 * 1000;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_SIDE_PIXELS = 1600;

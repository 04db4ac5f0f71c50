// In points. The Tailwind classes `px-4` and `p-3.5` equal the gutter and the card padding.
export const COLUMN_WIDTH = 560;
export const GUTTER_WIDTH = 16;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 10;

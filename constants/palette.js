// Surfaces behind photos and the camera are the same in both themes.
const MEDIA_COLOURS = {
	scrim: '#00000099',
	media: '#000000',
	mediaForeground: '#FFFFFF',
};

export const PALETTES = {
	light: {
		background: '#F2F2F7',
		card: '#FFFFFF',
		raised: '#E5E5EA',
		foreground: '#1C1C1E',
		mutedForeground: '#5F5F66',
		primary: '#0A7058',
		primaryForeground: '#FFFFFF',
		primaryTint: '#DDF3EC',
		warning: '#845000',
		warningTint: '#FFF0CF',
		danger: '#B3261E',
		dangerTint: '#FDE4E1',
		...MEDIA_COLOURS,
	},
	dark: {
		background: '#1C1C1E',
		card: '#2C2C2E',
		raised: '#3A3A3C',
		foreground: '#FFFFFF',
		mutedForeground: '#AEAEB2',
		primary: '#5CD0B0',
		primaryForeground: '#06281F',
		primaryTint: '#1F3B35',
		warning: '#FFC04D',
		warningTint: '#3F3115',
		danger: '#FF8A80',
		dangerTint: '#472220',
		...MEDIA_COLOURS,
	},
};

export const FACE_COLOURS = {
	blaze: '#FFFAF2',
	ears: '#BC837D',
	eyes: '#241A17',
	highlights: '#FFFFFF',
	nose: '#DE8A8A',
	mouth: '#8A5A52',
};

export const COATS = [
	{ backdrop: '#F8E2C2', left: '#DC8C3E', right: '#DC8C3E' },
	{ backdrop: '#DAEBD0', left: '#473A35', right: '#CF8238' },
	{ backdrop: '#E6DEF4', left: '#8F5B3B', right: '#8F5B3B' },
	{ backdrop: '#D6E4F5', left: '#5B5E68', right: '#5B5E68' },
	{ backdrop: '#F6DADA', left: '#E8CB98', right: '#AE7642' },
	{ backdrop: '#D3EDE6', left: '#DC8C3E', right: '#5B5E68' },
	{ backdrop: '#F3EBC4', left: '#A79C94', right: '#7A6A60' },
	{ backdrop: '#DCE0F7', left: '#E3B877', right: '#E3B877' },
	{ backdrop: '#D6E4F5', left: '#484A52', right: '#7D808A' },
	{ backdrop: '#E6DEF4', left: '#B8683A', right: '#6B4630' },
	{ backdrop: '#DAEBD0', left: '#E8CB98', right: '#DC8C3E' },
	{ backdrop: '#F6DADA', left: '#8F5B3B', right: '#A79C94' },
];

/** Colours an owner can give a group. None resembles the warning or danger colour. */
export const GROUP_COLOURS = [
	{ hex: '#2FA585', label: 'Green' },
	{ hex: '#3D8FE0', label: 'Blue' },
	{ hex: '#9370DB', label: 'Purple' },
	{ hex: '#D867B2', label: 'Pink' },
	{ hex: '#7FA332', label: 'Lime' },
	{ hex: '#7D8A99', label: 'Grey' },
];

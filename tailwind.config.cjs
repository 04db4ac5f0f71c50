const path = require('node:path');
const { CARD_RADIUS, COLUMN_WIDTH } = require('./constants/layout.js');
const { PALETTES } = require('./constants/palette.js');

function formatTokenName(colourName) {
	return colourName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function createCssVariables(palette) {
	return Object.fromEntries(
		Object.entries(palette).map(([name, value]) => [`--${formatTokenName(name)}`, value]),
	);
}

function addThemeVariables({ addBase }) {
	addBase({
		':root': createCssVariables(PALETTES.light),
		'@media (prefers-color-scheme: dark)': { ':root': createCssVariables(PALETTES.dark) },
	});
}

const tokenNames = Object.keys(PALETTES.light).map(formatTokenName);

module.exports = {
	content: [path.join(__dirname, '{app,components}/**/*.{js,jsx}')],
	presets: [require('nativewind/preset')],
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(tokenNames.map((name) => [name, `var(--${name})`])),
		},
		extend: {
			borderRadius: { card: `${CARD_RADIUS}px` },
			maxWidth: { column: `${COLUMN_WIDTH}px` },
		},
	},
	// Its reset overrides `placeholderTextColor` in a browser, and a phone has nothing to reset.
	corePlugins: { preflight: false },
	plugins: [addThemeVariables],
};

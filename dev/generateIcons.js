import { chromium } from '@playwright/test';
import { COATS } from '../constants/palette.js';
import { listFaceShapes } from '../lib/herd/face.js';
import { getLaunchOptions } from './chromium.js';

const [backdrop, ...face] = listFaceShapes();

function renderShapes(shapes) {
	return shapes.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`).join('');
}

/** Android draws a notification icon from its alpha channel alone. */
function renderSilhouette() {
	const maskShapes = face.map((shape) => ({
		...shape,
		fill: ['eyes', 'nose', 'mouth'].includes(shape.name) ? 'black' : 'white',
	}));
	return `<mask id="face">${renderShapes(maskShapes)}</mask><rect width="100" height="100" fill="white" mask="url(#face)"/>`;
}

const ICONS = [
	{
		name: 'icon',
		size: 1024,
		viewBox: '-4 1 108 108',
		content: renderShapes(face),
		background: COATS[0].backdrop,
	},
	{ name: 'adaptive-icon', size: 1024, viewBox: '-30 -26 160 160', content: renderShapes(face) },
	{ name: 'splash', size: 512, viewBox: '0 0 100 100', content: renderShapes([backdrop, ...face]) },
	{ name: 'notification-icon', size: 96, viewBox: '5 10 90 90', content: renderSilhouette() },
];

const browser = await chromium.launch(getLaunchOptions());
for (const { name, size, viewBox, content, background = 'transparent' } of ICONS) {
	const page = await browser.newPage({ viewport: { width: size, height: size } });
	await page.setContent(
		`<body style="margin: 0; background: ${background}"><svg viewBox="${viewBox}" display="block">${content}</svg>`,
	);
	await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();

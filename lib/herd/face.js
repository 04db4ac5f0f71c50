import { COATS, FACE_COLOURS } from '../../constants/palette.js';

export const FACE_VIEW_BOX = '0 0 100 100';

function createCirclePath(x, y, radius) {
	return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

const PATHS = {
	backdrop: createCirclePath(50, 50, 50),
	ears: 'M34 26C28 19 15 21 11 31C8 39 12 45 18 44C25 43 33 35 34 26ZM66 26C72 19 85 21 89 31C92 39 88 45 82 44C75 43 67 35 66 26Z',
	leftCheek: 'M51 19C35 18 25 28 21 43C18 53 14 60 14 68C14 83 31 91 51 91Z',
	rightCheek: 'M49 19C65 18 75 28 79 43C82 53 86 60 86 68C86 83 69 91 49 91Z',
	blaze:
		'M46 19Q50 18.4 54 19C55 36 57 49 63 61C66 67 69 72 69 78C69 87 60 91 50 91C40 91 31 87 31 78C31 72 34 67 37 61C43 49 45 36 46 19Z',
	eyes: createCirclePath(32, 51, 4.6) + createCirclePath(68, 51, 4.6),
	highlights: createCirclePath(33.4, 49.4, 1.5) + createCirclePath(69.4, 49.4, 1.5),
	mouth:
		'M49.3 71H50.7V76Q53 80 57 78L57.6 79.3Q52.8 81.6 50 77.6Q47.2 81.6 42.4 79.3L43 78Q47 80 49.3 76Z',
	nose: 'M43.5 66Q50 63.5 56.5 66Q55 70.5 50 72.5Q45 70.5 43.5 66Z',
};

/** The same `animalId` gives the same coat on every phone. */
export function pickCoat(animalId) {
	const checksum = [...animalId].reduce(
		(sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521,
		0,
	);
	return COATS[checksum % COATS.length];
}

/** Lists the `{ name, path, fill }` of the drawn face from back to front, starting with its backdrop. */
export function listFaceShapes(coat = COATS[0]) {
	const fills = {
		...FACE_COLOURS,
		backdrop: coat.backdrop,
		leftCheek: coat.left,
		rightCheek: coat.right,
	};
	return Object.entries(PATHS).map(([name, path]) => ({ name, path, fill: fills[name] }));
}

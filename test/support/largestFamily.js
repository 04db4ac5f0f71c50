import { createRange } from '../../lib/collections.js';
import { createRecord } from './records.js';

/** The first animal, `ancestor-1`, has 14 ancestors, 20 children and 60 grandchildren. */
export function createLargestFamily() {
	const createRelative = (id, fields) => createRecord('animal', { id, name: id, ...fields });
	return [
		...createRange(1, 15).map((number) =>
			createRelative(`ancestor-${number}`, {
				sex: number % 2 === 0 ? 'female' : 'male',
				motherId: `ancestor-${2 * number}`,
				fatherId: `ancestor-${2 * number + 1}`,
			}),
		),
		...createRange(0, 20).map((index) =>
			createRelative(`child-${index}`, { fatherId: 'ancestor-1' }),
		),
		...createRange(0, 60).map((index) =>
			createRelative(`grandchild-${index}`, { motherId: `child-${index % 20}` }),
		),
	];
}

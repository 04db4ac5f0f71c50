import { createRange } from '../../lib/collections.js';
import { runSimulation } from './simulation.js';

// sql.js fails after opening about 16,000 databases, so one process runs at most 4,000 seeds.
const [firstSeed, lastSeed] = (process.env.SIMULATION_SEEDS ?? '1-60').split('-').map(Number);
const seeds = createRange(firstSeed, lastSeed - firstSeed + 1);

test.each(seeds)(
	'three unreliable phones converge without losing a write (seed %i)',
	async (seed) => {
		await expect(runSimulation(seed)).resolves.toBeGreaterThan(0);
	},
);

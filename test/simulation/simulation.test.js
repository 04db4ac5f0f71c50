import { runSimulation } from './simulation.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 60);
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(seeds)(
	'three unreliable phones converge without losing a write (seed %i)',
	async (seed) => {
		await expect(runSimulation(seed)).resolves.toBeGreaterThan(0);
	},
);

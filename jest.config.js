// Tests of everything that runs in Node, as native ES modules. See also jest.native.config.js.
export default {
	watchman: false,
	maxWorkers: 2,
	testTimeout: 60_000,
	testEnvironment: './test/support/timeZoneEnvironment.cjs',
	testMatch: ['**/*.test.js'],
	testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
	setupFiles: ['./test/support/seedPropertyTests.js'],
	transform: {},
};

// Published only as ES modules, Flow or JSX, so Jest has to transform them.
const TRANSFORMED_PACKAGES = [
	'@?expo',
	'@?react-native',
	'@rn-primitives',
	'd3-',
	'internmap',
	'jest-expo',
	'lucide-react-native',
	'nativewind',
	'p-limit',
	'standard-navigation',
	'yocto-queue',
];

function createProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/test/native/**/*.test.{js,jsx}'],
		setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
		moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
		transform: { '\\.mjs$': 'babel-jest' },
		transformIgnorePatterns: [
			`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
			// Babel's own plugins must load untransformed.
			'/node_modules/.*(babel|/plugin/)',
		],
	};
}

export default {
	watchman: false,
	maxWorkers: 2,
	testTimeout: 180_000,
	projects: [createProject('ios'), createProject('android')],
};

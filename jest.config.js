const NATIVE_TEST_PATTERN = '<rootDir>/{test/native,device/__tests__}/**/*.test.{js,jsx}';

// Published only as ES modules or as JSX, so Jest has to transform them.
const ES_MODULE_PACKAGES = ['d3-', 'internmap', 'p-limit', 'yocto-queue'];
const NATIVE_PACKAGES = [
	'@?react-native',
	'@?expo',
	'jest-expo',
	'@rn-primitives',
	'lucide-react-native',
	'nativewind',
	'standard-navigation',
];

function createIgnorePatterns(transformedPackages) {
	return [`/node_modules/(?!${transformedPackages.join('|')})`];
}

const nodeProject = {
	displayName: 'node',
	testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.cjs',
	testMatch: ['<rootDir>/**/*.test.js', `!${NATIVE_TEST_PATTERN}`],
	transform: {
		'\\.js$': [
			'babel-jest',
			{ configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
		],
	},
	transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

function createNativeProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: [NATIVE_TEST_PATTERN],
		moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
		transform: { '\\.mjs$': 'babel-jest' },
		transformIgnorePatterns: createIgnorePatterns([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
	};
}

export default {
	watchman: false,
	testTimeout: 60_000,
	projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
};

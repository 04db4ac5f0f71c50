import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A directory may import only from the directories listed before it.
const LAYERS = [
	'constants',
	'schemas',
	'lib',
	'store',
	'api',
	'sync',
	'device',
	'context',
	'hooks',
	'components',
	'app',
	'server',
	'dev',
	'test',
];
const PHONE_LAYERS = LAYERS.slice(LAYERS.indexOf('store'), LAYERS.indexOf('server'));
const REACT_FREE_LAYERS = [...LAYERS.slice(0, LAYERS.indexOf('device')), 'server'];

const importZones = [
	...LAYERS.slice(0, -1).map((layer, index) => ({ target: layer, from: LAYERS.slice(index + 1) })),
	{ target: 'components/ui', from: 'components', except: ['./ui'] },
	{ target: 'server', from: PHONE_LAYERS },
	{ target: ['index.js', 'routes.js', 'startApp.jsx'], from: ['server', 'dev', 'test'] },
];

export default defineConfig([
	{ ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
	expoConfig,
	{
		files: ['**/*.{js,jsx,cjs}'],
		languageOptions: { ecmaVersion: 'latest' },
		settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
		rules: {
			'import/no-restricted-paths': ['error', { zones: importZones }],
			'import/order': [
				'error',
				{
					alphabetize: { order: 'asc', caseInsensitive: true },
					groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
				},
			],
			'no-nested-ternary': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
			// Their barrel files nearly double the bundle.
			'no-restricted-imports': ['error', 'lucide-react-native', 'date-fns'],
		},
	},
	{
		files: REACT_FREE_LAYERS.map((layer) => `${layer}/**`),
		rules: {
			'no-restricted-imports': [
				'error',
				{
					paths: ['react', 'react-native', 'date-fns'],
					patterns: [{ group: ['@/*'], message: 'Node loads this file: use a relative path.' }],
				},
			],
		},
	},
	{
		files: ['**/*.cjs', 'server/**', 'dev/**', 'test/**'],
		languageOptions: { globals: globals.node },
	},
	{
		files: ['**/__tests__/**', 'test/**'],
		rules: { 'import/no-restricted-paths': 'off' },
		languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
	},
]);

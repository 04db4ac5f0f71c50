import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|test|server)\/|^\/(?!node_modules).*__tests__/;

function listBundledSources(platform) {
	const directory = `dist/_expo/static/js/${platform}`;
	return readdirSync(directory)
		.filter((fileName) => fileName.endsWith('.map'))
		.flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`)).sources);
}

// Hermes's bytecode compiler has no Linux build for Arm.
execFileSync('npx', ['expo', 'export', '--source-maps', '--no-bytecode'], {
	env: {
		...process.env,
		EXPO_OFFLINE: '1',
		EXPO_NO_TELEMETRY: '1',
		EXPO_PUBLIC_API_URL: 'https://api.example.com',
	},
	stdio: 'inherit',
});

for (const platform of PLATFORMS) {
	const sources = listBundledSources(platform);
	if (!sources.includes('/startApp.jsx'))
		throw new Error(
			`The ${platform} source map lacks /startApp.jsx, so its paths cannot be checked.`,
		);
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
	if (forbiddenSources.length > 0)
		throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
	console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/.`);
}

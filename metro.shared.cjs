const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration of the Expo project at `projectRoot`. */
function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot);
	// Evaluating each module on first use shortens the cold start.
	config.transformer.getTransformOptions = async () => ({
		transform: { experimentalImportSupport: true, inlineRequires: true },
	});
	return withNativeWind(config, {
		input: path.join(__dirname, 'global.css'),
		configPath: path.join(projectRoot, 'tailwind.config.cjs'),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	});
}

module.exports = { createMetroConfig };

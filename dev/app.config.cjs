const createAppConfig = require('../app.config.cjs');

module.exports = (context) => ({
	...createAppConfig(context),
	platforms: ['ios', 'android', 'web'],
	web: { output: 'single', favicon: '../assets/splash.png' },
});

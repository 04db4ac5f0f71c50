const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(timeZone) {
	process.env.TZ = timeZone;
}

/**
 * Provides the global `setTimeZone(name)` and resets the zone to UTC before each test. A test cannot
 * set `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
class TimeZoneEnvironment extends TestEnvironment {
	async setup() {
		await super.setup();
		setTimeZone('UTC');
		this.global.setTimeZone = setTimeZone;
	}

	handleTestEvent(event) {
		if (event.name === 'test_start') setTimeZone('UTC');
	}
}

module.exports = TimeZoneEnvironment;

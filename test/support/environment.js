const PresetEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const DEFAULT_TIME_ZONE = 'America/Los_Angeles';

/**
 * The iOS preset's environment plus a `setTimeZone` global. A test's `process.env` is a copy, so
 * only the environment can change the time zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone(DEFAULT_TIME_ZONE);
  }
};

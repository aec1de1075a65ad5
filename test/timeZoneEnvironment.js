const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Sets `TZ` of the real process. The `process.env` that a test sees is a copy, which `Date` ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};

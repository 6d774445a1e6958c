const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test cannot set the time zone itself, because its `process.env` is a copy. */
module.exports = class RiyadhEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = 'Asia/Riyadh';
  }

  async teardown() {
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};

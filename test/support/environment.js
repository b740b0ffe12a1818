const { testEnvironment } = require('@react-native/jest-preset');

/** Tests get a copy of process.env, so only code out here can change the time zone. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }

  handleTestEvent({ name }) {
    if (name === 'test_start') {
      this.global.setTimeZone('UTC');
    }
  }
};

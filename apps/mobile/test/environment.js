const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Cancels a test file's timers when it ends, as the end of the process does on a phone. RTK Query cannot cancel its
 * subscription timer or the timeout of an unanswered request, and either keeps the worker from exiting.
 */
module.exports = class extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.splice(0).forEach(clearTimeout);
    await super.teardown();
  }
};

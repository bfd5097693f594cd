const { setMaxListeners } = require("node:events");
const ReactNativeEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

// Every request under way listens for the sign-in to end, and Node takes more than ten for a leak.
setMaxListeners(100);

/**
 * Ends a test at an uncaught error. When a render throws inside `findBy` or `waitFor`, their
 * promise never settles, and Jest would record the error and then sit out the test's timeout.
 */
module.exports = class extends ReactNativeEnvironment {
    handleTestEvent({ name, test }) {
        if (name === "error") this.endTest?.();
        if (name !== "test_start" || test.fn.length > 0) return;
        const { fn } = test;
        const crashed = new Promise((resolve) => (this.endTest = resolve));
        test.fn = () => Promise.race([fn(), crashed]);
    }
};

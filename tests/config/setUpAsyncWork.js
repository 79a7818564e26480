const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 20_000 });

// Storage, the network and list layout update the app between a test's steps, as on a phone, and
// tests wait for the result with findBy. React would otherwise warn about each of these updates.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Libraries leave timeouts that would keep Jest running, such as Firebase's after a failed request.
const timeouts = [];
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...parameters) => {
  const timeout = nodeSetTimeout(...parameters);
  timeouts.push(timeout);
  return timeout;
};
const nodeClearTimeout = globalThis.clearTimeout;
afterAll(() => timeouts.forEach((timeout) => nodeClearTimeout(timeout)));

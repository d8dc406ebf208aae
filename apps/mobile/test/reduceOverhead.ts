// The preset's clock is a jest.fn, which records each of React's calls for the rest of the file.
performance.now = Date.now;

// React's development build captures a stack for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// Each export of react-native is a getter that calls require, and Jest resolves the path again on every call.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

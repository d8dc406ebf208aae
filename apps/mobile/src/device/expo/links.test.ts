import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { expoLinks } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const INVITE_URL = 'awning://invite/ABCD2345';
const nativeListeners = new Set();

/** As the native module does, keeps the latest link and tells the listeners. */
function receiveLink(url) {
  getLinkingURL.mockReturnValue(url);
  nativeListeners.forEach((listener) => listener({ url }));
}

beforeEach(() => {
  nativeListeners.clear();
  getLinkingURL.mockReturnValue(null);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  addEventListener.mockImplementation((_type, listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

test('the link that launched the app reaches the first listener only', () => {
  receiveLink(INVITE_URL);
  const listener = jest.fn();

  expoLinks.subscribe(listener);
  expoLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('a link that reached a listener is not repeated to a later one', () => {
  const listener = jest.fn();
  expoLinks.subscribe(listener);

  receiveLink(INVITE_URL);
  expoLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('a link that arrives after unsubscribing waits for the next listener', () => {
  const [previousListener, nextListener] = [jest.fn(), jest.fn()];
  expoLinks.subscribe(previousListener)();

  receiveLink(INVITE_URL);
  expoLinks.subscribe(nextListener);

  expect([previousListener.mock.calls, nextListener.mock.calls]).toEqual([[], [[INVITE_URL]]]);
});

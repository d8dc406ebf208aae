import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../src/app/App';
import { createFakeDevice } from './fakes/device';
import { API_URL, FakeServer } from './fakes/server';

/** Mounts the whole app, with its real store and navigation, signed in unless `isSignedIn` is false. */
export async function renderApp({ server = new FakeServer(), device = createFakeDevice(), isSignedIn = true } = {}) {
  server.install();
  if (isSignedIn) await device.secureStorage.setItem('token', 'test-token');
  const navigationRef = createNavigationContainerRef();
  const { unmount } = await render(<App apiUrl={API_URL} device={device} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  return {
    server,
    device,
    unmount,
    getRoute: () => navigationRef.getCurrentRoute(),
    navigate: (name, params?) => act(async () => navigationRef.navigate(name, params)),
    emitEvent: (type, data) => act(async () => server.emitEvent(type, data)),
    setOnline: (isOnline) =>
      act(async () => {
        server.isReachable = isOnline;
        device.connectivity.emit(isOnline);
      }),
  };
}

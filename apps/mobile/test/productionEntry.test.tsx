import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoSecureStorage } from '../src/device/expo/secureStorage';
import { buildTopic, buildWorkspace } from './builders';
import { API_URL } from './fakes/server';
import { FakeChatServer } from './startSync';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  getRecordingPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => {
  const subscribe = () => ({ remove: () => undefined });
  return {
    PermissionStatus: {},
    AndroidImportance: {},
    addNotificationResponseReceivedListener: subscribe,
    addPushTokenListener: subscribe,
    getLastNotificationResponse: () => null,
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: false, status: 'denied' }),
    getPresentedNotificationsAsync: async () => [],
    setBadgeCountAsync: async () => true,
    setNotificationChannelAsync: async () => null,
    setNotificationHandler: () => undefined,
  };
});
jest.mock('expo-video', () => ({}));
jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: async (key, value) => entries.set(key, value),
  };
});

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

function importRootComponent() {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  require('../index');
  return registerRootComponent.mock.calls[0][0];
}

/** Makes the library return a HEIC photo, and returns the JPEG in the system's cache that it is encoded to. */
function mockLibraryPhoto() {
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  encodedFile.write(JPEG_BYTES);
  const size = { width: 400, height: 300 };
  const image = { ...size, saveAsync: async () => ({ ...size, uri: encodedFile.uri }), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///library/1.heic', type: 'image', mimeType: 'image/heic' }],
  });
  return encodedFile;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('the production entry sends a photo that was queued before a restart', async () => {
  const server = new FakeChatServer().install();
  server.on('GET /workspaces', { items: [buildWorkspace()] }).on('GET /workspaces/:id', buildWorkspace());
  server.on('GET /workspaces/:id/topics', { items: [buildTopic()] }).on('GET /topics/:id', buildTopic());
  server.on('GET /topics/:id/messages', { items: [], lastSequence: 0, lastReadSequence: 0 });
  const encodedFile = mockLibraryPhoto();
  await expoSecureStorage.setItem('token', 'test-token');
  const Root = importRootComponent();
  await render(<Root />);
  await pressButton(/Stores/);
  await pressButton(/Window displays/);
  await screen.findByRole('button', { name: 'Attach' });

  server.isReachable = false;
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  await pressButton('Attach');
  await pressButton('Photo library');
  await pressButton('Send');
  await screen.findByText('Sending…');
  await screen.unmount();
  expect(encodedFile.exists).toBe(false);
  server.isReachable = true;
  await render(<Root />);

  await waitFor(() => expect(server.messages).toMatchObject([{ kind: 'image' }]));
  expect(server.listRequests('PUT /attachments/:id/content').map(({ body }) => body)).toEqual([JPEG_BYTES]);
});

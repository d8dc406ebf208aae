import { appStateLifecycle } from '@awning/mobile/src/device/expo/lifecycle';
import type { Device } from '@awning/mobile/src/device/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { stubCamera } from './camera';
import { stubConnectivity } from './connectivity';
import { stubDownloads } from './downloads';
import { stubFileStore } from './files';
import { stubLinks } from './links';
import { stubNotifications } from './notifications';
import { stubMediaPermissions } from './mediaPermissions';
import { stubMediaProcessor } from './mediaProcessor';
import { stubPicker } from './picker';
import { stubPlayers } from './players';
import { stubRecorder } from './recorder';
import { stubSharing } from './sharing';

export const browserDevice: Device = {
  generateUuid: () => crypto.randomUUID(),
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  files: stubFileStore,
  connectivity: stubConnectivity,
  lifecycle: appStateLifecycle,
  links: stubLinks,
  notifications: stubNotifications,
  camera: stubCamera,
  downloads: stubDownloads,
  mediaPermissions: stubMediaPermissions,
  mediaProcessor: stubMediaProcessor,
  picker: stubPicker,
  players: stubPlayers,
  recorder: stubRecorder,
  sharing: stubSharing,
};

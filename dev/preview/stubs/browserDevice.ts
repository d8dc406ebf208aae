import { appStateLifecycle } from '@awning/mobile/src/device/expo/lifecycle';
import type { Device } from '@awning/mobile/src/device/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { stubConnectivity } from './connectivity';
import { stubFileStore } from './files';
import { stubLinks } from './links';
import { stubNotifications } from './notifications';
import { stubPicker } from './picker';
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
  picker: stubPicker,
  sharing: stubSharing,
};

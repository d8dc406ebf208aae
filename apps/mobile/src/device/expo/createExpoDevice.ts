import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Device } from '../types';
import { createNetInfoConnectivity } from './connectivity';
import { expoFileStore } from './files';
import { appStateLifecycle } from './lifecycle';
import { expoLinks } from './links';
import { expoNotifications } from './notifications';
import { expoPicker } from './picker';
import { expoSecureStorage } from './secureStorage';
import { expoSharing } from './sharing';

export function createExpoDevice(apiUrl: string): Device {
  return {
    generateUuid: randomUUID,
    storage: AsyncStorage,
    secureStorage: expoSecureStorage,
    files: expoFileStore,
    connectivity: createNetInfoConnectivity(apiUrl),
    lifecycle: appStateLifecycle,
    links: expoLinks,
    notifications: expoNotifications,
    picker: expoPicker,
    sharing: expoSharing,
  };
}

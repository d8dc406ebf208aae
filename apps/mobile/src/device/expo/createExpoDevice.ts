import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Device } from '../types';
import { expoCamera } from './camera';
import { createNetInfoConnectivity } from './connectivity';
import { expoDownloads } from './downloads';
import { expoFileStore } from './files';
import { appStateLifecycle } from './lifecycle';
import { expoLinks } from './links';
import { expoNotifications } from './notifications';
import { expoMediaPermissions } from './mediaPermissions';
import { expoMediaProcessor } from './mediaProcessor';
import { expoPicker } from './picker';
import { expoPlayers } from './players';
import { expoRecorder } from './recorder';
import { expoSecureStorage } from './secureStorage';
import { expoSharing } from './sharing';

export function createExpoDevice(): Device {
  return {
    generateUuid: randomUUID,
    storage: AsyncStorage,
    secureStorage: expoSecureStorage,
    files: expoFileStore,
    connectivity: createNetInfoConnectivity(),
    lifecycle: appStateLifecycle,
    links: expoLinks,
    notifications: expoNotifications,
    camera: expoCamera,
    downloads: expoDownloads,
    mediaPermissions: expoMediaPermissions,
    mediaProcessor: expoMediaProcessor,
    picker: expoPicker,
    players: expoPlayers,
    recorder: expoRecorder,
    sharing: expoSharing,
  };
}

import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';

import type { MediaPermissions, MediaPermissionStatus } from '../mediaPermissions';

function toStatus({ granted, canAskAgain }: PermissionResponse): MediaPermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

export const expoMediaPermissions: MediaPermissions = {
  getStatus: async (permission) =>
    toStatus(await (permission === 'camera' ? Camera.getCameraPermissionsAsync() : getRecordingPermissionsAsync())),
  request: async (permission) =>
    toStatus(
      await (permission === 'camera' ? Camera.requestCameraPermissionsAsync() : requestRecordingPermissionsAsync()),
    ),
  openSettings: () => Linking.openSettings(),
};

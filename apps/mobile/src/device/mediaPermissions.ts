export type MediaPermission = 'camera' | 'microphone';

/** `askable` shows the system's prompt on request. Only the phone's settings can change `refused`. */
export type MediaPermissionStatus = 'granted' | 'askable' | 'refused';

export interface MediaPermissions {
  getStatus(permission: MediaPermission): Promise<MediaPermissionStatus>;
  request(permission: MediaPermission): Promise<MediaPermissionStatus>;
  openSettings(): Promise<void>;
}

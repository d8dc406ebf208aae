import type { NotificationData, NotificationPermission, Notifications } from '@awning/mobile/src/device/notifications';

const PERMISSION_KEY = 'notificationPermission';
const LAUNCH_TAP_KEY = 'notificationTap';

function grantPermission(): Promise<NotificationPermission> {
  localStorage.removeItem(PERMISSION_KEY);
  return Promise.resolve('granted');
}

/**
 * A browser receives no push. To try the app's side, set `localStorage.notificationPermission` to `askable` or
 * `blocked`, or `localStorage.notificationTap` to a notification's data as JSON, and reload.
 */
export const stubNotifications: Notifications = {
  getPermission: () => Promise.resolve((localStorage.getItem(PERMISSION_KEY) ?? 'granted') as NotificationPermission),
  requestPermission: grantPermission,
  openSettings: async () => void (await grantPermission()),
  getToken: () => Promise.resolve({ token: 'browser-preview', platform: 'android' }),
  subscribeToToken: () => () => undefined,
  revokeToken: () => Promise.resolve(),
  subscribeToTaps(listener) {
    const tapJson = localStorage.getItem(LAUNCH_TAP_KEY);
    localStorage.removeItem(LAUNCH_TAP_KEY);
    if (tapJson) listener(JSON.parse(tapJson) as NotificationData);
    return () => undefined;
  },
  setForegroundFilter: () => () => undefined,
  dismiss: () => Promise.resolve(),
  setBadgeCount: () => Promise.resolve(),
};

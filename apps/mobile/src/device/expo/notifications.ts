import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationData, NotificationPermission, Notifications, PushToken } from '../notifications';

/** The server names this channel in each Android notification. */
const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages, broadcasts, tasks and forms',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before the first prompt too, so `canAskAgain` decides. */
function convertPermission(permission: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (permission.status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return permission.canAskAgain ? 'askable' : 'blocked';
}

function convertToken({ type, data }: ExpoNotifications.DevicePushToken): PushToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

/** On iOS, `content.data` holds only the `body` key of Expo's own push service. The trigger holds the whole payload. */
function getData({ request: { content, trigger } }: ExpoNotifications.Notification): NotificationData {
  return (trigger && 'payload' in trigger ? trigger.payload : undefined) ?? content.data ?? {};
}

export const expoNotifications: Notifications = {
  getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async getToken() {
    await createAndroidChannel();
    return convertToken(await ExpoNotifications.getDevicePushTokenAsync());
  },

  subscribeToToken(listener) {
    const subscription = ExpoNotifications.addPushTokenListener((token) => listener(convertToken(token)));
    return () => subscription.remove();
  },

  revokeToken: () => ExpoNotifications.unregisterForNotificationsAsync(),

  subscribeToTaps(listener) {
    function reportTap({ notification }: ExpoNotifications.NotificationResponse) {
      ExpoNotifications.clearLastNotificationResponse();
      listener(getData(notification));
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    const earlierTap = ExpoNotifications.getLastNotificationResponse();
    if (earlierTap) reportTap(earlierTap);
    return () => subscription.remove();
  },

  setForegroundFilter(shouldShow) {
    ExpoNotifications.setNotificationHandler({
      handleNotification(notification) {
        const isShown = shouldShow(getData(notification));
        // The open app sets the badge from its own, newer counts.
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });
    return () => ExpoNotifications.setNotificationHandler(null);
  },

  async dismiss(matches) {
    const presented = await ExpoNotifications.getPresentedNotificationsAsync();
    await Promise.all(
      presented
        .filter((notification) => matches(getData(notification)))
        .map(({ request }) => ExpoNotifications.dismissNotificationAsync(request.identifier)),
    );
  },

  async setBadgeCount(count) {
    await ExpoNotifications.setBadgeCountAsync(count);
  },
};

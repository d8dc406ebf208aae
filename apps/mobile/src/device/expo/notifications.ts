import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationData, NotificationPermission, Notifications, PushToken } from '../notifications';
import { blockChannels, createChannel, deleteChannels } from './androidChannel';

/** Android 13 reports `denied` before the first prompt too, so `canAskAgain` decides. */
function convertPermission(permission: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (permission.status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return permission.canAskAgain ? 'askable' : 'blocked';
}

async function convertToken({ type, data }: ExpoNotifications.DevicePushToken): Promise<PushToken> {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android', channelId: await createChannel() };
}

function getData({ request: { identifier, content, trigger } }: ExpoNotifications.Notification): NotificationData {
  // A notification that FCM displayed in the background has no data, so the server repeats the data in its tag.
  const tag = new URLSearchParams(identifier.split('?')[1]).get('tag');
  if (tag) return Object.fromEntries(new URLSearchParams(tag));
  // On iOS, `content.data` holds only the `body` key of Expo's own push service. The trigger holds the whole payload.
  return (trigger && 'payload' in trigger ? trigger.payload : undefined) ?? content.data ?? {};
}

export const expoNotifications: Notifications = {
  getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return convertPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  getToken: async () => convertToken(await ExpoNotifications.getDevicePushTokenAsync()),

  subscribeToToken(listener) {
    const subscription = ExpoNotifications.addPushTokenListener(
      (token) => void Promise.allSettled([convertToken(token).then(listener)]),
    );
    return () => subscription.remove();
  },

  async revokeToken() {
    const blockedChannelIds = await blockChannels();
    await ExpoNotifications.unregisterForNotificationsAsync();
    await deleteChannels(blockedChannelIds);
  },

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
    // Android counts the notifications itself, and a count of zero would dismiss them all.
    if (Platform.OS === 'ios') await ExpoNotifications.setBadgeCountAsync(count);
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoNotifications } from './notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  getNotificationChannelsAsync: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);

/** The importance of each Android channel. As on a phone, a change can only lower it. */
const importanceByChannelId = new Map();

beforeEach(async () => {
  await AsyncStorage.clear();
  importanceByChannelId.clear();
  Object.values(expo).forEach((member) => member.mockReset?.());
  expo.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });
  expo.setNotificationChannelAsync.mockImplementation(async (id, { importance }) =>
    importanceByChannelId.set(id, Math.min(importance, importanceByChannelId.get(id) ?? importance)),
  );
  expo.getNotificationChannelsAsync.mockImplementation(async () =>
    [...importanceByChannelId.keys()].map((id) => ({ id })),
  );
  expo.deleteNotificationChannelAsync.mockImplementation(async (id) => importanceByChannelId.delete(id));
});

/** The shape in which expo-notifications reports a push that did not come through Expo's own service. */
function buildNotification(topicId: string) {
  const data = { screen: 'Chat', topicId };
  const fields = Platform.select({
    ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...data } } },
    android: { content: { data }, trigger: { type: 'push' } },
  });
  return { request: { identifier: `about-${topicId}`, ...fields } };
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'askable'],
  ['denied', true, 'askable'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedPermission) => {
  expo.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await expoNotifications.getPermission()).toBe(expectedPermission);
});

test('the token is the native one, with its platform', async () => {
  expect(await expoNotifications.getToken()).toMatchObject({ token: 'native-token', platform: Platform.OS });
});

if (Platform.OS === 'android') {
  describe('the channel', () => {
    const { HIGH, NONE } = ExpoNotifications.AndroidImportance;

    async function revokeTokenOffline() {
      expo.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
      await expect(expoNotifications.revokeToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
    }

    test('exists by the time a token names it', async () => {
      const { channelId } = await expoNotifications.getToken();

      expect(importanceByChannelId.get(channelId)).toBe(HIGH);
    });

    test('is blocked when the token cannot be revoked', async () => {
      const { channelId } = await expoNotifications.getToken();

      await revokeTokenOffline();

      expect(importanceByChannelId.get(channelId)).toBe(NONE);
    });

    test('of the next member is not blocked', async () => {
      await expoNotifications.getToken();
      await revokeTokenOffline();

      const { channelId } = await expoNotifications.getToken();

      expect(importanceByChannelId.get(channelId)).toBe(HIGH);
    });

    test('is deleted once the token is revoked', async () => {
      await expoNotifications.getToken();
      await revokeTokenOffline();

      await expoNotifications.revokeToken();

      expect(importanceByChannelId.size).toBe(0);
    });
  });
}

test('a tap reports the data that the server attached', () => {
  const listener = jest.fn();
  expoNotifications.subscribeToTaps(listener);

  expo.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: buildNotification('topic-1') });

  expect(listener.mock.calls).toMatchObject([[{ screen: 'Chat', topicId: 'topic-1' }]]);
});

test('the tap that launched the app is reported to the first listener only', () => {
  expo.getLastNotificationResponse.mockReturnValue({ notification: buildNotification('topic-1') });
  expo.clearLastNotificationResponse.mockImplementation(() => expo.getLastNotificationResponse.mockReturnValue(null));
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);
  expoNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['open-topic', false],
  ['other-topic', true],
])('the foreground filter decides banner, list and sound for %s', async (topicId, isShown) => {
  expoNotifications.setForegroundFilter((data) => data.topicId !== 'open-topic');

  const behavior = await expo.setNotificationHandler.mock.calls[0][0].handleNotification(buildNotification(topicId));

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown });
});

test('only the matching notifications are dismissed', async () => {
  expo.getPresentedNotificationsAsync.mockResolvedValue(['topic-1', 'topic-2'].map(buildNotification));

  await expoNotifications.dismiss((data) => data.topicId === 'topic-2');

  expect(expo.dismissNotificationAsync.mock.calls).toEqual([['about-topic-2']]);
});

test('a notification that FCM displayed in the background is matched by its tag', async () => {
  const identifier = 'expo-notifications://foreign_notifications?tag=screen%3DChat%26topicId%3Dtopic-1&id=0';
  const content = { data: { 'android.title': 'Window displays' } };
  expo.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier, content, trigger: null } }]);

  await expoNotifications.dismiss((data) => data.topicId === 'topic-1');

  expect(expo.dismissNotificationAsync.mock.calls).toEqual([[identifier]]);
});

test('the icon count is set on iOS only', async () => {
  await expoNotifications.setBadgeCount(0);

  expect(expo.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[0]] : []);
});

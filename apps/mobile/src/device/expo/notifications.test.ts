import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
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

afterEach(() => jest.resetAllMocks());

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
  expo.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  expect(await expoNotifications.getToken()).toEqual({ token: 'native-token', platform: Platform.OS });
});

test("Android's channel exists by the time a token does", async () => {
  expo.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  await expoNotifications.getToken();

  const channelIds = expo.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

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

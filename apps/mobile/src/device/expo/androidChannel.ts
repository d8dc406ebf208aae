import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import {
  AndroidImportance,
  deleteNotificationChannelAsync,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID_KEY = 'notificationChannelId';
/** The ID of the first channel, and the prefix of every later one. */
const DEFAULT_CHANNEL_ID = 'default';
const CHANNEL_NAME = 'Messages, broadcasts, tasks and forms';

/** Resolves to the ID of the channel that the server must name, or to undefined on iOS. A repeat changes nothing. */
export async function createChannel(): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const channelId = (await AsyncStorage.getItem(CHANNEL_ID_KEY)) ?? DEFAULT_CHANNEL_ID;
  await setNotificationChannelAsync(channelId, { name: CHANNEL_NAME, importance: AndroidImportance.HIGH });
  return channelId;
}

/**
 * Hides later notifications on the app's channels, and resolves to their IDs. It needs no network. An app cannot
 * raise a channel's importance again, so the next `createChannel` uses a new ID.
 */
export async function blockChannels(): Promise<string[]> {
  if (Platform.OS !== 'android') return [];
  await AsyncStorage.setItem(CHANNEL_ID_KEY, `${DEFAULT_CHANNEL_ID}-${randomUUID()}`);
  const channelIds = (await getNotificationChannelsAsync())
    .map(({ id }) => id)
    .filter((id) => id.startsWith(DEFAULT_CHANNEL_ID));
  await Promise.all(
    channelIds.map((id) => setNotificationChannelAsync(id, { name: CHANNEL_NAME, importance: AndroidImportance.NONE })),
  );
  return channelIds;
}

/** Call it only once the token is revoked: FCM shows a notification for a missing channel on a fallback channel. */
export async function deleteChannels(channelIds: string[]): Promise<void> {
  await Promise.all(channelIds.map((id) => deleteNotificationChannelAsync(id)));
}

import type { Unsubscribe } from './connectivity';

/** `askable` can still show the system's prompt. `blocked` changes only in the system's settings. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

/** The address of this phone at APNs or FCM. */
export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
  /** The Android channel that shows this member's notifications. */
  channelId?: string;
}

/** What the server attached to a notification, possibly with keys that the operating system added. */
export type NotificationData = Record<string, unknown>;

export type NotificationPredicate = (data: NotificationData) => boolean;

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;

  /** Needs no permission. Rejects without a network, and on a phone or build without a push service. */
  getToken(): Promise<PushToken>;
  subscribeToToken(listener: (token: PushToken) => void): Unsubscribe;
  /**
   * Shows no notification until the next `getToken`, regardless of what the server has stored. On Android it rejects
   * without a network: notifications then still reach the phone, hidden.
   */
  revokeToken(): Promise<void>;

  /** Reports each tap once. A tap that had no listener, such as the one that launched the app, is reported at once. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
  /** While the app is open, shows only the notifications that `shouldShow` accepts. Without a filter it shows none. */
  setForegroundFilter(shouldShow: NotificationPredicate): Unsubscribe;
  /** Removes the matching notifications from the notification list. */
  dismiss(matches: NotificationPredicate): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}

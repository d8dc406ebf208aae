import { useEffect } from 'react';

import { useDevice } from '../../device/DeviceContext';

/**
 * Leaves nothing of the previous member's notifications on the phone. After a sign-out without a network the server
 * still holds the token, so the phone revokes it itself, and tries again whenever a network returns.
 */
export function NotificationCleanup() {
  const { notifications, connectivity } = useDevice();

  useEffect(() => {
    function clearNotifications() {
      void Promise.allSettled([
        notifications.revokeToken(),
        notifications.dismiss(() => true),
        notifications.setBadgeCount(0),
      ]);
    }
    clearNotifications();
    return connectivity.subscribe((hasNetwork) => hasNetwork && clearNotifications());
  }, [notifications, connectivity]);

  // Discard taps, so that none opens a screen for whoever signs in next.
  useEffect(() => notifications.subscribeToTaps(() => undefined), [notifications]);

  return null;
}

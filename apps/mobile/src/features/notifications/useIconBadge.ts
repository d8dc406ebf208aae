import { useEffect } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { selectCatchUpCount } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { useFeatures } from '../common/feature';

/** Its photos already count as messages. The server leaves it out of a push's count too. */
const UNCOUNTED_TAB_NAME = 'Gallery';

/** Keeps the number on the app icon equal to the sum of the tabs' badges. */
export function useIconBadge(): void {
  const { notifications } = useDevice();
  const tabs = useFeatures().flatMap(({ tab }) => (tab && tab.name !== UNCOUNTED_TAB_NAME ? tab : []));
  const badgeCount = useAppSelector((state) => tabs.reduce((sum, tab) => sum + tab.selectBadgeCount(state), 0));
  const catchUpCount = useAppSelector(selectCatchUpCount);

  // A push changes the icon while the app sleeps. Its count is newer than the cache, and older than a catch-up.
  useEffect(() => {
    if (catchUpCount > 0) void Promise.allSettled([notifications.setBadgeCount(badgeCount)]);
  }, [badgeCount, catchUpCount, notifications]);
}

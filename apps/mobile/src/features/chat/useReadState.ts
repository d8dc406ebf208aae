import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { useIsOnScreen } from '../common/useIsOnScreen';
import { topicRead } from '../workspaces/readMarkers';
import { selectFirstUnreadSequence } from '../workspaces/unread';

/** Advances the read marker to `visibleSequence` while the topic is in front of the member. */
export function useReadMarker(topicId: string, visibleSequence: number | undefined): void {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (isOnScreen && visibleSequence !== undefined) dispatch(topicRead({ topicId, sequence: visibleSequence }));
  }, [dispatch, topicId, isOnScreen, visibleSequence]);
}

/**
 * Returns the sequence that the "New" divider precedes. It stays while the member reads, and a message that arrives
 * before their eyes gets none.
 */
export function useDividerSequence(topicId: string, isAtLatest: boolean): number | undefined {
  const firstUnreadSequence = useAppSelector((state) => selectFirstUnreadSequence(state, topicId));
  const isLive = useAppSelector((state) => state.connection.status === 'online');
  const isFollowing = useIsOnScreen() && isLive && isAtLatest;
  const [dividerSequence, setDividerSequence] = useState(firstUnreadSequence);
  if (dividerSequence === undefined && firstUnreadSequence !== undefined && !isFollowing) {
    setDividerSequence(firstUnreadSequence);
  }
  return dividerSequence;
}

import { useEffect, useEffectEvent } from 'react';

import { selectCatchUpCount } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { useIsOnScreen } from './useIsOnScreen';

/**
 * Calls `markSeen` while the calling screen is in front of the member, for each new `marker`. It calls it again after
 * each catch-up, so a failure needs no handling. `marker` is undefined when there is nothing to mark.
 */
export function useSeenEffect<Marker extends string | number>(
  marker: Marker | undefined,
  markSeen: (marker: Marker) => unknown,
): void {
  const visibleMarker = useIsOnScreen() ? marker : undefined;
  const catchUpCount = useAppSelector(selectCatchUpCount);
  const markCurrent = useEffectEvent(markSeen);
  useEffect(() => {
    if (visibleMarker !== undefined) void Promise.allSettled([markCurrent(visibleMarker)]);
  }, [visibleMarker, catchUpCount]);
}

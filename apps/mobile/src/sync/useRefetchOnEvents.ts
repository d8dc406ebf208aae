import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from './hooks';
import type { EventType } from './types';

const REFETCH_DELAY_MS = 300;

/**
 * Refetches a mounted query after events of `eventTypes`, for a result that only the server can compute.
 * A burst of events costs one request, and an event during a request causes another.
 */
export function useRefetchOnEvents(
  query: { isFetching: boolean; refetch: () => unknown },
  eventTypes: EventType[],
): void {
  const eventCount = useAppSelector((state) =>
    eventTypes.reduce((sum, type) => sum + (state.connection.eventCounts[type] ?? 0), 0),
  );
  const [handledEventCount, setHandledEventCount] = useState(eventCount);
  const needsRefetch = eventCount !== handledEventCount && !query.isFetching;
  const refetchNow = useEffectEvent(() => {
    setHandledEventCount(eventCount);
    query.refetch();
  });

  useEffect(() => {
    if (!needsRefetch) return;
    const timer = setTimeout(() => refetchNow(), REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [needsRefetch]);
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { getErrorText, isAccessError, toApiError } from '../../api/errors';
import { selectCatchUpCount, selectIsOffline } from '../../sync/connectionSlice';
import { useAppSelector } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListSkeleton } from '../../ui/Skeleton';
import { UnavailableState } from './UnavailableState';

export interface Query<Data> {
  currentData?: Data;
  isError: boolean;
  error?: unknown;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  /** The sentence for a record that is deleted or outside the member's access. */
  missingText?: string;
  children: (data: Data) => ReactNode;
}

type RetryableQuery = Pick<Query<unknown>, 'isError' | 'refetch'>;

/** Nested boundaries share the banner of the outer one. `retryCount` counts its presses. */
const RefreshBannerContext = createContext({ isVisible: false, retryCount: 0 });

/** Repeats a failed query each time `triggerCount` increases. */
function useRetryOnTrigger(query: RetryableQuery, triggerCount: number): void {
  const retryIfFailed = useEffectEvent(() => query.isError && query.refetch());
  // On mount the query's own hook fetches, and refetch throws until that hook's effect has run.
  const [initialTriggerCount] = useState(triggerCount);
  useEffect(() => {
    if (triggerCount !== initialTriggerCount) retryIfFailed();
  }, [triggerCount, initialTriggerCount]);
}

/** Repeats a failed query after each reconnection. */
export function useRetryOnReconnect(query: RetryableQuery): void {
  useRetryOnTrigger(query, useAppSelector(selectCatchUpCount));
}

/** Shows the loading, failed, offline and no-access states of a query, and its data whenever there is any. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  missingText = "It was removed, or you don't have access to it.",
  children,
}: QueryBoundaryProps<Data>) {
  const isOffline = useAppSelector(selectIsOffline);
  const outerBanner = use(RefreshBannerContext);
  const [ownRetryCount, setOwnRetryCount] = useState(0);
  const retryCount = outerBanner.retryCount + ownRetryCount;
  useRetryOnReconnect(query);
  useRetryOnTrigger(query, retryCount);

  if (query.isError && isAccessError(toApiError(query.error))) {
    return <UnavailableState text={missingText} />;
  }
  if (query.currentData !== undefined) {
    const isStale = query.isError && !isOffline;
    return (
      <RefreshBannerContext value={{ isVisible: isStale || outerBanner.isVisible, retryCount }}>
        {isStale && !outerBanner.isVisible && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            text="Couldn't refresh."
            action={{ label: 'Try again', onPress: () => setOwnRetryCount(ownRetryCount + 1) }}
          />
        )}
        {children(query.currentData)}
      </RefreshBannerContext>
    );
  }
  return query.isError ? <LoadFailure error={query.error} onRetry={query.refetch} /> : skeleton;
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'No connection' : "Couldn't load this"}
      text={
        isOffline ? "This isn't saved on your phone yet. It will load when you're back online." : getErrorText(error)
      }
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

import { useRef, useState } from 'react';

import { useRetryOnReconnect } from '../common/QueryBoundary';

export interface Loader {
  isError: boolean;
  /** Does nothing while a load is in progress. */
  load: () => void;
}

/** Tracks the failure of `request`, and repeats a failed one after each reconnection. */
export function useLoader(request: () => Promise<unknown>): Loader {
  const isLoading = useRef(false);
  const [isError, setIsError] = useState(false);

  function load() {
    if (isLoading.current) return;
    isLoading.current = true;
    setIsError(false);
    void request()
      .catch(() => setIsError(true))
      .finally(() => (isLoading.current = false));
  }

  useRetryOnReconnect({ isError, refetch: load });
  return { isError, load };
}

import { useRef, useState } from 'react';

import { useRetryOnReconnect } from '../common/QueryBoundary';

export interface Loader {
  isError: boolean;
  error?: unknown;
  /** Does nothing while a load is in progress. */
  load: () => void;
}

/** Tracks the failure of `request`, and repeats a failed one after each reconnection. */
export function useLoader(request: () => Promise<unknown>): Loader {
  const isLoading = useRef(false);
  const [error, setError] = useState<unknown>();
  const isError = error !== undefined;

  function load() {
    if (isLoading.current) return;
    isLoading.current = true;
    setError(undefined);
    void request()
      .catch(setError)
      .finally(() => (isLoading.current = false));
  }

  useRetryOnReconnect({ isError, refetch: load });
  return { isError, error, load };
}

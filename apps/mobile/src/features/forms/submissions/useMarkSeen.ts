import { useEffect } from 'react';

import { api, type Submission } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../../sync/hooks';
import { useIsOnScreen } from '../../common/useIsOnScreen';
import { storeSubmissions } from '../cacheUpdates';

/** Marks the decision on the member's own submission as seen while it is on screen. */
export function useMarkSeen({ id, hasUnseenDecision }: Submission): void {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  const isOnline = useAppSelector((state) => state.connection.status === 'online');
  useEffect(() => {
    if (!hasUnseenDecision || !isOnScreen || !isOnline) return;
    dispatch(callEndpoint(api.endpoints.markSubmissionSeen, { id })).then(
      (submission) => dispatch(storeSubmissions([submission])),
      () => undefined, // The badge stays, and the next connection or visit tries again.
    );
  }, [dispatch, id, hasUnseenDecision, isOnScreen, isOnline]);
}

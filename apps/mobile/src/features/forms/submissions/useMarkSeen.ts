import { api, type Submission } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import { useAppDispatch } from '../../../sync/hooks';
import { useSeenEffect } from '../../common/useSeenEffect';
import { storeSubmissions } from '../cacheUpdates';

/** Marks the decision on the member's own submission as seen while it is on screen. */
export function useMarkSeen({ id, hasUnseenDecision }: Submission): void {
  const dispatch = useAppDispatch();
  useSeenEffect(hasUnseenDecision ? id : undefined, async () => {
    dispatch(storeSubmissions([await dispatch(callEndpoint(api.endpoints.markSubmissionSeen, { id }))]));
  });
}

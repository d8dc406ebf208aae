import { useEffect } from 'react';

import { api, type GalleryItem } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { useIsOnScreen } from '../common/useIsOnScreen';

/** Moves the member's marker to `newestItem` while it is on screen. A failed request is repeated after the next catch-up. */
export function useSeenMarker(newestItem: GalleryItem | undefined): void {
  const dispatch = useAppDispatch();
  const catchUpCount = useAppSelector((state) => state.connection.catchUpCount);
  const seenAt = useIsOnScreen() ? newestItem?.createdAt : undefined;

  useEffect(() => {
    if (seenAt)
      void Promise.allSettled([
        dispatch(callEndpoint(api.endpoints.markGallerySeen, { gallerySeenInput: { seenAt } })),
      ]);
  }, [dispatch, seenAt, catchUpCount]);
}

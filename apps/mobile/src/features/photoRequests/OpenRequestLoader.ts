import { useEffect } from 'react';

import { useAppDispatch } from '../../sync/hooks';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { prefetchThumbnail } from '../media/attachmentSource';
import { OPEN_REQUESTS_ARG, photoRequestApi } from './photoRequestApi';
import { findReference } from './status';

/** Loads the open requests and their references before one is opened, so that it can be answered without a signal. */
export function OpenRequestLoader() {
  const dispatch = useAppDispatch();
  const query = photoRequestApi.useListPhotoRequestsQuery(OPEN_REQUESTS_ARG);
  useRetryOnReconnect(query);
  const requests = query.data?.items;

  useEffect(() => {
    const references = requests?.flatMap((request) => findReference(request) ?? []) ?? [];
    // After a failure, the image loads when it is shown.
    void Promise.allSettled(references.map(({ id }) => dispatch(prefetchThumbnail(id))));
  }, [dispatch, requests]);
  return null;
}

import { useEffect } from 'react';

import { api } from '../../api/api.gen';
import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { selectHasUnsentMarkers, sendReadMarkers } from './readMarkers';

const MARKER_SEND_INTERVAL_MS = 1_000;

/** Keeps the unread counts current, and sends read markers in batches, which includes those set offline. */
export function WorkspaceEffects() {
  const dispatch = useAppDispatch();
  const unreadQuery = api.useListUnreadQuery();
  useRetryOnReconnect(unreadQuery);
  useRefetchOnEvents(unreadQuery, ['topic.read', 'message.deleted', 'access.changed']);

  const canSendMarkers = useAppSelector((state) => selectHasUnsentMarkers(state) && !selectIsOffline(state));
  useEffect(() => {
    if (!canSendMarkers) return;
    let isSending = false;
    const timer = setInterval(() => {
      if (isSending) return;
      isSending = true;
      void dispatch(sendReadMarkers()).finally(() => (isSending = false));
    }, MARKER_SEND_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, canSendMarkers]);

  return null;
}

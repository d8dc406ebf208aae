import { useEffect, useState } from 'react';

import { getAuthorizationHeaders } from '../../api/baseApi';
import type { MediaSource } from '../../device/files';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import type { AppThunk } from '../../sync/types';
import { isLocalAttachment, type AnyAttachment } from './attachment';

export type Rendition = 'thumbnail' | 'original';

function resolveSource(id: string, isLocal: boolean, rendition: Rendition): AppThunk<Promise<MediaSource>> {
  return (_dispatch, getState, { device, apiUrl }) => {
    if (isLocal) return device.files.getLocalSource(id);
    const url = `${apiUrl}/attachments/${id}${rendition === 'thumbnail' ? '/thumbnail' : ''}`;
    return device.files.getRemoteSource(url, getAuthorizationHeaders(getState().account.token));
  };
}

/** Returns what an image or a player loads, or undefined until that is known. It resolves again after a reconnection. */
export function useAttachmentSource(attachment: AnyAttachment, rendition: Rendition): MediaSource | undefined {
  const dispatch = useAppDispatch();
  const connectionStatus = useAppSelector((state) => state.connection.status);
  const { id } = attachment;
  const isLocal = isLocalAttachment(attachment);
  const [resolved, setResolved] = useState<{ id: string; source: MediaSource }>();

  useEffect(() => {
    let isCurrent = true;
    void Promise.allSettled([dispatch(resolveSource(id, isLocal, rendition))]).then(([result]) => {
      if (isCurrent && result.status === 'fulfilled') setResolved({ id, source: result.value });
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, isLocal, rendition, connectionStatus]);

  return resolved?.id === id ? resolved.source : undefined;
}

import { useEffect, useState } from 'react';

import type { MediaSource } from '../../device/files';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import type { AnyAttachment } from './attachment';
import { getLocalFileId, resolveSource, type Rendition } from './attachmentSource';

/** Returns what an image loads, or undefined until that is known. It returns a new object after a reconnection. */
export function useAttachmentSource(attachment: AnyAttachment, rendition: Rendition): MediaSource | undefined {
  const dispatch = useAppDispatch();
  const connectionStatus = useAppSelector((state) => state.connection.status);
  const { id } = attachment;
  const localFileId = getLocalFileId(attachment, rendition);
  const [resolved, setResolved] = useState<{ id: string; source: MediaSource }>();

  useEffect(() => {
    let isCurrent = true;
    void Promise.allSettled([dispatch(resolveSource(id, localFileId, rendition))]).then(([result]) => {
      if (isCurrent && result.status === 'fulfilled') setResolved({ id, source: result.value });
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, localFileId, rendition, connectionStatus]);

  return resolved?.id === id ? resolved.source : undefined;
}

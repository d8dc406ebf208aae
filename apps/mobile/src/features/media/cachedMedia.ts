import type { Message } from '../../api/api.gen';
import type { AppThunk } from '../../sync/types';
import { getAttachmentUrl } from './attachmentSource';

const logFailure = (error: unknown) => console.warn('cannot delete cached media', error);

/** Deletes the phone's copies of what deleted messages had attached. */
export function deleteMessageMedia(messages: Message[]): AppThunk {
  return (_dispatch, _getState, { device, apiUrl }) => {
    for (const attachmentId of messages.flatMap(({ deletedAttachmentId }) => deletedAttachmentId ?? [])) {
      const imageUrls = [
        getAttachmentUrl(apiUrl, attachmentId, 'thumbnail'),
        getAttachmentUrl(apiUrl, attachmentId, 'original'),
      ];
      device.files.deleteCachedMedia(attachmentId, imageUrls).catch(logFailure);
    }
  };
}

/** For rare events that do not name the attachments they remove. The cache file is written again after the event. */
export function deleteAllMedia(): AppThunk {
  return (_dispatch, _getState, { device }) => void device.files.deleteCaches().catch(logFailure);
}

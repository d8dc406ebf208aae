import type { Message } from '../../api/api.gen';
import type { AppThunk } from '../../sync/types';
import { getAttachmentUrl } from './attachmentSource';

/** Deletes the phone's copies of what deleted messages had attached. */
export function deleteMessageMedia(messages: Message[]): AppThunk {
  return (_dispatch, _getState, { device, apiUrl }) => {
    for (const attachmentId of messages.flatMap(({ deletedAttachmentId }) => deletedAttachmentId ?? [])) {
      const imageUrls = [
        getAttachmentUrl(apiUrl, attachmentId, 'thumbnail'),
        getAttachmentUrl(apiUrl, attachmentId, 'original'),
      ];
      device.files
        .deleteCachedMedia(attachmentId, imageUrls)
        .catch((error: unknown) => console.warn(`cannot delete the cached media of attachment ${attachmentId}`, error));
    }
  };
}

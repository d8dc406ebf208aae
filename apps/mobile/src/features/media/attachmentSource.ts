import { Image } from 'expo-image';

import { getAuthorizationHeaders } from '../../api/baseApi';
import type { DownloadRequest } from '../../device/downloads';
import type { MediaSource } from '../../device/files';
import type { AppThunk } from '../../sync/types';
import { isLocalAttachment, type AnyAttachment } from './attachment';

export type Rendition = 'thumbnail' | 'original';

/** Returns the local file that holds `rendition`, or undefined when only the server can have it. */
export function getLocalFileId(attachment: AnyAttachment, rendition: Rendition): string | undefined {
  if (!isLocalAttachment(attachment)) return undefined;
  return rendition === 'thumbnail' && attachment.kind === 'video' ? attachment.posterId : attachment.id;
}

export function getAttachmentUrl(apiUrl: string, attachmentId: string, rendition: Rendition): string {
  return `${apiUrl}/attachments/${attachmentId}${rendition === 'thumbnail' ? '/thumbnail' : ''}`;
}

export function resolveSource(
  attachmentId: string,
  localFileId: string | undefined,
  rendition: Rendition,
): AppThunk<Promise<MediaSource>> {
  return async (_dispatch, getState, { device, apiUrl }) => {
    // The local file is deleted once it is sent, which can happen while a screen still shows it.
    if (localFileId && (await device.files.listFileIds()).includes(localFileId))
      return device.files.getLocalSource(localFileId);
    const url = getAttachmentUrl(apiUrl, attachmentId, rendition);
    return device.files.getRemoteSource(url, getAuthorizationHeaders(getState().account.token));
  };
}

/** Puts the thumbnail of a stored attachment in the image cache, so that it can be shown offline. */
export function prefetchThumbnail(attachmentId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { uri, headers } = await dispatch(resolveSource(attachmentId, undefined, 'thumbnail'));
    await Image.prefetch(uri, { headers, cachePolicy: 'disk' });
  };
}

/** Resolves to the URI of a copy of the attachment under its own file name. */
export function downloadAttachment(
  attachment: AnyAttachment,
  options?: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { device }) => {
    const source = await dispatch(resolveSource(attachment.id, getLocalFileId(attachment, 'original'), 'original'));
    return device.downloads.downloadFile({
      cacheKey: attachment.id,
      fileName: attachment.fileName,
      source,
      ...options,
    });
  };
}

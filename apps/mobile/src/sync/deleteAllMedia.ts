import type { AppThunk } from './types';

/** Deletes cached images and downloads, after a change that does not name the attachments it removes. */
export function deleteAllMedia(): AppThunk {
  return (_dispatch, _getState, { device }) => {
    device.files.deleteAllCachedMedia().catch((error: unknown) => console.warn('cannot delete cached media', error));
  };
}

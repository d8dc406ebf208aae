import type { AppThunk } from './types';

/**
 * Deletes cached images and downloads, after a change that does not name the attachments it removes. The cache file
 * goes with them, and is written again because that change moves the cursor.
 */
export function deleteAllMedia(): AppThunk {
  return (_dispatch, _getState, { device }) => {
    device.files.deleteCaches().catch((error: unknown) => console.warn('cannot delete cached media', error));
  };
}

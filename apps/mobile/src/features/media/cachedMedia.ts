import type { AppThunk } from '../../sync/types';

const logFailure = (error: unknown) => console.warn('cannot delete cached media', error);

/** For rare events that do not name the attachments they remove. The cache file is written again after the event. */
export function deleteAllMedia(): AppThunk {
  return (_dispatch, _getState, { device }) => void device.files.deleteCaches().catch(logFailure);
}

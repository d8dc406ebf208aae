import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { selectIsOffline } from '../../sync/connectionSlice';
import type { AppState, AppThunk } from '../../sync/types';
import { createBadgeSelector } from '../common/account';
import type { TaskView } from './selectors';
import { seenMarkersStored, tasksReceived, tasksSeen } from './tasksSlice';

const MAX_MARKER_COUNT = 500;

/** Sends the markers that the server does not have yet. After a failure they stay for the next catch-up. */
export const sendSeenMarkers: AppThunk = (dispatch, getState) => {
  const items = Object.entries(getState().tasks.seenVersions)
    .slice(0, MAX_MARKER_COUNT)
    .map(([taskId, version]) => ({ taskId, version }));
  if (items.length === 0) return;
  const request = dispatch(callEndpoint(api.endpoints.markTasksSeen, { taskSeenInput: { items } }));
  void Promise.allSettled([request]).then(([result]) => {
    if (result.status === 'rejected') return;
    dispatch(tasksReceived(result.value.items));
    dispatch(seenMarkersStored(items));
  });
};

export function markTasksSeen(tasks: Pick<TaskView, 'id' | 'version'>[]): AppThunk {
  return (dispatch) => {
    dispatch(tasksSeen(tasks.map(({ id, version }) => ({ taskId: id, version }))));
    dispatch(sendSeenMarkers);
  };
}

const selectServerBadgeCount = createBadgeSelector('tasks');

/** Offline, the server's count still includes the tasks that were opened since. */
export function selectTaskBadgeCount(state: AppState): number {
  const openedCount = selectIsOffline(state) ? Object.keys(state.tasks.seenVersions).length : 0;
  return Math.max(selectServerBadgeCount(state) - openedCount, 0);
}

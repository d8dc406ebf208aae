import { api, type Preferences, type QuietHours } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';
import { callEndpoint } from '../../sync/callEndpoint';
import type { OutboxOperation } from '../../sync/outboxOperation';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';

export function storePreferences(versions: Preferences[]): AppThunk {
  return patchQueries(api.endpoints.getPreferences, (cached) => versions.reduce(pickNewer, cached));
}

export const muteOperation: OutboxOperation<{ recordId: string; isMuted: boolean }> = {
  name: 'preference.mute',
  getQueueKey: ({ recordId }) => `mute:${recordId}`,
  describe: ({ payload }) => ({ title: payload.isMuted ? 'Muting a chat' : 'Unmuting a chat' }),
  send:
    ({ clientId, payload: { recordId, isMuted } }) =>
    async (dispatch) => {
      const request = { id: recordId, muteInput: { clientId, isMuted } };
      dispatch(storePreferences([await dispatch(callEndpoint(api.endpoints.setMute, request))]));
    },
};

export const quietHoursOperation: OutboxOperation<{ quietHours?: QuietHours }> = {
  name: 'preference.quietHours',
  getQueueKey: () => 'quiet-hours',
  describe: () => ({ title: 'Quiet hours' }),
  send:
    ({ clientId, payload }) =>
    async (dispatch) => {
      const request = { quietHoursInput: { clientId, ...payload } };
      dispatch(storePreferences([await dispatch(callEndpoint(api.endpoints.setQuietHours, request))]));
    },
};

export const blockOperation: OutboxOperation<{ memberId: string; isBlocked: boolean }> = {
  name: 'preference.block',
  getQueueKey: ({ memberId }) => `block:${memberId}`,
  describe: ({ payload }) => ({ title: payload.isBlocked ? 'Blocking someone' : 'Unblocking someone' }),
  send:
    ({ clientId, payload: { memberId, isBlocked } }) =>
    async (dispatch) => {
      const request = { id: memberId, blockInput: { clientId, isBlocked } };
      dispatch(storePreferences([await dispatch(callEndpoint(api.endpoints.setBlock, request))]));
    },
};

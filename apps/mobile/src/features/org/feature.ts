import type { Feature } from '../common/feature';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { directoryApi, updateDirectory, useDirectoryQuery } from './directory';
import { useTrialExpiryTimer } from './trial';
import { TrialNotice } from './TrialNotice';

function OrgEffects() {
  useTrialExpiryTimer();
  useRetryOnReconnect(useDirectoryQuery());
  return null;
}

export const orgFeature: Feature = {
  HomeNotice: TrialNotice,
  MemberEffects: OrgEffects,
  pinnedEndpoints: [directoryApi.endpoints.getDirectory.name],
  accountEvents: ['org.updated', 'access.changed'],
  eventHandlers: {
    'member.updated':
      (members) =>
      (dispatch, getState, { connection }) => {
        dispatch(updateDirectory('members', members));
        if (members.some((member) => member.id === getState().account.me?.member?.id))
          connection.scheduleAccountRefresh();
      },
    'team.updated': (teams) => updateDirectory('teams', teams),
    'location.updated': (locations) => updateDirectory('locations', locations),
  },
};

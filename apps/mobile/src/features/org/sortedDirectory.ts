import { createSelector } from '@reduxjs/toolkit';

import type { AppState } from '../../sync/types';
import { compareNames } from '../../ui/strings';
import { CHANNELS, selectDirectory } from './directory';

// Sorting 2,000 names is slow on an old phone, so each list is sorted once for each change of its table.

const selectMembersById = (state: AppState) => selectDirectory(state).members;

/** The current members in name order. */
export const selectActiveMembers = createSelector([selectMembersById], (members) =>
  Object.values(members)
    .filter((member) => member.active)
    .sort((a, b) => compareNames(a.displayName, b.displayName)),
);

/** The current admins in name order. */
export const selectAdmins = createSelector([selectMembersById], (members) =>
  Object.values(members)
    .filter((member) => member.active && member.role === 'admin')
    .sort((a, b) => compareNames(a.displayName, b.displayName)),
);

export const selectMemberCount = createSelector(
  [selectMembersById],
  (members) => Object.values(members).filter((member) => member.active).length,
);

/** The teams that are not deleted, in name order. */
export const selectTeams = createSelector([(state: AppState) => selectDirectory(state).teams], (teams) =>
  Object.values(teams)
    .filter((team) => !team.deletedAt)
    .sort((a, b) => compareNames(a.name, b.name)),
);

/** The locations that are not deleted, by channel and then in name order. */
export const selectLocations = createSelector([(state: AppState) => selectDirectory(state).locations], (locations) =>
  Object.values(locations)
    .filter((location) => !location.deletedAt)
    .sort((a, b) => CHANNELS.indexOf(a.channel) - CHANNELS.indexOf(b.channel) || compareNames(a.name, b.name)),
);

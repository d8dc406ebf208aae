import { createSelector } from '@reduxjs/toolkit';

import { selectActiveMembers } from '../org/sortedDirectory';

/** The number of current members of each team and location, by its ID. */
export const selectMemberCounts = createSelector([selectActiveMembers], (members) => {
  const counts: Record<string, number> = {};
  for (const { teamIds, locationId } of members) {
    for (const id of locationId ? [...teamIds, locationId] : teamIds) counts[id] = (counts[id] ?? 0) + 1;
  }
  return counts;
});

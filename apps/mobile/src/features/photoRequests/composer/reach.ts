import { useMemo } from 'react';

import type { Location, Member, PhotoRequestInput } from '../../../api/api.gen';
import { useAppSelector } from '../../../sync/hooks';
import { selectLocations } from '../../org/sortedDirectory';

export interface Reach {
  locationCount: number;
  peopleCount: number;
  /** The locations in scope where no recipient works. The server does not ask them. */
  unreachedNames: string[];
}

function isInScope({ scope, channels, locationIds }: PhotoRequestInput, location: Location): boolean {
  if (scope === 'all') return true;
  return scope === 'channels' ? channels.includes(location.channel) : locationIds.includes(location.id);
}

function computeReach(input: PhotoRequestInput, locations: Location[], recipients: Member[]): Reach {
  const scopedLocations = locations.filter((location) => isInScope(input, location));
  const scopedIds = new Set(scopedLocations.map(({ id }) => id));
  const respondents = recipients.filter(({ locationId }) => locationId && scopedIds.has(locationId));
  const reachedIds = new Set(respondents.map(({ locationId }) => locationId));
  return {
    locationCount: reachedIds.size,
    peopleCount: respondents.length,
    unreachedNames: scopedLocations.filter(({ id }) => !reachedIds.has(id)).map(({ name }) => name),
  };
}

/** Whom the server would ask now. It is undefined without `input`. */
export function useReach(input: PhotoRequestInput | undefined, recipients: Member[]): Reach | undefined {
  const locations = useAppSelector(selectLocations);
  return useMemo(() => input && computeReach(input, locations, recipients), [input, locations, recipients]);
}

/** Returns the error of each invalid field. */
export function validatePhotoRequest({ scope, dueAt }: PhotoRequestInput, reach: Reach, now: number) {
  const emptyScopeErrors = {
    all: 'There are no locations yet. An admin can add them in Settings.',
    channels: 'Choose a channel that has locations.',
    chosen: 'Choose at least one location.',
  };
  const unreachedError =
    reach.unreachedNames.length > 0 ? 'Nobody who receives this works at these locations.' : emptyScopeErrors[scope];
  return {
    locations: reach.locationCount === 0 ? unreachedError : undefined,
    dueAt: Date.parse(dueAt) <= now ? 'Choose a time in the future.' : undefined,
  };
}

import { api, type Channel, type Location, type Member, type Team } from '../../api/api.gen';
import { toQueryResult } from '../../api/errors';
import { fetchAllPages } from '../../api/paging';
import { pickNewer } from '../../api/versions';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppSelector } from '../../sync/hooks';
import { patchQueries } from '../../sync/patchQueries';
import type { AppDispatch, AppState, AppThunk } from '../../sync/types';

/** The whole organization by ID, with former members and deleted teams and locations, whose names history shows. */
export interface Directory {
  members: Record<string, Member>;
  teams: Record<string, Team>;
  locations: Record<string, Location>;
}

export const CHANNEL_LABELS: Record<Channel, string> = {
  retail: 'Retail',
  wholesale: 'Wholesale',
  popup: 'Pop-up',
  event: 'Event',
  other: 'Other',
};

export const CHANNELS = Object.keys(CHANNEL_LABELS) as Channel[];

export const CHANNEL_OPTIONS = Object.entries(CHANNEL_LABELS).map(([id, title]) => ({ id, title }));

const EMPTY_DIRECTORY: Directory = { members: {}, teams: {}, locations: {} };

function indexById<Entity extends { id: string }>(entities: Entity[]): Record<string, Entity> {
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

async function fetchDirectory(dispatch: AppDispatch): Promise<Directory> {
  const [members, teams, locations] = await Promise.all([
    fetchAllPages((params) => dispatch(callEndpoint(api.endpoints.listMembers, { ...params, includeInactive: true }))),
    fetchAllPages((params) => dispatch(callEndpoint(api.endpoints.listTeams, params))),
    fetchAllPages((params) => dispatch(callEndpoint(api.endpoints.listLocations, params))),
  ]);
  return { members: indexById(members), teams: indexById(teams), locations: indexById(locations) };
}

export const directoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDirectory: build.query<Directory, void>({
      queryFn: (_arg, { dispatch }) => toQueryResult(fetchDirectory(dispatch)),
    }),
  }),
});

/** The directory is fetched once. Events keep it current, so it is not revalidated on mount. */
export function useDirectoryQuery() {
  return directoryApi.useGetDirectoryQuery(undefined, { refetchOnMountOrArgChange: false });
}

/** Stores entities that came by event or by response. */
export function updateDirectory<Name extends keyof Directory>(
  name: Name,
  entities: Directory[Name][string][],
): AppThunk {
  return patchQueries(directoryApi.endpoints.getDirectory, (directory) => {
    const table: Record<string, Member | Team | Location> = directory[name];
    for (const entity of entities) table[entity.id] = pickNewer(table[entity.id], entity);
  });
}

const selectDirectoryQuery = directoryApi.endpoints.getDirectory.select();

export function selectDirectory(state: AppState): Directory {
  return selectDirectoryQuery(state).data ?? EMPTY_DIRECTORY;
}

export function useDirectory(): Directory {
  return useAppSelector(selectDirectory);
}

export function useMember(memberId: string | undefined): Member | undefined {
  return useAppSelector((state) => (memberId ? selectDirectory(state).members[memberId] : undefined));
}

/** A member who joined moments ago is briefly missing from the directory. */
export function useMemberName(memberId: string | undefined): string {
  return useMember(memberId)?.displayName ?? 'Colleague';
}

export function useLocation(locationId: string | undefined): Location | undefined {
  return useAppSelector((state) => (locationId ? selectDirectory(state).locations[locationId] : undefined));
}

/** "Downtown · Retail". */
export function formatLocation(location: Location): string {
  return `${location.name} · ${CHANNEL_LABELS[location.channel]}`;
}

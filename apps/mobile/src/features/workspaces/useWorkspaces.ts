import type { Workspace } from '../../api/api.gen';
import { workspaceApi } from './workspaceApi';

const NO_WORKSPACES: Workspace[] = [];

/** The member's workspaces, which Home has already fetched. */
export function useWorkspaces(): Workspace[] {
  return (
    workspaceApi.useGetAllWorkspacesQuery(undefined, { refetchOnMountOrArgChange: false }).currentData ?? NO_WORKSPACES
  );
}

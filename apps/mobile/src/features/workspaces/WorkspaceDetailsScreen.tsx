import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { workspaceApi } from './workspaceApi';
import { WorkspaceDetails } from './WorkspaceDetails';

export function WorkspaceDetailsScreen({ route }: ScreenProps<'WorkspaceDetails'>) {
  const query = workspaceApi.useGetWorkspaceQuery({ id: route.params.workspaceId });
  // An event holds no member IDs.
  useRefetchOnEvents(query, ['workspace.updated', 'access.changed']);
  return (
    <MemberScreen title="Workspace details">
      <QueryBoundary query={query} missingText="You're no longer a member of this workspace.">
        {(workspace) => <WorkspaceDetails workspace={workspace} query={query} />}
      </QueryBoundary>
      {useIsReadOnly() && <UpgradeNotice />}
    </MemberScreen>
  );
}

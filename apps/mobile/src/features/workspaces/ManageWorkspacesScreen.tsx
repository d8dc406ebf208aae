import { useFocusEffect } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback } from 'react';

import type { Workspace } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { compareNames, pluralize } from '../../ui/strings';
import { CreateActionHost } from '../common/CreateAction';
import { useAppNavigation, type ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { useWorkspace } from './lookups';
import { NoWorkspaces } from './NoWorkspaces';
import { workspaceApi } from './workspaceApi';

function WorkspaceRow({ workspace }: { workspace: Workspace }) {
  const navigation = useAppNavigation();
  const memberCountText = pluralize(workspace.memberCount, 'member');
  return (
    <ListRow
      title={workspace.name}
      subtitle={useWorkspace(workspace.id) ? memberCountText : `${memberCountText} · Not joined`}
      leading={<Avatar name={workspace.name} size={44} isGroup />}
      trailing={<Icon icon={ChevronRight} color="textMuted" />}
      onPress={() => navigation.navigate('WorkspaceDetails', { workspaceId: workspace.id })}
    />
  );
}

export function ManageWorkspacesScreen({ navigation }: ScreenProps<'ManageWorkspaces'>) {
  const query = workspaceApi.useGetAllOrgWorkspacesQuery();
  const isReadOnly = useIsReadOnly();
  // An admin receives no events from the workspaces that they have not joined.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <MemberScreen title="All workspaces" subtitle="You can read only the ones you join">
      <QueryBoundary query={query} missingText="Only admins can see every workspace.">
        {(workspaces) => (
          <CreateActionHost label="Create workspace" onPress={() => navigation.navigate('CreateWorkspace')}>
            <List
              query={query}
              data={[...workspaces].sort((a, b) => compareNames(a.name, b.name))}
              keyExtractor={(workspace) => workspace.id}
              ListEmptyComponent={<NoWorkspaces />}
              renderItem={({ item }) => <WorkspaceRow workspace={item} />}
            />
          </CreateActionHost>
        )}
      </QueryBoundary>
      {isReadOnly && <UpgradeNotice />}
    </MemberScreen>
  );
}

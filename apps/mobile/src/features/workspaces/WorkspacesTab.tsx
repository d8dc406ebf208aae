import { useCallback } from 'react';

import type { Workspace } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { useHasRole, useOrg, useServerNow } from '../common/account';
import { CreateActionHost } from '../common/CreateAction';
import { useAppNavigation, useFeatures } from '../common/feature';
import { QueryBoundary } from '../common/QueryBoundary';
import { HomeHighlights } from '../home/HomeHighlights';
import { TabScreen } from '../home/TabScreen';
import { selectMemberCount } from '../org/sortedDirectory';
import { ActivityRow } from './ActivityRow';
import { selectHasWorkspaces } from './lookups';
import { NoWorkspaces } from './NoWorkspaces';
import { workspaceApi } from './workspaceApi';

function getActivityTime({ lastMessage, createdAt }: Workspace): number {
  return Date.parse(lastMessage?.createdAt ?? createdAt);
}

// The list gets these two as components, so that they do not render again with it for each message.
function ListHeader() {
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const hasWorkspaces = useAppSelector(selectHasWorkspaces);
  // Directives and tasks reach a member without a workspace too. A founder who is still alone gets only the setup.
  const hasColleagues = useAppSelector(selectMemberCount) > 1;
  const manageAction = { label: 'Manage', onPress: () => navigation.navigate('ManageWorkspaces') };
  return (
    <>
      <HomeHighlights hasCards={hasWorkspaces || hasColleagues} />
      {hasWorkspaces && <SectionHeader title="Workspaces" action={isAdmin ? manageAction : undefined} />}
    </>
  );
}

function ListFooter() {
  return useFeatures().map(({ HomeSection }, index) => HomeSection && <HomeSection key={index} />);
}

export function WorkspacesTab() {
  const navigation = useAppNavigation();
  const query = workspaceApi.useGetAllWorkspacesQuery();
  const now = useServerNow();
  const canCreate = useHasRole('manager');

  // FlashList renders every cell again when this function changes.
  const renderRow = useCallback(
    ({ item }: { item: Workspace }) => (
      <ActivityRow
        recordId={item.id}
        title={item.name}
        lastMessage={item.lastMessage}
        now={now}
        leading={<Avatar name={item.name} size={44} isGroup />}
        onPress={() => navigation.navigate('Topics', { workspaceId: item.id })}
      />
    ),
    [navigation, now],
  );

  return (
    <TabScreen title={useOrg().name}>
      <QueryBoundary query={query}>
        {(workspaces) => (
          <CreateActionHost
            label="Create workspace"
            isAvailable={canCreate}
            onPress={() => navigation.navigate('CreateWorkspace')}
          >
            <List
              query={query}
              data={[...workspaces].sort((a, b) => getActivityTime(b) - getActivityTime(a))}
              keyExtractor={(workspace) => workspace.id}
              ListHeaderComponent={ListHeader}
              ListEmptyComponent={<NoWorkspaces />}
              ListFooterComponent={ListFooter}
              renderItem={renderRow}
            />
          </CreateActionHost>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

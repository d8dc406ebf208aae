import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { Avatar } from '../../ui/Avatar';
import { EmptyState } from '../../ui/EmptyState';
import { Fab } from '../../ui/Fab';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { pluralize } from '../../ui/strings';
import { useHasRole, useOrg } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { QueryBoundary } from '../common/QueryBoundary';
import { HomeHighlights } from '../home/HomeHighlights';
import { TabScreen } from '../home/TabScreen';
import { useIsReadOnly } from '../org/trial';
import { workspaceApi } from './workspaceApi';

export function WorkspacesTab() {
  const navigation = useAppNavigation();
  const query = workspaceApi.useGetAllWorkspacesQuery();
  const canCreate = useHasRole('manager');
  const isReadOnly = useIsReadOnly();
  return (
    <TabScreen title={useOrg().name}>
      <QueryBoundary query={query}>
        {(workspaces) => (
          <List
            query={query}
            data={workspaces}
            keyExtractor={(workspace) => workspace.id}
            ListHeaderComponent={
              <>
                <HomeHighlights hasCards />
                {workspaces.length > 0 && <SectionHeader title="Workspaces" />}
              </>
            }
            ListEmptyComponent={
              <EmptyState
                icon={MessagesSquare}
                title={canCreate ? 'Create your first workspace' : 'No workspaces yet'}
                text="A workspace brings a group of people together, like Stores or Wholesale."
              />
            }
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={pluralize(item.memberCount, 'member')}
                leading={<Avatar name={item.name} size={44} isGroup />}
                onPress={() => navigation.navigate('Topics', { workspaceId: item.id })}
              />
            )}
          />
        )}
      </QueryBoundary>
      {canCreate && (
        <Fab label="Create workspace" disabled={isReadOnly} onPress={() => navigation.navigate('CreateWorkspace')} />
      )}
    </TabScreen>
  );
}

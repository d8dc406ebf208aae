import Hash from 'lucide-react-native/icons/hash';

import { flattenPages } from '../../api/paging';
import { IconTile } from '../../ui/IconTile';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { workspaceApi } from './workspaceApi';

export function TopicsScreen({ route, navigation }: ScreenProps<'Topics'>) {
  const { workspaceId } = route.params;
  const { data: workspace } = workspaceApi.useGetWorkspaceQuery({ id: workspaceId });
  const query = workspaceApi.useTopicPagesInfiniteQuery({ workspaceId, archived: false });
  return (
    <MemberScreen title={workspace?.name ?? 'Workspace'}>
      <QueryBoundary query={query}>
        {({ pages }) => (
          <List
            query={query}
            data={flattenPages(pages)}
            keyExtractor={(topic) => topic.id}
            renderItem={({ item }) => (
              <ListRow
                title={item.title}
                leading={<IconTile icon={Hash} />}
                onPress={() => navigation.navigate('Chat', { topicId: item.id })}
              />
            )}
          />
        )}
      </QueryBoundary>
    </MemberScreen>
  );
}

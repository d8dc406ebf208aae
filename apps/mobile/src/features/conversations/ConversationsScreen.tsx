import MessageCircle from 'lucide-react-native/icons/message-circle';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../sync/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { useServerNow } from '../common/account';
import { CreateActionHost, CreateButton } from '../common/CreateAction';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { workspaceApi } from '../workspaces/workspaceApi';
import { ConversationRow } from './ConversationRow';
import { selectStartedConversations } from './selectors';

export function ConversationsScreen({ navigation }: ScreenProps<'Conversations'>) {
  const now = useServerNow();
  const query = workspaceApi.useGetAllConversationsQuery();
  const conversations = useAppSelector(selectStartedConversations, shallowEqual);
  return (
    <MemberScreen title="Direct messages">
      <CreateActionHost label="New message" onPress={() => navigation.navigate('People')}>
        <QueryBoundary query={query}>
          {() => (
            <List
              query={query}
              data={conversations}
              keyExtractor={(conversation) => conversation.id}
              renderItem={({ item }) => <ConversationRow conversation={item} now={now} />}
              ListEmptyComponent={
                <EmptyState
                  icon={MessageCircle}
                  title="No conversations yet"
                  text="Start one to talk privately with a colleague."
                >
                  <CreateButton />
                </EmptyState>
              }
            />
          )}
        </QueryBoundary>
      </CreateActionHost>
      {useIsReadOnly() && <UpgradeNotice />}
    </MemberScreen>
  );
}

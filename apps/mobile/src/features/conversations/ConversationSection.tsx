import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../sync/hooks';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { useServerNow } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { selectMemberCount } from '../org/sortedDirectory';
import { useIsReadOnly } from '../org/trial';
import { workspaceApi } from '../workspaces/workspaceApi';
import { ConversationRow } from './ConversationRow';
import { selectHomeConversations, selectStartedConversations } from './selectors';

/** The direct messages on the Workspaces tab. */
export function ConversationSection() {
  const navigation = useAppNavigation();
  const now = useServerNow();
  const query = workspaceApi.useGetAllConversationsQuery();
  useRetryOnReconnect(query);
  const conversations = useAppSelector(selectHomeConversations, shallowEqual);
  const totalCount = useAppSelector((state) => selectStartedConversations(state).length);
  const hasColleagues = useAppSelector(selectMemberCount) > 1;
  const isReadOnly = useIsReadOnly();
  if ((!hasColleagues || isReadOnly) && totalCount === 0) return null;

  const openPeople = () => navigation.navigate('People');
  const hasNoConversations = query.currentData !== undefined && totalCount === 0;
  const isUnavailable = query.currentData === undefined && query.isError;
  return (
    <View>
      <SectionHeader
        title="Direct messages"
        action={hasNoConversations || isReadOnly ? undefined : { label: 'New message', onPress: openPeople }}
      />
      {conversations.map((conversation) => (
        <ConversationRow key={conversation.id} conversation={conversation} now={now} />
      ))}
      {hasNoConversations && (
        <ListRow
          title="New message"
          subtitle="Talk privately with a colleague"
          leading={<IconTile icon={SquarePen} />}
          onPress={openPeople}
        />
      )}
      {(totalCount > conversations.length || isUnavailable) && (
        <ListRow
          title="All conversations"
          leading={<IconTile icon={MessagesSquare} tone="neutral" />}
          onPress={() => navigation.navigate('Conversations')}
        />
      )}
    </View>
  );
}

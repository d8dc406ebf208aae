import type { Message } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useSheets } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { selectMessage } from '../chat/messagesSlice';
import { useCurrentMember } from '../common/account';
import { useMemberName } from '../org/directory';
import { useReactions } from './useReactions';

/** Above this count the sheet is tall and its list recycles rows. */
const MAX_SHORT_LIST_COUNT = 8;

interface Reactor {
  memberId: string;
  emoji: string;
}

function ReactorRow({ memberId, emoji }: Reactor) {
  const name = useMemberName(memberId);
  const isOwn = useCurrentMember().id === memberId;
  return (
    <ListRow
      title={isOwn ? `${name} (you)` : name}
      leading={<Avatar name={name} />}
      trailing={<Text variant="header">{emoji}</Text>}
    />
  );
}

const getReactorKey = ({ memberId, emoji }: Reactor) => memberId + emoji;

function ReactorList({ message, isLong }: { message: Message; isLong: boolean }) {
  const liveMessage = useAppSelector((state) => selectMessage(state, message.topicId, message.id)) ?? message;
  const reactors = useReactions(liveMessage).reactions.flatMap(({ emoji, memberIds }) =>
    memberIds.map((memberId) => ({ memberId, emoji })),
  );
  if (!isLong) return reactors.map((reactor) => <ReactorRow key={getReactorKey(reactor)} {...reactor} />);
  return <List data={reactors} keyExtractor={getReactorKey} renderItem={({ item }) => <ReactorRow {...item} />} />;
}

/** Returns a function that shows who reacted to a message. */
export function useReactorList(): (message: Message) => void {
  const { showSheet } = useSheets();
  return (message) => {
    const isLong = (message.reactions ?? []).flatMap(({ memberIds }) => memberIds).length > MAX_SHORT_LIST_COUNT;
    showSheet({
      title: 'Reactions',
      isTall: isLong,
      renderContent: () => <ReactorList message={message} isLong={isLong} />,
    });
  };
}

import Ban from 'lucide-react-native/icons/ban';

import { api, type Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { useMemberSummary } from '../conversations/people';
import { useDirectory } from '../org/directory';
import { RowButton } from './RowButton';
import { selectBlockedIds } from './selectors';
import { useBlockMenuItem } from './useBlockMenuItem';

function BlockedRow({ member }: { member: Member }) {
  const unblockItem = useBlockMenuItem(member);
  return (
    <ListRow
      title={member.displayName}
      subtitle={useMemberSummary(member)}
      leading={<Avatar name={member.displayName} size={44} />}
      trailing={<RowButton label="Unblock" recordName={member.displayName} onPress={unblockItem.onPress} />}
    />
  );
}

export function BlockedPeopleScreen() {
  const query = api.useGetPreferencesQuery();
  const { members } = useDirectory();
  const blockedMembers = useAppSelector(selectBlockedIds).flatMap((memberId) => members[memberId] ?? []);
  return (
    <MemberScreen title="Blocked people">
      <QueryBoundary query={query}>
        {() => (
          <List
            query={query}
            data={blockedMembers}
            keyExtractor={(member) => member.id}
            renderItem={({ item }) => <BlockedRow member={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={Ban}
                tone="neutral"
                title="Nobody is blocked"
                text="Block someone from their profile to stop their direct messages."
              />
            }
          />
        )}
      </QueryBoundary>
    </MemberScreen>
  );
}

import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Avatar } from '../../ui/Avatar';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { SearchableList } from '../org/SearchableList';
import { selectActiveMembers } from '../org/sortedDirectory';
import { useMemberSummary } from './people';
import { useProfileSheet } from './ProfileSheet';
import { useOpenConversation } from './useOpenConversation';

const getDisplayName = (member: Member) => member.displayName;

function PersonRow({ member, isBusy, onPress }: { member: Member; isBusy: boolean; onPress: () => void }) {
  const showProfile = useProfileSheet();
  const summary = useMemberSummary(member);
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListRow
          label={`${member.displayName}, ${summary}`}
          aria-busy={isBusy}
          title={member.displayName}
          subtitle={isBusy ? 'Opening…' : summary}
          leading={<Avatar name={member.displayName} size={44} />}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon={Info}
        label={`Profile: ${member.displayName}`}
        color="textMuted"
        onPress={() => showProfile(member.id)}
      />
    </View>
  );
}

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const currentMemberId = useCurrentMember().id;
  const members = useAppSelector(selectActiveMembers);
  const colleagues = useMemo(() => members.filter(({ id }) => id !== currentMemberId), [members, currentMemberId]);
  const [pickedId, setPickedId] = useState<string>();
  const openConversation = useOpenConversation((topicId) => {
    if (navigation.isFocused()) navigation.replace('Chat', { topicId });
  });

  function pickMember(memberId: string) {
    if (openConversation.isBusy) return;
    setPickedId(memberId);
    openConversation.run(memberId);
  }

  return (
    <MemberScreen title="People" subtitle="Choose someone to message">
      <SearchableList
        items={colleagues}
        searchLabel="Search people"
        getSearchText={getDisplayName}
        renderRow={(member) => (
          <PersonRow
            member={member}
            isBusy={openConversation.isBusy && member.id === pickedId}
            onPress={() => pickMember(member.id)}
          />
        )}
        emptyState={<EmptyState icon={Users} title="Nobody else yet" text="People appear here when they join." />}
      />
    </MemberScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  person: { flex: 1 },
});

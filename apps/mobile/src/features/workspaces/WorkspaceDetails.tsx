import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Member, Workspace } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import type { LucideIcon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { NoMatches } from '../../ui/NoMatches';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { compareNames, createSearchFilter, pluralize } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { spacing } from '../../ui/tokens';
import { ROLE_LABELS, useCurrentMember, useHasRole } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { useDirectory } from '../org/directory';
import { useMemberPicker } from '../org/pickers';
import { useIsReadOnly } from '../org/trial';
import { useMuteMenuItem } from '../preferences/useMuteMenuItem';
import { useMembershipActions } from './useMembershipActions';

const MAX_MEMBERS_WITHOUT_SEARCH = 10;
/** The room for matching members between the focused search field and the keyboard. */
const SEARCH_RESULTS_HEIGHT = 160;

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={SEARCH_RESULTS_HEIGHT} />;
}

interface ActionRowProps {
  title: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

function ActionRow({ title, icon, isDestructive, isBusy, onPress }: ActionRowProps) {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      aria-busy={isBusy}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={icon} size={36} tone={isDestructive ? 'danger' : 'primary'} />}
      trailing={isBusy && <ActivityIndicator color={colors.textMuted} />}
      disabled={useIsReadOnly()}
      onPress={() => onPress()}
    />
  );
}

export function WorkspaceDetails({ workspace, query }: { workspace: Workspace; query: { refetch: () => unknown } }) {
  const { id: workspaceId, name, memberIds } = workspace;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const pickMembers = useMemberPicker();
  const directory = useDirectory();
  const currentMemberId = useCurrentMember().id;
  const canManage = useHasRole('manager');
  const isReadOnly = useIsReadOnly();
  const { addMembers, removeMember, leave } = useMembershipActions(workspace, query.refetch);
  const muteItem = useMuteMenuItem()('workspace', workspaceId);
  const [searchText, setSearchText] = useState('');

  const filterMembers = useMemo(() => {
    const members = (memberIds ?? []).flatMap((id) => directory.members[id] ?? []);
    members.sort((a, b) => compareNames(a.displayName, b.displayName));
    return createSearchFilter(members, (member) => member.displayName);
  }, [memberIds, directory.members]);
  const isMember = memberIds?.includes(currentMemberId);

  function pickNewMembers() {
    const existingIds = new Set(memberIds);
    const isEligible = (member: Member) => member.active && !existingIds.has(member.id);
    if (!Object.values(directory.members).some(isEligible)) return showToast('Everyone is already in this workspace.');
    pickMembers({ title: 'Add people', isMultiple: true, selectedIds: [], isEligible, onPick: addMembers.run });
  }

  const header = (
    <>
      <View style={styles.summary}>
        <Avatar name={name} size={72} isGroup />
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        {!isMember && (
          <Text variant="secondary" color="textMuted" align="center">
            Only members can read its topics.
          </Text>
        )}
      </View>
      {canManage && (
        <ActionRow title="Add people" icon={UserPlus} isBusy={addMembers.isBusy} onPress={pickNewMembers} />
      )}
      {canManage && (
        <ActionRow
          title="Rename workspace"
          icon={Pencil}
          onPress={() => navigation.navigate('RenameWorkspace', { workspaceId, name })}
        />
      )}
      {isMember && <ActionRow title={muteItem.label} icon={muteItem.icon} onPress={muteItem.onPress} />}
      {isMember ? (
        <ActionRow title="Leave workspace" icon={LogOut} isDestructive isBusy={leave.isBusy} onPress={leave.run} />
      ) : (
        <ActionRow title="Join workspace" icon={LogIn} onPress={() => addMembers.run([currentMemberId])} />
      )}
      <SectionHeader title={pluralize(workspace.memberCount, 'member')} />
      {(workspace.memberCount > MAX_MEMBERS_WITHOUT_SEARCH || searchText !== '') && (
        <View style={styles.search}>
          <SearchField placeholder="Search members" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
    </>
  );

  function renderMember({ item: member }: { item: Member }) {
    const isCurrentMember = member.id === currentMemberId;
    const locationName = directory.locations[member.locationId ?? '']?.name;
    return (
      <ListRow
        title={isCurrentMember ? `${member.displayName} (you)` : member.displayName}
        subtitle={[ROLE_LABELS[member.role], locationName].filter(Boolean).join(' · ')}
        leading={<Avatar name={member.displayName} />}
        trailing={
          canManage &&
          !isCurrentMember && (
            <View style={styles.removeButton}>
              <IconButton
                icon={UserMinus}
                label={`Remove ${member.displayName}`}
                color="textMuted"
                disabled={isReadOnly}
                onPress={() => removeMember.run(member)}
              />
            </View>
          )
        }
      />
    );
  }

  return (
    <List
      query={query}
      renderScrollComponent={renderScrollView}
      data={filterMembers(searchText)}
      keyExtractor={(member) => member.id}
      renderItem={renderMember}
      ListHeaderComponent={header}
      ListEmptyComponent={searchText === '' ? null : <NoMatches onClear={() => setSearchText('')} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  removeButton: { marginRight: -spacing.md },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

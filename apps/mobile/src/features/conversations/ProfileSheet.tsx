import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { MenuItems, useSheets } from '../../ui/sheets/useSheets';
import { ListSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatNames } from '../admin/labels';
import { ROLE_LABELS, useCurrentMember } from '../common/account';
import { useAppNavigation, type AppNavigation } from '../common/feature';
import { formatLocation, useLocation, useMember } from '../org/directory';
import { MemberHeading } from '../org/MemberHeading';
import { selectTeams } from '../org/sortedDirectory';
import { useIsReadOnly } from '../org/trial';
import { useBlockMenuItem } from '../preferences/useBlockMenuItem';
import { useOpenConversation } from './useOpenConversation';

interface ProfileProps {
  member: Member;
  navigation: AppNavigation;
  close: () => void;
}

function ProfileFact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={22} color="textMuted" />
      <Text style={styles.factText}>{text}</Text>
    </View>
  );
}

function ProfileActions({ member, navigation, close }: ProfileProps) {
  const isReadOnly = useIsReadOnly();
  const blockItem = useBlockMenuItem(member);
  const openConversation = useOpenConversation((topicId) => {
    close();
    const openParams = navigation.getState().routes.at(-1)?.params;
    const isOpen = openParams && 'topicId' in openParams && openParams.topicId === topicId;
    if (!isOpen) navigation.push('Chat', { topicId });
  });

  function assignTask() {
    close();
    navigation.navigate('CreateTask', { assigneeId: member.id });
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          label="Message"
          icon={MessageCircle}
          isBusy={openConversation.isBusy}
          onPress={() => openConversation.run(member.id)}
        />
        <Button
          label="Assign task"
          variant="secondary"
          icon={CircleCheckBig}
          disabled={isReadOnly}
          onPress={assignTask}
        />
      </View>
      <MenuItems items={[blockItem]} close={close} />
    </>
  );
}

function Profile({ memberId, ...props }: Omit<ProfileProps, 'member'> & { memberId: string }) {
  const member = useMember(memberId);
  const location = useLocation(member?.locationId);
  const teams = useAppSelector(selectTeams);
  const isOwn = useCurrentMember().id === memberId;
  if (!member) return <ListSkeleton />;
  const teamNames = formatNames(teams, member.teamIds);
  return (
    <>
      <MemberHeading member={member}>
        <Text variant="secondary" color="textMuted">
          {member.active ? ROLE_LABELS[member.role] : 'No longer on the team'}
        </Text>
      </MemberHeading>
      {location && <ProfileFact icon={MapPin} text={formatLocation(location)} />}
      {teamNames !== undefined && <ProfileFact icon={Users} text={teamNames} />}
      {member.active && !isOwn && <ProfileActions member={member} {...props} />}
    </>
  );
}

/** Returns a function that opens the profile of a member. */
export function useProfileSheet(): (memberId: string) => void {
  const navigation = useAppNavigation();
  const { showSheet } = useSheets();
  return (memberId) =>
    showSheet({ renderContent: (close) => <Profile memberId={memberId} navigation={navigation} close={close} /> });
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  factText: { flex: 1 },
  buttons: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { useAppSelector } from '../../sync/hooks';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { pluralize } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { ROLE_LABELS, useCurrentMember, useOrg } from '../common/account';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { useLocation } from '../org/directory';
import { MemberHeading } from '../org/MemberHeading';
import { SettingsInset, SettingsList, SettingsRow } from '../org/SettingsList';
import { useDeleteAccount, useLeaveOrg, useSignOut } from './accountActions';
import { LegalLinks } from './LegalLinks';
import { useLastAdminGuard } from './useLastAdminGuard';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function AccountRows() {
  const signOut = useSignOut();
  const leaveOrg = useLeaveOrg();
  const deleteAccount = useDeleteAccount();
  const guardLastAdmin = useLastAdminGuard();
  return (
    <>
      <SectionHeader title="Account" />
      <SettingsRow kind="action" icon={LogOut} title="Sign out" isBusy={signOut.isBusy} onPress={signOut.run} />
      <SettingsRow
        kind="destructive"
        icon={DoorOpen}
        title={`Leave ${useOrg().name}`}
        isBusy={leaveOrg.isBusy}
        onPress={() => guardLastAdmin(leaveOrg.run)}
      />
      <SettingsRow
        kind="destructive"
        icon={Trash}
        title="Delete account"
        isBusy={deleteAccount.isBusy}
        onPress={() => guardLastAdmin(deleteAccount.run)}
      />
    </>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const member = useCurrentMember();
  const location = useLocation(member.locationId);
  const email = useAppSelector((state) => state.account.me?.user.email);
  const unsentCount = useAppSelector((state) => state.outbox.items.length);
  const theme = useTheme();
  return (
    <MemberScreen title="Settings">
      <SettingsList>
        <MemberHeading member={member}>
          <Text variant="secondary" weight="medium">
            {[ROLE_LABELS[member.role], location?.name].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {email}
          </Text>
        </MemberHeading>
        <SettingsRow icon={Pencil} title="Change your name" onPress={() => navigation.navigate('EditProfile')} />
        <SettingsRow
          icon={Clock}
          title="Outbox"
          subtitle={unsentCount > 0 ? `${pluralize(unsentCount, 'item')} not sent yet` : 'Everything is sent'}
          onPress={() => navigation.navigate('Outbox')}
        />
        <SettingsRow
          icon={Bell}
          title="Notifications"
          subtitle="Quiet hours and muted chats"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <SettingsRow icon={Ban} title="Blocked people" onPress={() => navigation.navigate('BlockedPeople')} />
        {member.role === 'admin' && (
          <SettingsRow
            icon={ShieldCheck}
            title="Admin settings"
            subtitle="People, teams and locations"
            onPress={() => navigation.navigate('AdminSettings')}
          />
        )}
        <SectionHeader title="Appearance" />
        <SettingsInset>
          <SegmentedControl options={THEME_OPTIONS} value={theme.preference} onChange={theme.setPreference} />
        </SettingsInset>
        <LegalLinks />
        <AccountRows />
      </SettingsList>
    </MemberScreen>
  );
}

import Building from 'lucide-react-native/icons/building';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import { useAppSelector } from '../../sync/hooks';
import { SectionHeader } from '../../ui/SectionHeader';
import { formatPeopleCount, pluralize } from '../../ui/strings';
import { useOrg } from '../common/account';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { SettingsInset, SettingsList, SettingsRow } from '../org/SettingsList';
import { selectLocations, selectMemberCount, selectTeams } from '../org/sortedDirectory';
import { TrialCard } from './TrialCard';

export function AdminSettingsScreen({ navigation }: ScreenProps<'AdminSettings'>) {
  const org = useOrg();
  const memberCount = useAppSelector(selectMemberCount);
  const teamCount = useAppSelector(selectTeams).length;
  const locationCount = useAppSelector(selectLocations).length;
  return (
    <MemberScreen title="Admin settings" subtitle={org.name}>
      <SettingsList>
        <SettingsInset>
          <TrialCard />
        </SettingsInset>
        <SectionHeader title="People" />
        <SettingsRow
          icon={User}
          title="Members"
          subtitle={formatPeopleCount(memberCount)}
          onPress={() => navigation.navigate('Members')}
        />
        <SettingsRow
          icon={Ticket}
          title="Invites"
          subtitle="Codes that let people join"
          onPress={() => navigation.navigate('Invites')}
        />
        <SettingsRow
          icon={Users}
          title="Teams"
          subtitle={pluralize(teamCount, 'team')}
          onPress={() => navigation.navigate('Teams')}
        />
        <SettingsRow icon={Flag} title="Reported messages" onPress={() => navigation.navigate('Reports')} />
        <SectionHeader title="Organization" />
        <SettingsRow
          icon={MapPin}
          title="Locations"
          subtitle={pluralize(locationCount, 'location')}
          onPress={() => navigation.navigate('Locations')}
        />
        <SettingsRow
          icon={MessagesSquare}
          title="Workspaces"
          subtitle="Who belongs to each one"
          onPress={() => navigation.navigate('ManageWorkspaces')}
        />
        <SettingsRow
          icon={Building}
          title="Name and currency"
          subtitle={`${org.name} · ${org.currency}`}
          onPress={() => navigation.navigate('EditOrg')}
        />
        <SettingsRow
          kind="destructive"
          icon={Trash}
          title="Close organization"
          onPress={() => navigation.navigate('CloseOrg')}
        />
      </SettingsList>
    </MemberScreen>
  );
}

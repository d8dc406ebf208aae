import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

import { api, type Member, type MemberChanges, type Role } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { usePicker } from '../../ui/sheets/usePicker';
import { useSheets } from '../../ui/sheets/useSheets';
import { ROLE_LABELS, useCurrentMember } from '../common/account';
import { useAppNavigation } from '../common/feature';
import { useAction } from '../common/useAction';
import { formatLocation, useLocation } from '../org/directory';
import { MEMBERSHIP_ERROR_TEXTS, storeMember } from '../org/membership';
import { useLocationPicker } from '../org/pickers';
import { SettingsRow } from '../org/SettingsList';
import { selectTeams } from '../org/sortedDirectory';
import { useIsReadOnly } from '../org/trial';
import { formatNames, ROLE_OPTIONS, toPickerOptions } from './labels';

/** Returns the function that saves one row's change, and the props that show its progress. */
function useMemberUpdate({ id }: Member) {
  const dispatch = useAppDispatch();
  const isReadOnly = useIsReadOnly();
  const { run, isBusy } = useAction(
    async (memberChanges: MemberChanges) =>
      dispatch(storeMember(await dispatch(callEndpoint(api.endpoints.updateMember, { id, memberChanges })))),
    { errorTexts: MEMBERSHIP_ERROR_TEXTS, hasErrorToast: true },
  );
  return [run, { isBusy, disabled: isReadOnly || isBusy }] as const;
}

export function RoleRow({ member }: { member: Member }) {
  const showPicker = usePicker();
  const { confirm } = useSheets();
  const isCurrentMember = useCurrentMember().id === member.id;
  const [updateMember, rowProps] = useMemberUpdate(member);

  function confirmRole(role: Role) {
    if (role === 'admin') {
      const text = 'They will be able to invite and remove anyone, including you.';
      return confirm({ title: `Make ${member.displayName} an admin?`, text, confirmLabel: 'Make admin' });
    }
    if (member.role !== 'admin') return true;
    return confirm({
      title: isCurrentMember ? 'Give up your admin role?' : `Take away the admin role of ${member.displayName}?`,
      text: `${isCurrentMember ? 'Only another admin can give it back, and invites that you' : 'Invites that they'} created will stop working.`,
      confirmLabel: 'Change role',
      isDestructive: true,
    });
  }

  async function changeRole(role: Role) {
    if (role !== member.role && (await confirmRole(role))) updateMember({ role });
  }

  return (
    <SettingsRow
      {...rowProps}
      icon={ShieldCheck}
      title="Role"
      subtitle={ROLE_LABELS[member.role]}
      onPress={() =>
        showPicker({
          title: 'Role',
          options: ROLE_OPTIONS,
          selectedIds: [member.role],
          onPick: ([role]) => void changeRole(role as Role),
        })
      }
    />
  );
}

export function LocationRow({ member }: { member: Member }) {
  const pickLocation = useLocationPicker();
  const location = useLocation(member.locationId);
  const [updateMember, rowProps] = useMemberUpdate(member);
  return (
    <SettingsRow
      {...rowProps}
      icon={MapPin}
      title="Location"
      subtitle={location ? formatLocation(location) : 'No location'}
      onPress={() =>
        pickLocation({
          title: 'Location',
          selectedId: member.locationId,
          noneLabel: 'No location',
          onPick: (locationId) => updateMember({ locationId: locationId ?? null }),
        })
      }
    />
  );
}

export function TeamsRow({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const showPicker = usePicker();
  const teams = useAppSelector(selectTeams);
  const [updateMember, rowProps] = useMemberUpdate(member);
  const pickTeams = () =>
    showPicker({
      title: 'Teams',
      isMultiple: true,
      options: toPickerOptions(teams),
      selectedIds: member.teamIds,
      onPick: (teamIds) => updateMember({ teamIds }),
    });
  return (
    <SettingsRow
      {...rowProps}
      icon={Users}
      title="Teams"
      subtitle={teams.length > 0 ? (formatNames(teams, member.teamIds) ?? 'No team') : 'Create team'}
      onPress={teams.length > 0 ? pickTeams : () => navigation.navigate('EditTeam')}
    />
  );
}

import UserMinus from 'lucide-react-native/icons/user-minus';

import { api, type Member } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { useCurrentMember } from '../common/account';
import { useAppNavigation, type ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { UnavailableState } from '../common/UnavailableState';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { updateDirectory, useMember } from '../org/directory';
import { MemberHeading } from '../org/MemberHeading';
import { MEMBERSHIP_ERROR_TEXTS } from '../org/membership';
import { SettingsList, SettingsRow } from '../org/SettingsList';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';
import { LocationRow, RoleRow, TeamsRow } from './MemberAssignmentRows';

function RemovalRow({ member }: { member: Member }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const confirmation = {
    title: `Remove ${member.displayName}?`,
    text: "They lose access at once, and their phone erases your organization's data. Their messages stay, with their name.",
    confirmLabel: 'Remove',
  };

  async function removeMember() {
    await dispatch(callEndpoint(api.endpoints.removeMember, { id: member.id }));
    navigation.goBack();
    dispatch(updateDirectory('members', [{ ...member, active: false }]));
    showToast(`${member.displayName} was removed`);
  }

  const removal = useConfirmedAction(confirmation, removeMember, MEMBERSHIP_ERROR_TEXTS);
  return (
    <>
      <SectionHeader title="Access" />
      <SettingsRow
        kind="destructive"
        icon={UserMinus}
        title="Remove from organization"
        isBusy={removal.isBusy}
        onPress={removal.run}
      />
    </>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>) {
  const member = useMember(route.params.memberId);
  const isCurrentMember = useCurrentMember().id === member?.id;
  const isReadOnly = useIsReadOnly();
  if (!member?.active) {
    return (
      <MemberScreen title="Member">
        <UnavailableState icon={UserMinus} title="No longer a member" text="A new invite brings them back." />
      </MemberScreen>
    );
  }
  return (
    <MemberScreen title="Member">
      <SettingsList>
        <MemberHeading member={member}>
          {isCurrentMember && (
            <Text variant="secondary" color="textMuted">
              This is you
            </Text>
          )}
        </MemberHeading>
        <RoleRow member={member} />
        <LocationRow member={member} />
        <TeamsRow member={member} />
        {!isCurrentMember && <RemovalRow member={member} />}
      </SettingsList>
      {isReadOnly && <UpgradeNotice />}
    </MemberScreen>
  );
}

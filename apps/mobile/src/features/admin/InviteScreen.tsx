import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';

import type { Invite } from '../../api/api.gen';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { formatFullDate } from '../../ui/dates';
import { SectionHeader } from '../../ui/SectionHeader';
import { useToast } from '../../ui/Toast';
import { ROLE_LABELS, useOrg, useServerNow } from '../common/account';
import { useAppNavigation, type ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { UnavailableState } from '../common/UnavailableState';
import { useAction } from '../common/useAction';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { useCopyText } from '../common/useCopyText';
import { useMemberName } from '../org/directory';
import { formatInviteCode, getInviteLink } from '../org/inviteCode';
import { SettingsInset, SettingsList, SettingsRow } from '../org/SettingsList';
import { selectLocations, selectTeams } from '../org/sortedDirectory';
import { SubmitBar } from '../org/SubmitBar';
import { workspaceApi } from '../workspaces/workspaceApi';
import { revokeInvite, useInvitesQuery } from './inviteApi';
import { InviteCodeCard } from './InviteCodeCard';
import { formatInviteUses, getInviteStatus } from './inviteStatus';
import { formatNames } from './labels';

function formatInvitation({ code, expiresAt }: Invite, orgName: string): string {
  return [
    `Join ${orgName} on Awning.`,
    `Install the Awning app, sign in with your e-mail and enter the code ${formatInviteCode(code)}. It works until ${formatFullDate(expiresAt)}.`,
    `Already have the app? Open ${getInviteLink(code)}`,
  ].join('\n\n');
}

function InviteTerms({ invite }: { invite: Invite }) {
  const { role, usedBy, locationId = '', teamIds, workspaceIds } = invite;
  const { data: workspaces = [] } = workspaceApi.useGetAllOrgWorkspacesQuery();
  const terms = [
    { icon: ShieldCheck, title: 'Role', subtitle: ROLE_LABELS[role] },
    { icon: Ticket, title: 'Uses', subtitle: formatInviteUses(invite, useMemberName(usedBy)) },
    { icon: MapPin, title: 'Location', subtitle: formatNames(useAppSelector(selectLocations), [locationId]) },
    { icon: Users, title: 'Teams', subtitle: formatNames(useAppSelector(selectTeams), teamIds) },
    { icon: MessagesSquare, title: 'Workspaces', subtitle: formatNames(workspaces, workspaceIds) },
  ];
  return terms.map((term) => term.subtitle && <SettingsRow key={term.title} kind="action" {...term} />);
}

function OpenInviteActions({ invite }: { invite: Invite }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const copyText = useCopyText();
  const code = formatInviteCode(invite.code);
  const revocation = useConfirmedAction(
    {
      title: `Revoke ${code}?`,
      text: 'The code stops working. Anyone who already joined stays.',
      confirmLabel: 'Revoke',
    },
    async () => {
      await dispatch(revokeInvite(invite.id));
      navigation.goBack();
      showToast('Invite revoked');
    },
  );
  return (
    <>
      <SectionHeader title="Actions" />
      <SettingsRow kind="action" icon={Copy} title="Copy code" onPress={() => copyText(code)} />
      <SettingsRow
        kind="destructive"
        icon={Ban}
        title="Revoke invite"
        isBusy={revocation.isBusy}
        onPress={revocation.run}
      />
    </>
  );
}

function InviteDetails({ invite }: { invite: Invite }) {
  const { sharing } = useDevice();
  const now = useServerNow();
  const orgName = useOrg().name;
  const share = useAction(() => sharing.shareText(formatInvitation(invite, orgName)), { hasErrorToast: true });
  const { isOpen } = getInviteStatus(invite, now);
  return (
    <>
      <SettingsList>
        <SettingsInset>
          <InviteCodeCard invite={invite} now={now} />
        </SettingsInset>
        <InviteTerms invite={invite} />
        {isOpen && <OpenInviteActions invite={invite} />}
      </SettingsList>
      {isOpen && <SubmitBar label="Share invite" icon={Share} onPress={share.run} />}
    </>
  );
}

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const revokedState = <UnavailableState icon={Ban} title="Invite revoked" text="Its code no longer works." />;
  return (
    <MemberScreen title="Invite">
      <QueryBoundary query={useInvitesQuery()}>
        {(invites) => {
          const invite = invites.find(({ id }) => id === route.params.inviteId);
          return invite ? <InviteDetails invite={invite} /> : revokedState;
        }}
      </QueryBoundary>
    </MemberScreen>
  );
}

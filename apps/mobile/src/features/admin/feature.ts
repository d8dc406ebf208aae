import type { Feature } from '../common/feature';
import { AdminSettingsScreen } from './AdminSettingsScreen';
import { CloseOrgScreen } from './CloseOrgScreen';
import { CreateInviteScreen } from './CreateInviteScreen';
import { EditLocationScreen } from './EditLocationScreen';
import { EditOrgScreen } from './EditOrgScreen';
import { EditTeamScreen } from './EditTeamScreen';
import { InviteScreen } from './InviteScreen';
import { InvitesScreen } from './InvitesScreen';
import { LocationsScreen } from './LocationsScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MembersScreen } from './MembersScreen';
import { restrictToAdmins } from './restrictToAdmins';
import { SetupChecklist } from './SetupChecklist';
import { TeamsScreen } from './TeamsScreen';

declare module '../common/feature' {
  interface Routes {
    AdminSettings: undefined;
    EditOrg: undefined;
    CloseOrg: undefined;
    Members: undefined;
    MemberDetail: { memberId: string };
    Invites: undefined;
    CreateInvite: undefined;
    Invite: { inviteId: string };
    Teams: undefined;
    EditTeam: { teamId: string } | undefined;
    Locations: undefined;
    EditLocation: { locationId: string } | undefined;
  }
}

export const adminFeature: Feature = {
  HomeNotice: SetupChecklist,
  screens: [
    { name: 'AdminSettings', component: restrictToAdmins(AdminSettingsScreen) },
    { name: 'EditOrg', component: restrictToAdmins(EditOrgScreen) },
    { name: 'CloseOrg', component: restrictToAdmins(CloseOrgScreen) },
    { name: 'Members', component: restrictToAdmins(MembersScreen) },
    { name: 'MemberDetail', component: restrictToAdmins(MemberDetailScreen) },
    { name: 'Invites', component: restrictToAdmins(InvitesScreen) },
    { name: 'CreateInvite', component: restrictToAdmins(CreateInviteScreen) },
    { name: 'Invite', component: restrictToAdmins(InviteScreen) },
    { name: 'Teams', component: restrictToAdmins(TeamsScreen) },
    { name: 'EditTeam', component: restrictToAdmins(EditTeamScreen) },
    { name: 'Locations', component: restrictToAdmins(LocationsScreen) },
    { name: 'EditLocation', component: restrictToAdmins(EditLocationScreen) },
  ],
};

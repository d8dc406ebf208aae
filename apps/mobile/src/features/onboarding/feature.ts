import type { InvitePreview } from '../../api/api.gen';
import type { Feature } from '../common/feature';
import { CreateOrgScreen } from './CreateOrgScreen';
import { InviteCodeScreen } from './InviteCodeScreen';
import { JoinOrgScreen } from './JoinOrgScreen';
import { MemberInviteLinkHandler } from './useInviteLinks';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../common/feature' {
  interface Routes {
    Welcome: undefined;
    CreateOrg: undefined;
    InviteCode: { linkedCode: string } | undefined;
    JoinOrg: InvitePreview & { code: string };
  }
}

export const onboardingFeature: Feature = {
  screens: [
    { name: 'Welcome', component: WelcomeScreen, stages: ['withoutOrg'] },
    { name: 'CreateOrg', component: CreateOrgScreen, stages: ['withoutOrg'] },
    { name: 'InviteCode', component: InviteCodeScreen, stages: ['withoutOrg'] },
    { name: 'JoinOrg', component: JoinOrgScreen, stages: ['withoutOrg'] },
  ],
  MemberEffects: MemberInviteLinkHandler,
};

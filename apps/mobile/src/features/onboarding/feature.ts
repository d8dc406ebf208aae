import type { Feature } from '../common/feature';
import { CreateOrgScreen } from './CreateOrgScreen';

declare module '../common/feature' {
  interface Routes {
    CreateOrg: undefined;
  }
}

export const onboardingFeature: Feature = {
  screens: [{ name: 'CreateOrg', component: CreateOrgScreen, stages: ['withoutOrg'] }],
};

import type { Feature } from '../common/feature';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

declare module '../common/feature' {
  interface Routes {
    SignIn: undefined;
    SignInCode: { email: string };
  }
}

export const authFeature: Feature = {
  screens: [
    { name: 'SignIn', component: SignInScreen, stages: ['signedOut'] },
    { name: 'SignInCode', component: SignInCodeScreen, stages: ['signedOut'] },
  ],
};

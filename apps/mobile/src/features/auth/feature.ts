import type { Feature } from '../common/feature';
import type { PendingSignIn } from './pendingSignIn';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

declare module '../common/feature' {
  interface Routes {
    SignIn: undefined;
    SignInCode: PendingSignIn;
  }
}

export const authFeature: Feature = {
  screens: [
    { name: 'SignIn', component: SignInScreen, stages: ['signedOut'] },
    { name: 'SignInCode', component: SignInCodeScreen, stages: ['signedOut'] },
  ],
};

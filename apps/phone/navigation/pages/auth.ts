import { BusinessSetupScreen } from '@/screens/auth/BusinessSetupScreen';
import { JoinBusinessScreen } from '@/screens/auth/JoinBusinessScreen';
import { ResetScreen } from '@/screens/auth/ResetScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import type { Pages } from '../subject';

export type AuthParams = {
  SignIn: { inviteCode?: string; email?: string } | undefined;
  SignUp: { inviteCode?: string; email?: string } | undefined;
  Reset: { code?: string; email?: string } | undefined;
};

export const authPages: Pages<AuthParams> = {
  SignIn: { path: 'sign-in', screen: () => SignInScreen },
  SignUp: { path: 'sign-up', screen: () => SignUpScreen },
  Reset: { path: 'reset', screen: () => ResetScreen },
};

export type SetupParams = {
  BusinessSetup: undefined;
  JoinBusiness: undefined;
};

export const setupPages: Pages<SetupParams> = {
  BusinessSetup: { path: 'setup', screen: () => BusinessSetupScreen },
  JoinBusiness: { path: 'join', screen: () => JoinBusinessScreen },
};

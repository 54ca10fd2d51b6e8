import type { Pages } from '../subject';

export type AuthParams = {
  SignIn: { inviteCode?: string; email?: string } | undefined;
  SignUp: { inviteCode?: string; email?: string } | undefined;
  Reset: { code?: string; email?: string } | undefined;
};

export const authPages: Pages<AuthParams> = {
  SignIn: { path: 'sign-in' },
  SignUp: { path: 'sign-up' },
  Reset: { path: 'reset' },
};

export type SetupParams = {
  BusinessSetup: undefined;
  JoinBusiness: undefined;
};

export const setupPages: Pages<SetupParams> = {
  BusinessSetup: { path: 'setup' },
  JoinBusiness: { path: 'join' },
};

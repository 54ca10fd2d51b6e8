import {
  accountSchema,
  joinSchema,
  resetConfirmSchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@fleet/domain';
import { acceptInvitation } from '../business/team';
import type { Api } from '../http/api';
import { confirmReset, requestReset } from './reset';
import { accountOf, endSession } from './sessions';
import { signIn, signUp } from './sign-in';

export function accountRoutes(api: Api): void {
  const { services, guard } = api;
  const { writer, now } = services.database;
  const open = { method: 'POST', access: 'public' } as const;

  api.route({
    ...open,
    url: '/auth/signup',
    summary: 'Create an account, joining a business if given its invitation code',
    body: signUpSchema,
    response: sessionSchema,
    status: 201,
    run: ({ body }) => signUp(services, body),
  });
  api.route({
    ...open,
    url: '/auth/login',
    summary: 'Sign in',
    body: signInSchema,
    response: sessionSchema,
    run: ({ body, request }) => signIn(services, body, request.ip),
  });
  api.route({
    ...open,
    url: '/auth/reset',
    summary: 'Mail a link for choosing a new password',
    body: resetRequestSchema,
    run: ({ body }) => requestReset(services, body.email),
  });
  api.route({
    ...open,
    url: '/auth/reset/confirm',
    summary: 'Choose a new password, ending every session',
    body: resetConfirmSchema,
    run: ({ body }) => confirmReset(services, body),
  });
  api.route({
    method: 'POST',
    access: 'user',
    url: '/auth/logout',
    summary: 'End this session',
    run: ({ request }) => endSession(writer, guard.callerOf(request).tokenHash),
  });
  api.route({
    method: 'GET',
    access: 'user',
    url: '/auth/me',
    summary: 'Who is signed in',
    response: accountSchema,
    run: async ({ request }) => accountOf(guard.callerOf(request)),
  });
  api.route({
    method: 'POST',
    access: 'user',
    url: '/auth/join',
    summary: 'Join a business with its invitation code',
    body: joinSchema,
    response: accountSchema,
    run: async ({ body, request }) => {
      const caller = guard.callerOf(request);
      const { role, businessId } = await writer
        .transaction()
        .execute((transaction) => acceptInvitation(transaction, caller, body.inviteCode, now()));
      return { ...accountOf(caller), role, businessId };
    },
  });
}

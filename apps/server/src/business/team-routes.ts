import {
  invitationSchema,
  memberPatchSchema,
  memberSchema,
  newMemberSchema,
  pageOf,
  pageQuery,
} from '@fleet/domain';
import type { Api } from '../http/api';
import { invite, listMembers, mailInvitation, presentMember, removeMember } from './team';

export function teamRoutes(api: Api): void {
  const { secrets } = api.services;

  api.read({
    url: '/members',
    summary: 'The team',
    ownerOnly: true,
    query: pageQuery,
    response: pageOf(memberSchema),
    run: (scope, { query }) => listMembers(scope, query, secrets),
  });
  api.write({
    method: 'POST',
    url: '/members',
    summary: 'Invite someone by e-mail',
    ownerOnly: true,
    body: newMemberSchema,
    response: invitationSchema,
    status: 201,
    write: (tx, { body }) => invite(tx, body, secrets),
    answer: (scope, id) => mailInvitation(scope, id, api.services),
  });
  api.write({
    method: 'PATCH',
    url: '/members/:id',
    summary: 'Remove a member or withdraw an invitation',
    ownerOnly: true,
    body: memberPatchSchema,
    response: memberSchema,
    write: (tx, { params }) => removeMember(tx, params.id),
    answer: async (scope, id) => presentMember(await scope.get('members', id), secrets),
  });
}

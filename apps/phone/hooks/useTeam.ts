import type { Invitation, Member } from '@fleet/domain';
import { useMemo } from 'react';
import { useOnline } from './useOnline';
import { usePagedResource } from './usePagedResource';

export function useTeam() {
  const { call } = useOnline();
  const { items, ...state } = usePagedResource<Member>('/members', undefined, { pageSize: 200 });
  return {
    ...state,
    members: useMemo(() => items.filter(({ status }) => status !== 'removed'), [items]),
    /** Inviting an address again replaces its code. */
    invite: (email: string) =>
      call<Invitation>('POST', '/members', { body: { email }, what: 'Inviting someone' }),
    remove: (id: string) =>
      call<Member>('PATCH', `/members/${id}`, { body: { status: 'removed' }, what: 'Removing someone' }),
  };
}

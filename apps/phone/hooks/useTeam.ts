import type { Invitation, Member } from '@fleet/domain';
import { useEffect, useMemo } from 'react';
import { useOnline } from './useOnline';
import { usePagedResource } from './usePagedResource';

const ASK_EVERY_MS = 5000;

export function useTeam() {
  const { call } = useOnline();
  const { items, ...state } = usePagedResource<Member>('/members', undefined, { pageSize: 200 });
  const { refresh } = state;
  const awaitsSomeone = items.some(({ status }) => status === 'invited');

  // Accepting an invitation does not move the business's clock, so no feed tells of it.
  useEffect(() => {
    if (!awaitsSomeone) return;
    const timer = setInterval(refresh, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [awaitsSomeone, refresh]);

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

import type { BookingJoin } from '@fleet/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDialogs } from '@/components/kit/useDialogs';
import { useOnline } from '@/hooks/useOnline';
import { useJoins } from '../useJoins';

/** Joins two bookings, and points every open page about the one that goes at the one that stays. */
export function useSameRental() {
  const navigation = useNavigation();
  const { call } = useOnline();
  const { attempt } = useDialogs();
  const joins = useJoins();
  const [joining, setJoining] = useState(false);
  const [joinId, setJoinId] = useState<string | null>(null);

  function follow({ removedId, booking }: BookingJoin) {
    for (const { key, params = {} } of navigation.getState()?.routes ?? [])
      for (const [name, value] of Object.entries(params))
        if (value === removedId)
          navigation.dispatch({ ...CommonActions.setParams({ [name]: booking.id }), source: key });
  }

  async function join(id: string, otherId: string) {
    if (!(await joins.mayJoin())) return;
    setJoining(true);
    await attempt(async () => {
      const what = 'Joining two bookings';
      const joined = await call<BookingJoin>('POST', `/bookings/${id}/join`, { body: { otherId }, what });
      follow(joined);
      setJoinId(joined.joinId);
    });
    setJoining(false);
  }

  async function undo() {
    if (joinId && (await joins.undo([joinId]))) setJoinId(null);
  }

  return { join, joining, undo: joinId ? undo : undefined };
}

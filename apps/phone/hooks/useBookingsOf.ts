import { periodOfMonth } from '@fleet/domain';
import { useMemo } from 'react';
import { activeBookingsRead, bookingsRead } from '@/stores/cache/questions';
import { useBusiness } from './useBusiness';
import { useWorkspace } from './useFleet';
import { useAnswer, useRead, useWholeRead } from './useRead';

/** Brings a whole month's bookings into the cache. `known` once the device has had them all. */
export function useBookingsOf(month: string | null) {
  const { source } = useWorkspace();
  const { timeZone } = useBusiness();
  const read = useMemo(
    () => (month ? bookingsRead(source, periodOfMonth(month, timeZone)) : null),
    [source, month, timeZone],
  );
  const known = Boolean(useAnswer(read?.key));
  return { ...useRead(read, known), known };
}

/** Brings every active booking into the cache, however long ago it should have ended. */
export function useActiveBookings() {
  const { source } = useWorkspace();
  return useWholeRead(useMemo(() => activeBookingsRead(source), [source]));
}

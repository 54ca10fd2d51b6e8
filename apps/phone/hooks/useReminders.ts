import { remindersAt } from '@fleet/domain';
import { useEffect, useMemo } from 'react';
import { useBusiness } from './useBusiness';
import { useNow } from './useNow';
import { usePagedList } from './usePagedList';
import { useVehicles } from './useVehicles';

export { recordOf } from '@/stores/alerts';

const RENTALS_OUT = { status: 'active', order: 'oldest' };

/** The whole fleet and every rental that is out: all that a reminder can be about. */
export function useReminderSources() {
  const fleet = useVehicles({ archived: true });
  const rentals = usePagedList('bookings', RENTALS_OUT, { pageSize: 200 });
  const { items: bookings, hasMore, loadMore } = rentals;
  const error = fleet.error ?? rentals.error;

  useEffect(() => {
    if (hasMore && !error) loadMore();
  }, [hasMore, error, loadMore]);

  return {
    sources: useMemo(() => ({ bookings, vehicles: fleet.vehicles }), [bookings, fleet.vehicles]),
    loading: fleet.loading || rentals.loading,
    error,
    refresh: async () => void (await Promise.all([fleet.refresh(), rentals.refresh()])),
  };
}

export function useReminders() {
  const { sources, ...state } = useReminderSources();
  const { timeZone } = useBusiness();
  const now = useNow();
  const reminders = useMemo(() => remindersAt(sources, { now, timeZone }), [sources, now, timeZone]);
  return { ...state, reminders };
}

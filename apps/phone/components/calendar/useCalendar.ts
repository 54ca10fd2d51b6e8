import { addMonths } from '@fleet/domain';
import { useCallback, useMemo, useState } from 'react';
import { useActiveBookings, useBookingsOf } from '@/hooks/useBookingsOf';
import { useBusiness } from '@/hooks/useBusiness';
import { useCached } from '@/hooks/useCached';
import { useWorkspace } from '@/hooks/useFleet';
import { useToday } from '@/hooks/useToday';
import { bookingsByVehicle } from './bars';
import { monthOf, spanAround, stepFrom, type Zoom } from './span';

/** The period on show and its bookings. Whole months are loaded, so most steps need no request. */
export function useCalendar(firstZoom: Zoom) {
  const { timeZone } = useBusiness();
  const { sync } = useWorkspace();
  const today = useToday();
  const [zoom, setZoom] = useState(firstZoom);
  /** Null follows today, past midnight too. */
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const day = chosenDay ?? today;
  const span = useMemo(() => spanAround(day, zoom, timeZone), [day, zoom, timeZone]);

  const firstMonth = useBookingsOf(monthOf(span.first));
  const lastMonth = useBookingsOf(monthOf(span.last));
  const shown = [firstMonth, lastMonth];
  useActiveBookings();
  const thisMonth = useBookingsOf(monthOf(today));
  // So that bookings taken offline can be checked against the weeks ahead.
  useBookingsOf(thisMonth.known ? addMonths(monthOf(today), 1) : null);

  const bookings = useCached('bookings');
  const step = useCallback(
    (steps: number) =>
      setChosenDay((chosen) => {
        const next = stepFrom(chosen ?? today, zoom, steps);
        return spanAround(next, zoom, timeZone).days.includes(today) ? null : next;
      }),
    [today, zoom, timeZone],
  );

  const [refreshFirst, refreshLast] = [firstMonth.refresh, lastMonth.refresh];
  const refresh = useCallback(
    () => Promise.all([sync(), refreshFirst(), refreshLast()]),
    [sync, refreshFirst, refreshLast],
  );

  return {
    span,
    zoom,
    setZoom,
    step,
    showsToday: span.days.includes(today),
    goToToday: () => setChosenDay(null),
    byVehicle: useMemo(() => bookingsByVehicle(bookings.values()), [bookings]),
    loading: shown.some((month) => month.loading),
    /** The period could not be loaded, and never has been on this device. */
    incomplete: shown.some((month) => month.error && !month.known),
    refresh,
  };
}

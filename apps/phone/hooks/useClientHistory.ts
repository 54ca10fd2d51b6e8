import {
  historyRowOf,
  summariseHistory,
  yearAt,
  type Booking,
  type BookingSource,
  type BookingStatus,
  type Client,
  type ClientSummary,
  type ClientYear,
} from '@fleet/domain';
import { useMemo } from 'react';
import { useBusiness } from './useBusiness';
import { useLastKnown } from './useLastKnown';
import { usePagedList } from './usePagedList';
import { useResource } from './useResource';

export interface HistoryFilter {
  statuses?: readonly BookingStatus[];
  source?: BookingSource;
}

export type HistoryEntry =
  | { kind: 'year'; key: string; year: number; sums: ClientYear | undefined }
  | { kind: 'booking'; key: string; booking: Booking };

export type HistoryFigures = ReturnType<typeof summariseHistory>;

const PAGE_SIZE = 30;

function underYears(bookings: readonly Booking[], years: readonly ClientYear[], timeZone: string) {
  const entries: HistoryEntry[] = [];
  let current: number | undefined;
  for (const booking of bookings) {
    const year = yearAt(Date.parse(booking.start), timeZone);
    if (year !== current) {
      const sums = years.find((other) => other.year === year);
      entries.push({ kind: 'year', key: `year of ${booking.id}`, year, sums });
    }
    current = year;
    entries.push({ kind: 'booking', key: booking.id, booking });
  }
  return entries;
}

/** A client's bookings a page at a time, under years whose subtotals also count the pages not yet loaded. */
export function useClientHistory(client: Client, { statuses, source }: HistoryFilter) {
  const { timeZone } = useBusiness();
  const filter = { status: statuses?.join(','), source };
  const list = usePagedList('bookings', { clientId: client.id, ...filter }, { pageSize: PAGE_SIZE });
  const summary = useResource<ClientSummary>(`/clients/${client.id}/summary`, filter, { keepPrevious: true });
  const { items } = list;

  // With every row at hand the device adds them up itself, which also counts those still queued.
  const hasAll = !filter.status && !source && items.length >= client.bookingCount;
  const hasAllMatches = hasAll || !(list.hasMore || list.fromCache || list.stale);
  const ownSums = useMemo(
    () => (hasAllMatches ? summariseHistory(items.map(historyRowOf), timeZone) : undefined),
    [hasAllMatches, items, timeZone],
  );
  const years = (ownSums ?? summary.data)?.years;
  const entries = useMemo(() => underYears(items, years ?? [], timeZone), [items, years, timeZone]);

  return {
    ...list,
    entries,
    /** Of all the client's bookings; only `years` follows the filter. */
    figures: useLastKnown<HistoryFigures>(summary.data) ?? (hasAll ? ownSums : undefined),
    // Offline is no fault while the device holds the whole list.
    error: list.error?.unreachable && hasAllMatches ? null : list.error,
    refresh: () => Promise.all([list.refresh(), summary.refresh()]),
  };
}

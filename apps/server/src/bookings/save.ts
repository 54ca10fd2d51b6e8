import { vatOnCents } from '@fleet/domain';
import { refreshClientTotals } from '../clients/totals-queries';
import { inBatches } from '../db/batches';
import type { Write } from '../db/scope';
import { followBookings } from '../vehicles/follow-bookings';
import { refreshConflicts } from './conflicts';
import type { BookingRow, BookingValues } from './tables';

/** With no `before` it creates a booking, and with no `after` it deletes one. `before` is read in the same write. */
export interface BookingChange {
  before: BookingRow | null;
  after: BookingValues | null;
}

const withVatCents = (values: BookingValues) => ({
  ...values,
  vatCents: vatOnCents(values.priceCents, values.vatBp),
});

const changesAny =
  (columns: (keyof BookingValues)[]) =>
  ({ before, after }: BookingChange) =>
    columns.some((column) => before?.[column] !== after?.[column]);

// What a client's totals and summary are worked out from.
const changesTotals = changesAny([
  'clientId',
  'vehicleId',
  'status',
  'startAt',
  'endAt',
  'startMileage',
  'endMileage',
  'priceCents',
  'vatBp',
  'platform',
  'invoiceId',
]);

export const movesOrFrees = (change: BookingChange) =>
  changesAny(['vehicleId', 'startAt', 'endAt'])(change) ||
  (change.before?.status === 'cancelled') !== (change.after?.status === 'cancelled');

const bothSides = ({ before, after }: BookingChange): BookingValues[] =>
  [before, after].filter((side) => side !== null);

/**
 * Every write to a booking goes through here, one or thousands at a time, so that what follows from bookings is
 * always current: VAT, conflicts, client totals, and the vehicle's status and mileage. It checks no rule.
 */
export async function saveBookings(tx: Write, changes: readonly BookingChange[]): Promise<void> {
  const longest = changes.reduce(
    (most, { after }) => Math.max(most, after ? after.endAt - after.startAt : 0),
    0,
  );
  if (longest > tx.business.longestBookingMs) await tx.patchBusiness({ longestBookingMs: longest });

  await tx.remove(
    'bookings',
    changes.flatMap(({ before, after }) => (before && !after ? [before.id] : [])),
  );
  await tx.insert(
    'bookings',
    changes.flatMap(({ before, after }) =>
      after && !before ? [{ ...withVatCents(after), conflictsWith: null }] : [],
    ),
  );
  await inBatches(
    changes.filter(({ before, after }) => before && after),
    async (batch) => {
      for (const { after } of batch) {
        if (!after) continue;
        const conflictsWith = after.status === 'cancelled' ? null : undefined;
        await tx.patch('bookings', after.id, { ...withVatCents(after), conflictsWith });
      }
    },
  );

  await refreshConflicts(tx, changes.filter(movesOrFrees).flatMap(bothSides));
  await refreshClientTotals(
    tx,
    changes
      .filter(changesTotals)
      .flatMap(bothSides)
      .map(({ clientId }) => clientId),
  );
  await followBookings(tx, changes.filter(changesAny(['vehicleId', 'status', 'startMileage', 'endMileage'])));
}

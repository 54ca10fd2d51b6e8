// Compares a booking, the platform's last values and its new ones, field by field.
import { BOOKING_STATUSES, isEarning, isUpcoming, type BookingStatus } from '@fleet/domain';
import type { BookingValues } from '../../bookings/tables';
import type { Dispute, LastValues, Question } from '../links';

/** One side's view of the fields that are ours to name. */
export interface Side {
  last: LastValues;
  vehicleId: string;
  clientId: string;
}

const DISPUTED_COLUMNS = {
  period: ['startAt', 'endAt'],
  vehicle: ['vehicleId'],
  client: ['clientId'],
  price: ['priceCents'],
  status: ['status'],
} as const satisfies Record<Dispute, readonly (keyof BookingValues)[]>;

type Compared = Pick<BookingValues, (typeof DISPUTED_COLUMNS)[Dispute][number]>;

export const valuesOf = ({ last, vehicleId, clientId }: Side): Compared => ({
  startAt: last.start,
  endAt: last.end,
  vehicleId,
  clientId,
  priceCents: last.priceCents,
  status: last.cancelled ? 'cancelled' : last.progress,
});

export const agreeOn = (field: Dispute, a: Compared, b: Compared): boolean =>
  DISPUTED_COLUMNS[field].every((column) => a[column] === b[column]);

export const columnsOf = (field: Dispute, values: Compared): Partial<Compared> =>
  Object.fromEntries(DISPUTED_COLUMNS[field].map((column) => [column, values[column]]));

/** Neither may be cancelled. */
export const furtherStatus = <Status extends BookingStatus>(a: Status, b: Status): Status =>
  BOOKING_STATUSES.indexOf(b) > BOOKING_STATUSES.indexOf(a) ? b : a;

export const runsBackwards = ({
  startMileage,
  endMileage,
}: Pick<BookingValues, 'startMileage' | 'endMileage'>) => (endMileage ?? Infinity) < (startMileage ?? 0);

function followStatus(booking: BookingValues, was: LastValues, now: LastValues, questions: Set<Question>) {
  const newlyCancelled = now.cancelled && !was.cancelled;
  if (newlyCancelled && booking.status !== 'cancelled') {
    if (isUpcoming(booking.status) && !booking.invoiceId) booking.status = 'cancelled';
    else questions.add('status');
  }
  if (booking.status !== 'cancelled') {
    booking.status = furtherStatus(booking.status, now.progress);
  } else if (isEarning(now.progress) && (newlyCancelled || !isEarning(was.progress))) {
    questions.add('cancelled_but_driven');
  }
  if (now.doubt === was.doubt) return;
  if (was.doubt) questions.delete(was.doubt);
  if (now.doubt) questions.add(now.doubt);
}

// Our own reading comes from an inspection or a person, so it stands without a question.
function followMileage(booking: BookingValues, was: LastValues, now: LastValues) {
  const readings = { startMileage: booking.startMileage, endMileage: booking.endMileage };
  for (const field of ['startMileage', 'endMileage'] as const) {
    const untouched = booking[field] === null || booking[field] === was[field];
    if (untouched && now[field] !== was[field]) readings[field] = now[field];
  }
  if (!runsBackwards(readings)) Object.assign(booking, readings);
}

/** A question is raised only by a change on the platform, so one that was decided does not come back. */
export function mergeThreeWays(
  ours: BookingValues,
  { was, now }: { was: Side; now: Side },
  asked: readonly Question[],
): { booking: BookingValues; questions: Question[] } {
  const booking = { ...ours };
  const questions = new Set(asked);
  const [base, theirs] = [valuesOf(was), valuesOf(now)];

  for (const field of ['period', 'vehicle', 'client', 'price'] as const) {
    if (agreeOn(field, base, theirs)) continue;
    questions.delete(field);
    if (agreeOn(field, ours, theirs)) continue;
    if (agreeOn(field, ours, base) && !ours.invoiceId) Object.assign(booking, columnsOf(field, theirs));
    else questions.add(field);
  }
  followStatus(booking, was.last, now.last, questions);
  followMileage(booking, was.last, now.last);
  return { booking, questions: [...questions] };
}

// When two bookings are one rental, and what the one that remains looks like.
import { DAY_MS, fold, joinNotes, namesAgree, platformName, type PersonName } from '@fleet/domain';
import type { BookingValues } from '../../bookings/tables';
import type { Link } from '../links';
import { furtherStatus, runsBackwards } from '../reconcile/three-way';
import { isUnnamed } from '../rental';

export interface Sourced extends BookingValues {
  /** Null when typed. */
  via: Link['via'] | null;
  /** How many inspections it has of each kind. */
  checkouts: number;
  returns: number;
}

const authority = ({ via }: Sourced) => [null, 'file', 'api'].indexOf(via);

/** Ours is the record closer to us: typed before a file's, a file's before the API's. */
export function oursAndTheirs<Side extends Sourced>(a: Side, b: Side): { ours: Side; theirs: Side } {
  const aIsOurs = authority(a) === authority(b) ? a.id < b.id : authority(a) < authority(b);
  return aIsOurs ? { ours: a, theirs: b } : { ours: b, theirs: a };
}

export function whyNotJoinable(a: Sourced, b: Sourced): string | null {
  if (a.id === b.id) return 'These are one booking already.';
  if (!a.via && !b.via) return 'Both were typed here. Delete the one that is too many.';
  if (a.via === 'api' && b.via === 'api')
    return `${platformName(a.platform ?? '')} lists these as two rentals.`;
  if (a.status === 'cancelled' || b.status === 'cancelled') return 'A cancelled booking cannot be joined.';
  if (a.invoiceId && b.invoiceId) return 'Both are invoiced. Void one of the invoices first.';
  if ((a.checkouts && b.checkouts) || (a.returns && b.returns))
    return 'Both were inspected, and a booking holds one inspection of each kind. Delete the one that is too many.';
  return null;
}

export function joinedValues(
  ours: BookingValues,
  theirs: BookingValues,
  ourClient: PersonName,
): BookingValues {
  const { startAt, endAt, priceCents, vatBp, invoiceId } = ours.invoiceId ? ours : theirs;
  // An invoice locks its client, and a file's nameless driver gives way to a real one.
  const takesTheirClient = theirs.invoiceId !== null || (isUnnamed(ourClient) && !ours.invoiceId);
  const readings = {
    startMileage: ours.startMileage ?? theirs.startMileage,
    endMileage: ours.endMileage ?? theirs.endMileage,
  };
  return {
    ...ours,
    ...{ startAt, endAt, priceCents, vatBp, invoiceId },
    ...(!runsBackwards(readings) && readings),
    clientId: takesTheirClient ? theirs.clientId : ours.clientId,
    vehicleId: theirs.vehicleId,
    platform: theirs.platform,
    externalId: theirs.externalId,
    status: furtherStatus(ours.status, theirs.status),
    depositCents: ours.depositCents || theirs.depositCents,
    notes: joinNotes(ours.notes, theirs.notes),
    damageCount: ours.damageCount + theirs.damageCount,
  };
}

const initialOf = (name: string) => fold(name).charAt(0);
const isInitial = (name: string) => /^\p{L}\.?$/u.test(name);

/** Also true of `Alex B.` and `Alex Brown`. */
const mayBeOnePerson = (a: PersonName, b: PersonName) =>
  namesAgree(a, b) ||
  ((isInitial(a.lastName) || isInitial(b.lastName)) &&
    fold(a.firstName) === fold(b.firstName) &&
    initialOf(a.lastName) === initialOf(b.lastName));

/** For two bookings that overlap on one vehicle. Dates alone are not enough: that is what a double booking looks like. */
export function looksLikeTwins(a: Sourced & PersonName, b: Sourced & PersonName): boolean {
  if (whyNotJoinable(a, b) || (a.via === b.via && a.platform === b.platform)) return false;
  // A file that was imported under the wrong platform still bears the right ids.
  if (a.externalId === b.externalId) return true;
  const together = Math.min(a.endAt, b.endAt) - Math.max(a.startAt, b.startAt);
  const longer = Math.max(a.endAt - a.startAt, b.endAt - b.startAt);
  const endsAreClose = Math.abs(a.startAt - b.startAt) < DAY_MS && Math.abs(a.endAt - b.endAt) < DAY_MS;
  // Owners often type a platform's rental under the platform's name.
  const { ours, theirs } = oursAndTheirs(a, b);
  const namesThePlatform = fold(`${ours.firstName} ${ours.lastName}`)
    .split(' ')
    .includes(theirs.platform ?? '');
  return (
    (together >= longer / 2 || (endsAreClose && together >= longer / 3)) &&
    (a.clientId === b.clientId || mayBeOnePerson(a, b) || namesThePlatform)
  );
}

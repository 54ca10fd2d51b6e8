// Decides what each rental means for our data. It reads and writes nothing.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isEarning, isUnfinished, platformName, type RentalOutcome } from '@fleet/domain';
import type { BookingChange } from '../../bookings/save';
import type { BookingRow, BookingValues } from '../../bookings/tables';
import { drives, priceOf, type LastValues, type Link, type Question } from '../links';
import type { PlatformRental, RentalBatch } from '../rental';
import { nameHashOf, type ClientMatcher } from './client-matcher';
import { furtherStatus, mergeThreeWays, runsBackwards, valuesOf, type Side } from './three-way';
import { carKeyOf, type VehicleMatcher } from './vehicle-matcher';
import { changesBetween, fieldChange, showCents, summaryOf, type Wording } from './wording';

export interface Planning extends Pick<RentalBatch, 'platform' | 'via'> {
  vehicles: VehicleMatcher;
  clients: ClientMatcher;
  wording: Wording;
  defaultVatBp: number;
  /** Whether the API keeps its rentals current, so that a file, which may be older, must leave them alone. */
  connected: boolean;
}

/** What we hold of a rental, found by platform and external id alone. */
export interface Held {
  link?: Link;
  booking?: BookingRow;
}

export interface RentalPlan {
  outcome: RentalOutcome;
  change?: BookingChange;
  newLink?: Link;
  changedLink?: Link;
}

function lastValuesOf(rental: PlatformRental, vatBp: number): LastValues {
  const { externalId, car, person, erasedClientId, note, ...values } = rental;
  return {
    ...values,
    ...(runsBackwards(values) && { endMileage: null }),
    carKey: carKeyOf(car),
    personId: person.externalId,
    priceCents: priceOf(rental, vatBp),
  };
}

/** What the platform once said stays known when a later reply says less. */
function advance(was: LastValues, rental: PlatformRental, vatBp: number): LastValues {
  const now = lastValuesOf(rental, vatBp);
  const sameAmount = now.amountCents === was.amountCents && now.includesVat === was.includesVat;
  const progress = furtherStatus(was.progress, now.progress);
  const cancelled = was.cancelled || now.cancelled;
  return {
    ...now,
    progress,
    cancelled,
    doubt: cancelled || progress === 'completed' ? null : now.doubt,
    priceCents: sameAmount ? was.priceCents : now.priceCents,
    personId: now.personId ?? was.personId,
    startMileage: now.startMileage ?? was.startMileage,
    endMileage: now.endMileage ?? was.endMileage,
    ...(now.payoutCents === null &&
      was.payoutCents !== null && { payoutCents: was.payoutCents, charges: was.charges }),
  };
}

function planNew(rental: PlatformRental, planning: Planning): RentalPlan {
  const { platform, via, defaultVatBp } = planning;
  const { externalId } = rental;
  const vehicle = planning.vehicles.match(rental.car);
  const { client, by: clientMatch } = planning.clients.match(rental);
  const last = lastValuesOf(rental, defaultVatBp);
  const booking: BookingValues = {
    id: randomUUID(),
    ...valuesOf({ last, vehicleId: vehicle.id, clientId: client.id }),
    platform,
    externalId,
    vatBp: defaultVatBp,
    depositCents: 0,
    startMileage: last.startMileage,
    endMileage: last.endMileage,
    notes: '',
    invoiceId: null,
    damageCount: 0,
  };
  const questions: Question[] = last.doubt ? [last.doubt] : [];
  if (last.cancelled && isEarning(last.progress)) questions.push('cancelled_but_driven');
  if (client.doNotRent && isUnfinished(booking.status)) questions.push('do_not_rent');

  const matches = {
    vehicleId: vehicle.id,
    vehicleMatch: vehicle.by,
    clientMatch,
    matchedClientId: client.id,
    nameHash: nameHashOf(rental.person),
  };
  return {
    change: { before: null, after: booking },
    newLink: { platform, externalId, via, bookingId: booking.id, ...matches, questions, last },
    outcome: {
      externalId,
      outcome: 'imported',
      reason: rental.note ?? (questions.length > 0 ? 'It waits for a decision in the Inbox.' : null),
      bookingId: booking.id,
      summary: summaryOf(booking, planning.wording),
      changes: [],
    },
  };
}

/** Cars and people are matched again only when the platform names others, so what was done to them here stays. */
function sidesOf(rental: PlatformRental, link: Link, ours: BookingRow, { vehicles, clients }: Planning) {
  const last = advance(link.last, rental, ours.vatBp);
  const was: Side = { last: link.last, vehicleId: link.vehicleId, clientId: ours.clientId };
  const now: Side = { ...was, last };
  const matches = { vehicleMatch: link.vehicleMatch, clientMatch: link.clientMatch };

  if (last.carKey !== link.last.carKey) {
    ({ id: now.vehicleId, by: matches.vehicleMatch } = vehicles.match(rental.car));
  }
  if (last.personId === link.last.personId) return { was, now, matches };

  // A rental first seen in a file keeps its client, unless that was only a stand-in for a missing name.
  const fromFile = link.last.personId === null;
  if (fromFile && !(ours.clientId === link.matchedClientId && clients.identifiesNobody(ours.clientId))) {
    clients.recognise(ours.clientId, rental.person);
  } else {
    const { client, by } = clients.match(rental);
    if (!fromFile) was.clientId = clients.holderOf(link.last.personId)?.id ?? '';
    [now.clientId, matches.clientMatch] = [client.id, by];
  }
  return { was, now, matches };
}

function planUpdate(rental: PlatformRental, link: Link, ours: BookingRow, planning: Planning): RentalPlan {
  const { wording, via } = planning;
  const { was, now, matches } = sidesOf(rental, link, ours, planning);
  const { booking, questions } = mergeThreeWays(ours, { was, now }, link.questions);
  const changedLink = { ...link, ...matches, via, vehicleId: now.vehicleId, questions, last: now.last };

  const changes = changesBetween(ours, booking, wording);
  const [paidBefore, paid] = [was.last.payoutCents, now.last.payoutCents];
  if (paid !== null && paid !== paidBefore) {
    changes.push(
      fieldChange(
        'payout',
        paidBefore === null ? null : showCents(paidBefore, wording),
        showCents(paid, wording),
      ),
    );
  }
  const changed = changes.length > 0 || !isDeepStrictEqual(booking, { ...ours });
  const asks = questions.some((question) => !link.questions.includes(question));
  const waiting = `What ${platformName(link.platform)} now says waits for a decision in the Inbox.`;
  return {
    change: changed ? { before: ours, after: booking } : undefined,
    changedLink: isDeepStrictEqual(changedLink, link) ? undefined : changedLink,
    outcome: {
      externalId: rental.externalId,
      outcome: changed ? 'updated' : asks ? 'skipped' : 'unchanged',
      reason: asks ? waiting : (rental.note ?? null),
      bookingId: ours.id,
      summary: summaryOf(booking, wording),
      changes,
    },
  };
}

export function planRental(rental: PlatformRental, { link, booking }: Held, planning: Planning): RentalPlan {
  if (!link) return planNew(rental, planning);
  const leave = (reason: string): RentalPlan => ({
    outcome: {
      externalId: rental.externalId,
      outcome: 'unchanged',
      reason,
      bookingId: booking?.id ?? null,
      summary: booking ? summaryOf(booking, planning.wording) : '',
      changes: [],
    },
  });
  if (!booking) return leave('Its booking was deleted here.');
  if (!drives(link, booking)) return leave('It was joined with another record of the same rental.');
  if (planning.via === 'file' && link.via === 'api' && planning.connected) {
    return leave('The platform connection keeps it up to date.');
  }
  return planUpdate(rental, link, booking, planning);
}

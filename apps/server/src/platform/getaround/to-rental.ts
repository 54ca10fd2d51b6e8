// Turns Getaround's records into the neutral shape. docs/platform.md gives the reasons for these rules.
import { isCancellationCharge, isRevenueCharge, normalisePhone, TRIP_PRICE, UNITEMISED } from '@fleet/domain';
import {
  doubtAbout,
  isLongOver,
  totalOf,
  UNKNOWN_MAKE,
  UNNAMED_PERSON,
  type Charge,
  type PlatformCar,
  type PlatformPerson,
  type PlatformRental,
  type Progress,
} from '../rental';
import type { CarReply, HandoverReply, InvoiceReply, RentalReply, UserReply } from './replies';

/** All that we have heard of one rental. */
export interface RentalFacts {
  details?: RentalReply;
  pickUp?: HandoverReply;
  dropOff?: HandoverReply;
  /** By id; null for one that could not be read. */
  invoices?: Record<string, InvoiceReply | null>;
  /** By a webhook. */
  cancelled?: boolean;
  /** It answered 404. */
  gone?: boolean;
  /** Why its latest reply could not be read. */
  problem?: string;
  /** The driver as of the last time that it was applied. */
  appliedUserId?: string;
}

function chargesOf(invoices: readonly InvoiceReply[]): Charge[] {
  const byType = new Map<string, number>();
  const add = (type: string, cents: number) => byType.set(type, (byType.get(type) ?? 0) + cents);
  for (const invoice of invoices) {
    let unexplained = invoice.total_price;
    for (const { type, amount } of invoice.charges ?? []) {
      add(type, amount);
      unexplained -= amount;
    }
    if (unexplained !== 0) add(UNITEMISED, unexplained);
  }
  return Array.from(byType, ([type, cents]) => ({ type, cents }));
}

function stateOf(facts: RentalFacts, end: number, charges: readonly Charge[], now: number) {
  const invoicesDecide = !facts.dropOff && isLongOver(end, now);
  const cancelled =
    Boolean(facts.cancelled) || (invoicesDecide && charges.some(({ type }) => isCancellationCharge(type)));
  const paid = charges.some(({ type, cents }) => type === TRIP_PRICE && cents > 0);

  let progress: Progress = facts.pickUp ? 'active' : 'confirmed';
  if (facts.dropOff || (invoicesDecide && paid && !cancelled)) progress = 'completed';

  const missing = facts.gone && progress !== 'completed';
  const doubt = missing ? 'missing_rental' : doubtAbout(progress, end, now);
  return { progress, cancelled, doubt: cancelled ? null : doubt };
}

export function toCar(externalId: string, car: CarReply | null): PlatformCar {
  return {
    externalId,
    plate: car?.plate_number ?? '',
    make: car?.brand ?? UNKNOWN_MAKE,
    model: car?.model ?? UNKNOWN_MAKE,
    year: null,
  };
}

export function toPerson(externalId: string, user: UserReply | null, country: string): PlatformPerson {
  if (!user) return { ...UNNAMED_PERSON, lastName: `${UNNAMED_PERSON.lastName} ${externalId}`, externalId };
  const town = [user.postal_code, user.city].filter(Boolean).join(' ');
  return {
    externalId,
    firstName: user.first_name ?? UNNAMED_PERSON.firstName,
    lastName: user.last_name ?? UNNAMED_PERSON.lastName,
    email: null,
    phone: user.phone_number && normalisePhone(user.phone_number, country),
    licenceNumber: user.license_number,
    address: [user.address_line1, user.address_line2, town].filter(Boolean).join(', ') || null,
    birthDate: user.birth_date,
  };
}

/** For a rental that gets no booking, so that its money goes by the dates of its invoices. */
export const paymentsSince = (since: number, { invoices = {} }: RentalFacts, now: number) =>
  Object.values(invoices)
    .flatMap((invoice) => (invoice ? { at: invoice.emitted_at ?? now, cents: invoice.total_price } : []))
    .filter(({ at }) => at >= since);

export function toRental(
  facts: RentalFacts & { details: RentalReply },
  given: Pick<PlatformRental, 'externalId' | 'car' | 'person' | 'erasedClientId' | 'includesVat'>,
  now: number,
): PlatformRental {
  const { details } = facts;
  const invoices = Object.values(facts.invoices ?? {}).filter((invoice) => invoice !== null);
  const unreadable = Object.keys(facts.invoices ?? {}).find((id) => !facts.invoices?.[id]);
  const charges = chargesOf(invoices);
  const priceUntilInvoiced = charges.some(({ type }) => type === TRIP_PRICE) ? 0 : details.price;
  return {
    ...given,
    ...stateOf(facts, details.ends_at, charges, now),
    start: details.starts_at,
    end: details.ends_at,
    amountCents: Math.max(
      0,
      priceUntilInvoiced + totalOf(charges.filter(({ type }) => isRevenueCharge(type))),
    ),
    charges,
    payoutCents: invoices.length > 0 ? totalOf(charges) : null,
    startMileage: facts.pickUp?.mileage ?? null,
    endMileage: facts.dropOff?.mileage ?? null,
    note: unreadable && `Getaround’s invoice ${unreadable} is unreadable or not in euros, and is left out.`,
  };
}

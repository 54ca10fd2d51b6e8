// The neutral shape that every source produces and that reconcile/ consumes.
import { fullName, HOUR_MS, type Identity, type Period, type PersonName } from '@fleet/domain';

export interface PlatformCar {
  externalId: string | null;
  plate: string;
  make: string;
  model: string;
  year: number | null;
}

export interface PlatformPerson extends Identity {
  externalId: string | null;
  address: string | null;
  birthDate: string | null;
}

export interface Charge {
  type: string;
  cents: number;
}

export const totalOf = (charges: readonly Charge[]): number =>
  charges.reduce((total, charge) => total + charge.cents, 0);

export type Progress = 'confirmed' | 'active' | 'completed';

/** Why a source cannot tell what became of a rental, so that a person must. */
export type Doubt = 'missing_rental' | 'not_returned' | 'unconfirmed_rental';

export interface PlatformRental extends Period {
  externalId: string;
  car: PlatformCar;
  person: PlatformPerson;
  /** Set when the person has been erased since this rental, which then goes to that nameless client. */
  erasedClientId?: string;
  progress: Progress;
  /** Apart from `progress`, because a cancelled rental is sometimes picked up all the same. */
  cancelled: boolean;
  doubt: Doubt | null;
  amountCents: number;
  includesVat: boolean;
  charges: Charge[];
  payoutCents: number | null;
  startMileage: number | null;
  endMileage: number | null;
  /** Something that the run's log should say about it. */
  note?: string;
}

export interface UnreadableRental {
  externalId: string;
  reason: string;
}

/** All that was paid on a rental for which there is no booking. */
export interface UnbookedRental {
  externalId: string;
  payments: { at: number; cents: number }[];
}

/** A person whose details changed on the platform. */
export interface PersonUpdate {
  person: PlatformPerson;
  /** Whether a value of ours is the one that the platform gave last time. */
  cameFromPlatform: (field: keyof PlatformPerson, value: string) => boolean;
}

export interface RentalBatch {
  platform: string;
  via: 'api' | 'file';
  /** No id appears twice. */
  rentals: PlatformRental[];
  unreadable?: UnreadableRental[];
  unbooked?: UnbookedRental[];
  people?: PersonUpdate[];
}

export const isLongOver = (end: number, now: number): boolean => end < now - 48 * HOUR_MS;

export function doubtAbout(progress: Progress, end: number, now: number): Doubt | null {
  if (progress === 'completed' || !isLongOver(end, now)) return null;
  return progress === 'active' ? 'not_returned' : 'unconfirmed_rental';
}

export const UNNAMED_PERSON: PlatformPerson = {
  externalId: null,
  firstName: 'Unnamed',
  lastName: 'driver',
  email: null,
  phone: null,
  licenceNumber: null,
  address: null,
  birthDate: null,
};

export const isUnnamed = (person: PersonName): boolean => fullName(person) === fullName(UNNAMED_PERSON);

export const UNKNOWN_MAKE = 'Unknown';

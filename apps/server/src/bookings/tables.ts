import type { BookingStatus } from '@fleet/domain';
import type { Scoped } from '../db/columns';

/** What a writer decides about a booking; `saveBookings` works out the rest. */
export interface BookingValues {
  id: string;
  vehicleId: string;
  clientId: string;
  startAt: number;
  endAt: number;
  status: BookingStatus;
  /** Null when typed. */
  platform: string | null;
  externalId: string | null;
  priceCents: number;
  vatBp: number;
  depositCents: number;
  startMileage: number | null;
  endMileage: number | null;
  notes: string;
  /** The one invoice that is not void. */
  invoiceId: string | null;
  damageCount: number;
}

export interface BookingRow extends BookingValues, Scoped {
  vatCents: number;
  /** Sorted ids with spaces between, or null. */
  conflictsWith: string | null;
}

export interface BookingTables {
  bookings: BookingRow;
}

export const BOOKING_STATUSES = ['pending', 'confirmed', 'active', 'completed', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** What counts as revenue, and as a client's spending. */
export const EARNING_STATUSES: readonly BookingStatus[] = ['active', 'completed'];
export const UPCOMING_STATUSES: readonly BookingStatus[] = ['pending', 'confirmed'];
export const UNFINISHED_STATUSES: readonly BookingStatus[] = [...UPCOMING_STATUSES, 'active'];

export const isEarning = (status: BookingStatus): boolean => EARNING_STATUSES.includes(status);
export const isUpcoming = (status: BookingStatus): boolean => UPCOMING_STATUSES.includes(status);
export const isUnfinished = (status: BookingStatus): boolean => UNFINISHED_STATUSES.includes(status);

/** Confirming a cancelled booking reinstates it. */
export const canConfirm = (status: BookingStatus): boolean => status === 'pending' || status === 'cancelled';
export const canCancel = isUpcoming;
export const canInvoice = (status: BookingStatus): boolean => status === 'confirmed' || isEarning(status);

export type InspectionKind = 'checkout' | 'return';

/**
 * The booking's status once an inspection is saved, or null if it is not yet that far.
 * The platform may have moved the booking on already; the inspection is still welcome.
 */
export function statusAfterInspection(status: BookingStatus, kind: InspectionKind): BookingStatus | null {
  if (kind === 'return') return isEarning(status) ? 'completed' : null;
  if (status === 'confirmed') return 'active';
  return isEarning(status) ? status : null;
}

export const isOverdue = (booking: { status: BookingStatus; end: string }, now: number): boolean =>
  booking.status === 'active' && Date.parse(booking.end) < now;

import { randomUUID } from 'node:crypto';
import {
  bookingProblems,
  canCancel,
  canConfirm,
  toBasisPoints,
  toCents,
  type BookingPatch,
  type BookingStatus,
  type NewBooking,
} from '@fleet/domain';
import { resolveClient } from '../clients/queries';
import type { Write } from '../db/scope';
import { forbiddenByRule, refuseProblems } from '../errors';
import { keepPaymentsOn } from '../platform/amounts';
import { refuseNewOverlap } from './conflicts';
import { periodOfRow } from './queries';
import { saveBookings } from './save';
import type { BookingRow, BookingValues } from './tables';

const LOCKED_BY_INVOICE = { clientId: 'clientId', priceCents: 'priceExVat', vatBp: 'vatRate' } as const;

function withFields(values: BookingValues, patch: BookingPatch): BookingValues {
  const { start, end, priceExVat, vatRate, deposit, ...sameName } = patch;
  return {
    ...values,
    ...sameName,
    ...(start !== undefined && { startAt: Date.parse(start) }),
    ...(end !== undefined && { endAt: Date.parse(end) }),
    ...(priceExVat !== undefined && { priceCents: toCents(priceExVat) }),
    ...(vatRate !== undefined && { vatBp: toBasisPoints(vatRate) }),
    ...(deposit !== undefined && { depositCents: toCents(deposit) }),
  };
}

function refuseStatusChange(from: BookingStatus, to: BookingStatus): void {
  if (to === from || (to === 'confirmed' && canConfirm(from)) || (to === 'cancelled' && canCancel(from)))
    return;
  const needsInspection = to === 'active' || to === 'completed';
  const message = needsInspection
    ? 'A booking starts with a checkout inspection and completes with a return inspection.'
    : `This booking is ${from}, so it cannot become ${to}.`;
  throw forbiddenByRule('status_order', message, 'status');
}

function refuseInvoicedChange(before: BookingValues, after: BookingValues): void {
  for (const [column, field] of Object.entries(LOCKED_BY_INVOICE)) {
    const locked = column as keyof typeof LOCKED_BY_INVOICE;
    if (before[locked] === after[locked]) continue;
    throw forbiddenByRule(
      'booking_invoiced',
      'This booking is invoiced. Void the invoice to change its client, price or VAT.',
      field,
    );
  }
}

async function checkAndSave(tx: Write, before: BookingRow | null, given: BookingValues): Promise<void> {
  refuseProblems(bookingProblems({ ...given, ...periodOfRow(given) }));
  const after = { ...given };
  if (after.vehicleId !== before?.vehicleId) {
    const { plate, archived } = await tx.get('vehicles', after.vehicleId);
    if (archived)
      throw forbiddenByRule('vehicle_archived', `${plate} is archived. Restore it to book it.`, 'vehicleId');
  }
  if (after.clientId !== before?.clientId) {
    const client = await resolveClient(tx, after.clientId);
    if (client.erased)
      throw forbiddenByRule('client_erased', 'This client was erased. Add them as a new client.', 'clientId');
    after.clientId = client.id;
  }
  if (before) refuseStatusChange(before.status, after.status);
  if (before?.invoiceId) refuseInvoicedChange(before, after);
  await refuseNewOverlap(tx, after, before);
  await saveBookings(tx, [{ before, after }]);
}

export async function addBooking(tx: Write, { id = randomUUID(), ...given }: NewBooking): Promise<string> {
  const blank: BookingValues = {
    id,
    vehicleId: given.vehicleId,
    clientId: given.clientId,
    startAt: 0,
    endAt: 0,
    status: 'pending',
    platform: null,
    externalId: null,
    priceCents: 0,
    vatBp: tx.business.defaultVatBp,
    depositCents: 0,
    startMileage: null,
    endMileage: null,
    notes: '',
    invoiceId: null,
    damageCount: 0,
  };
  await checkAndSave(tx, null, withFields(blank, given));
  return id;
}

export async function editBooking(tx: Write, id: string, patch: BookingPatch): Promise<void> {
  const before = await tx.get('bookings', id);
  await checkAndSave(tx, before, withFields(before, patch));
}

/** Gives the ids of the inspections that went with it. */
export async function deleteBooking(tx: Write, id: string): Promise<string[]> {
  const before = await tx.get('bookings', id);
  if (await tx.from('invoices').select('id').where('bookingId', '=', id).limit(1).executeTakeFirst()) {
    throw forbiddenByRule(
      'booking_invoiced',
      'This booking has an invoice, which must be kept, so it cannot be deleted.',
    );
  }
  const inspections = await tx.from('inspections').select('id').where('bookingId', '=', id).execute();
  await keepPaymentsOn(tx, id);
  await saveBookings(tx, [{ before, after: null }]);
  return inspections.map((inspection) => inspection.id);
}

import { fullName } from '@fleet/domain';
import type { Tables } from '../records';
import { subjectOf, type Change } from './write';

const NOUNS = { businesses: 'business profile', vehicles: 'vehicle', clients: 'client', bookings: 'booking' };
const VERBS = { create: 'New', update: 'Edit', delete: 'Delete' };

function titleOf(change: Change): string {
  if (change.action === 'photo') return 'Damage photo';
  if (change.kind === 'inspections') {
    if (change.action === 'update') return 'Edit inspection';
    return change.body.kind === 'checkout' ? 'Checkout inspection' : 'Return inspection';
  }
  const status = change.kind === 'bookings' && change.action === 'update' && change.body.status;
  if (status) return status === 'cancelled' ? 'Cancel booking' : 'Confirm booking';
  return `${VERBS[change.action]} ${NOUNS[change.kind]}`;
}

function nameOf(change: Change, tables: Tables): string {
  const id = subjectOf(change);
  const client = tables.clients.get(id);
  if (client) return fullName(client);
  const booking = tables.bookings.get(tables.inspections.get(id)?.bookingId ?? id);
  const plate = tables.vehicles.get(booking?.vehicleId ?? id)?.plate;
  return [booking?.clientName, plate].filter(Boolean).join(', ');
}

export const labelOf = (change: Change, tables: Tables): string =>
  [titleOf(change), nameOf(change, tables)].filter(Boolean).join(': ');

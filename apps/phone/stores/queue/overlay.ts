import {
  BOOKING_DEFAULTS,
  CLIENT_DEFAULTS,
  fullName,
  NO_CLIENT_HISTORY,
  normalisePhone,
  statusAfterInspection,
  toIso,
  VEHICLE_DEFAULTS,
  withVat,
  type Booking,
  type BookingPatch,
  type Business,
  type Client,
  type ClientPatch,
  type NewInspection,
} from '@fleet/domain';
import { TablesDraft, type Tables } from '../records';
import type { Change } from './write';

/** Who is writing, for the fields that the server will fill in. */
export interface Author {
  uid: string;
  email: string;
  business: Business;
}

type Dated = Change & { at: string };

/** Before any reading of the server's clock, so the real record always replaces it. */
const NEVER_SAVED = toIso(0);
const inUtc = (instant: string) => toIso(Date.parse(instant));

const JUST_TYPED = {
  status: 'pending',
  source: 'manual',
  platform: null,
  externalId: null,
  vat: 0,
  totalIncVat: 0,
  conflictsWith: [],
  clientName: '',
  invoice: null,
  damageCount: 0,
} satisfies Partial<Booking>;

function patchedClient(client: Client, { doNotRent, ...fields }: ClientPatch, at: string, author: Author) {
  return {
    ...client,
    ...fields,
    ...(fields.phone && { phone: normalisePhone(fields.phone, author.business.country) }),
    ...(doNotRent !== undefined && { doNotRent: doNotRent && { ...doNotRent, by: author.email, at } }),
  };
}

function patchedBooking(draft: TablesDraft, booking: Booking, patch: BookingPatch): Booking {
  const next = { ...booking, ...patch };
  const client = draft.get('clients', next.clientId);
  return {
    ...next,
    ...withVat(next.priceExVat, next.vatRate),
    start: inUtc(next.start),
    end: inUtc(next.end),
    clientName: client ? fullName(client) : next.clientName,
    conflictsWith: next.status === 'cancelled' ? [] : next.conflictsWith,
  };
}

/** Moves the booking on, and its vehicle with it. */
function followInspection(draft: TablesDraft, inspection: Omit<NewInspection, 'damages'>, at: string): void {
  const booking = draft.get('bookings', inspection.bookingId);
  const status = booking && statusAfterInspection(booking.status, inspection.kind);
  if (!booking || !status) return;
  const { kind, mileage, endBookingNow } = inspection;
  const endsEarly = kind === 'return' && endBookingNow && at > booking.start && at < booking.end;
  draft.set('bookings', {
    ...booking,
    status,
    ...(kind === 'checkout' ? { startMileage: mileage } : { endMileage: mileage }),
    ...(endsEarly && { end: at }),
  });

  const vehicle = draft.get('vehicles', booking.vehicleId);
  if (!vehicle) return;
  const isOut = [...draft.tables.bookings.values()].some(
    (other) => other.vehicleId === vehicle.id && other.status === 'active',
  );
  const statusAtRest = vehicle.status === 'rented' ? 'available' : vehicle.status;
  draft.set('vehicles', {
    ...vehicle,
    status: isOut ? 'rented' : statusAtRest,
    mileage: Math.max(vehicle.mileage, mileage),
  });
}

function create(draft: TablesDraft, write: Extract<Dated, { action: 'create' }>, author: Author): void {
  const { business, uid } = author;
  const stamp = { id: write.recordId, businessId: business.id, updatedAt: NEVER_SAVED };
  switch (write.kind) {
    case 'vehicles':
      return draft.set('vehicles', { ...VEHICLE_DEFAULTS, ...write.body, ...stamp });
    case 'clients': {
      const blank = {
        ...CLIENT_DEFAULTS,
        ...write.body,
        ...NO_CLIENT_HISTORY,
        ...stamp,
        createdAt: write.at,
      };
      return draft.set('clients', patchedClient(blank, write.body, write.at, author));
    }
    case 'bookings': {
      const blank = { ...BOOKING_DEFAULTS, ...JUST_TYPED, vatRate: business.defaultVatRate };
      return draft.set('bookings', patchedBooking(draft, { ...blank, ...write.body, ...stamp }, {}));
    }
    case 'inspections': {
      const { endBookingNow, damages, at = write.at, ...fields } = write.body;
      draft.set('inspections', {
        ...fields,
        ...stamp,
        at: inUtc(at),
        byUid: uid,
        vehicleId: draft.get('bookings', fields.bookingId)?.vehicleId ?? '',
        damages: damages.map(({ photoCount, ...damage }) => ({
          ...damage,
          photoPaths: [],
          uploadState: photoCount ? 'pending' : 'done',
        })),
      });
      return followInspection(draft, write.body, inUtc(at));
    }
  }
}

function update(draft: TablesDraft, write: Extract<Dated, { action: 'update' }>, author: Author): void {
  if (write.kind === 'clients') {
    const client = draft.get('clients', write.recordId);
    if (client) draft.set('clients', patchedClient(client, write.body, write.at, author));
  } else if (write.kind === 'bookings') {
    const booking = draft.get('bookings', write.recordId);
    if (booking) draft.set('bookings', patchedBooking(draft, booking, write.body));
  } else {
    const record = draft.get(write.kind, write.recordId);
    if (record) draft.set(write.kind, Object.assign({}, record, write.body));
  }
}

/** An inspection's reply holds nothing else, and the network may go before the feeds bring its booking. */
function followSavedInspections(draft: TablesDraft): void {
  const { inspections, bookings } = draft.tables;
  const ahead = [...inspections.values()].filter(
    ({ bookingId, updatedAt }) => updatedAt > (bookings.get(bookingId)?.updatedAt ?? updatedAt),
  );
  for (const inspection of ahead.sort((a, b) => Number(a.kind === 'return') - Number(b.kind === 'return'))) {
    const status = draft.get('bookings', inspection.bookingId)?.status;
    const movesOn = status && statusAfterInspection(status, inspection.kind) !== status;
    if (movesOn) followInspection(draft, inspection, inspection.at);
  }
}

/** The records as they will be once the server has taken these writes. */
export function overlay(tables: Tables, writes: readonly Dated[], author: Author): Tables {
  const draft = new TablesDraft(tables);
  followSavedInspections(draft);
  for (const write of writes) {
    // A record that is already here was created by this very write, whose reply was lost.
    if (write.action === 'create' && !draft.get(write.kind, write.recordId)) create(draft, write, author);
    if (write.action === 'update') update(draft, write, author);
    if (write.action === 'delete') draft.delete(write.kind, write.recordId);
  }
  return draft.tables;
}

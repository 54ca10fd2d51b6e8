import { feedIndex, index, RECORD, RECORD_KEY, refers, uniqueIndex } from './parts';

export const createRentals = [
  `create table bookings (
    ${RECORD}, "vehicleId" text not null, "clientId" text not null, "startAt" bigint not null, "endAt" bigint not null,
    status text not null, platform text, "externalId" text,
    "priceCents" bigint not null, "vatBp" integer not null, "vatCents" bigint not null, "depositCents" bigint not null,
    "startMileage" integer, "endMileage" integer, notes text not null,
    "conflictsWith" text, "invoiceId" text, "damageCount" integer not null,
    ${RECORD_KEY}, ${refers('vehicleId', 'vehicles')}, ${refers('clientId', 'clients')})`,
  feedIndex('bookings'),
  index('bookings', 'start', ['startAt', 'id', 'endAt']),
  index('bookings', 'vehicle', ['vehicleId', 'startAt', 'id']),
  // With all that a client's totals and summary read, since one client's bookings lie far apart in the table.
  index('bookings', 'client', [
    'clientId',
    'startAt',
    'id',
    'endAt',
    'status',
    'platform',
    'vehicleId',
    'priceCents',
    'vatCents',
    'startMileage',
    'endMileage',
  ]),
  index('bookings', 'revenue', ['status', 'endAt', 'priceCents', 'vatCents']),
  `${index('bookings', 'conflict', ['startAt', 'id'])} where "conflictsWith" is not null`,
  `${index('bookings', 'unfinished', ['startAt', 'id'])} where status in ('pending', 'confirmed', 'active')`,

  `create table inspections (
    ${RECORD}, "bookingId" text not null, "vehicleId" text not null, kind text not null, mileage integer not null,
    "fuelPct" integer not null, checklist text not null, damages text not null, "byUid" text not null, at bigint not null,
    ${RECORD_KEY}, ${refers('bookingId', 'bookings', 'cascade')}, ${refers('vehicleId', 'vehicles')})`,
  index('inspections', 'booking', ['bookingId']),
  index('inspections', 'vehicle', ['vehicleId', 'at', 'id']),

  `create table invoices (
    ${RECORD}, "bookingId" text not null, "clientId" text not null, year integer not null, sequence integer not null,
    number text not null, "issueDate" text not null, content text not null,
    "exVatCents" bigint not null, "vatCents" bigint not null, status text not null, "wasPaid" integer not null,
    ${RECORD_KEY}, ${refers('bookingId', 'bookings')}, ${refers('clientId', 'clients')})`,
  feedIndex('invoices'),
  index('invoices', 'shown', ['id', 'number', 'status']),
  uniqueIndex('invoices', 'number', ['year', 'sequence']),
  index('invoices', 'booking', ['bookingId']),
  index('invoices', 'client', ['clientId', 'year', 'sequence']),
  index('invoices', 'status', ['status', 'year', 'sequence', 'exVatCents', 'vatCents']),
];

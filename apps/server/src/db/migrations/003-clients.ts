import { externalIdTable, feedIndex, index, RECORD, RECORD_KEY } from './parts';

export const createClients = [
  `create table clients (
    ${RECORD}, "firstName" text not null, "lastName" text not null, company text, email text, phone text, address text,
    "birthDate" text, "licenceNumber" text, "licenceExpiry" text, notes text not null, "externalId" text,
    archived integer not null, "doNotRent" text, erased integer not null, "mergedIntoId" text, "createdAt" bigint not null,
    "sortName" text not null, "searchText" text not null, "nameKey" text not null,
    "licenceKey" text, "phoneKey" text, "emailKey" text,
    "bookingCount" integer not null, rentals integer not null, "activeCount" integer not null,
    "platformCount" integer not null, "lastRentalAt" bigint not null, "plateKeys" text not null,
    "spentCents" bigint not null, "spentExVatCents" bigint not null, "upcomingCents" bigint not null,
    "paidCents" bigint not null, "owedCents" bigint not null, ${RECORD_KEY})`,
  feedIndex('clients'),
  index('clients', 'name', ['sortName', 'id']),
  ...externalIdTable('clientExternalIds', 'clients'),
];

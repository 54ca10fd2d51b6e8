import { externalIdTable, feedIndex, index, RECORD, RECORD_KEY, refers, SCOPED } from './parts';

export const createClients = [
  `create table clients (
    ${RECORD}, "firstName" text not null, "lastName" text not null, company text, "legalId" text, email text,
    phone text, address text, "birthDate" text, "licenceNumber" text, "licenceExpiry" text, notes text not null,
    "externalId" text, archived integer not null, "doNotRent" text, erased integer not null, "mergedIntoId" text,
    "createdAt" bigint not null, "licenceKey" text, "phoneKey" text, "emailKey" text,
    "bookingCount" integer not null, rentals integer not null, "activeCount" integer not null,
    "platformCount" integer not null, "lastRentalAt" bigint not null, "bookedUntil" bigint, "plateKeys" text not null,
    "spentCents" bigint not null, "spentExVatCents" bigint not null, "upcomingCents" bigint not null,
    "paidCents" bigint not null, "owedCents" bigint not null, ${RECORD_KEY})`,
  feedIndex('clients'),
  // What a booking shows of its client, so that a month of them reads no client's whole row.
  index('clients', 'shown', ['id', 'firstName', 'lastName']),
  `${index('clients', 'marked', ['licenceKey', 'phoneKey', 'emailKey'])} where "doNotRent" is not null`,
  `${index('clients', 'merged', ['mergedIntoId'])} where "mergedIntoId" is not null`,
  ...externalIdTable('clientExternalIds', 'clients'),

  `create table "clientMerges" (
    ${RECORD}, "clientId" text not null, "otherId" text not null, clock bigint not null, at bigint not null,
    "by" text not null, undo text,
    ${RECORD_KEY}, ${refers('clientId', 'clients', 'cascade')}, ${refers('otherId', 'clients', 'cascade')})`,
  index('clientMerges', 'client', ['clientId']),
  index('clientMerges', 'other', ['otherId']),

  `create table "distinctClients" (
    ${SCOPED}, "firstId" text not null, "secondId" text not null, primary key ("businessId", "firstId", "secondId"),
    ${refers('firstId', 'clients', 'cascade')}, ${refers('secondId', 'clients', 'cascade')})`,
  index('distinctClients', 'second', ['secondId']),
  index('distinctClients', 'changed', ['updatedAt']),

  `create table "importedClientRows" (
    ${SCOPED}, "rowHash" text not null, "clientId" text not null, primary key ("businessId", "rowHash"),
    ${refers('clientId', 'clients', 'cascade')})`,
  index('importedClientRows', 'client', ['clientId']),
];

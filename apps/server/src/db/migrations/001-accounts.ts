import { index, RECORD, RECORD_KEY, SCOPED } from './parts';

const USER = 'uid text not null references users (uid) on delete cascade';

export const createAccounts = [
  `create table users (
    uid text primary key, email text not null unique, "passwordHash" text not null, "createdAt" bigint not null)`,
  `create table sessions ("tokenHash" text primary key, ${USER}, "expiresAt" bigint not null)`,
  `create index sessions_user on sessions (uid)`,
  `create table "resetCodes" ("codeHash" text primary key, ${USER}, "expiresAt" bigint not null)`,
  `create table attempts (subject text primary key, tries integer not null, "expiresAt" bigint not null)`,
  `create table "idempotencyKeys" (
    ${USER}, "keyHash" text not null, "requestHash" text not null, receipt text not null, "createdAt" bigint not null,
    primary key (uid, "keyHash"))`,

  `create table businesses (
    id text primary key, "ownerUid" text not null references users (uid),
    name text not null, "legalId" text not null, address text not null, "vatNumber" text not null,
    "invoicePrefix" text not null, "invoiceFooter" text not null, "defaultVatBp" integer not null,
    currency text not null, "timeZone" text not null, country text not null,
    "createdAt" bigint not null, "updatedAt" bigint not null, clock bigint not null, "longestBookingMs" bigint not null)`,
  `create table members (
    ${RECORD}, uid text references users (uid), email text not null, role text not null, status text not null,
    "inviteHash" text unique, "sealedInvite" text, ${RECORD_KEY})`,
  `create unique index members_user on members (uid)`,
  `create table deletions (${SCOPED}, feed text not null, id text not null, primary key ("businessId", feed, id))`,
  index('deletions', 'feed', ['feed', 'updatedAt']),
];

import { index, RECORD, RECORD_KEY, refers, SCOPED } from './parts';

export const createPlatform = [
  `create table "platformConnections" (
    ${SCOPED}, token text, "webhookSecret" text, "autoSync" integer not null, "pricesIncludeVat" integer not null,
    "historyFrom" text not null, "connectedAt" bigint not null, "lastSuccessAt" bigint, "lastError" text,
    "tokenRefused" integer not null, "lastWebhookAt" bigint, "lastSearchAt" bigint not null, "wakeAt" bigint,
    "syncWanted" integer not null, "rentalsListedFrom" bigint, "invoicesListedFrom" bigint, "listedAt" bigint,
    primary key ("businessId"))`,
  `create table "platformEvents" (
    ${SCOPED}, type text not null, subject text not null, primary key ("businessId", type, subject))`,

  `create table "platformRentals" (
    ${SCOPED}, platform text not null, "externalId" text not null, "bookingId" text not null, via text not null,
    "vehicleId" text not null, "vehicleMatch" text not null, "clientMatch" text not null, "nameHash" text,
    "matchedClientId" text not null, questions text, last text not null, primary key ("businessId", "externalId", platform))`,
  index('platformRentals', 'booking', ['bookingId']),
  `${index('platformRentals', 'asking', ['questions'])} where questions is not null`,
  `create table "unbookedPayments" (
    ${SCOPED}, platform text not null, "externalId" text not null, at bigint not null, cents bigint not null)`,
  index('unbookedPayments', 'rental', ['externalId']),
  index('unbookedPayments', 'time', ['at']),

  `create table "syncRuns" (
    ${RECORD}, at bigint not null, "finishedAt" bigint, status text not null, cause text not null, platform text not null,
    "aliveUntil" bigint not null, "stopRequested" integer not null, eventful integer not null, continues integer not null,
    error text, counts text not null, progress text not null, ${RECORD_KEY})`,
  index('syncRuns', 'time', ['at']),
  `create unique index "syncRuns_running" on "syncRuns" ("businessId") where status = 'running'`,
  `create table "syncOutcomes" (
    ${SCOPED}, "runId" text not null, position integer not null, items text not null,
    primary key ("businessId", "runId", position), ${refers('runId', 'syncRuns', 'cascade')})`,

  `create table "bookingJoins" (
    ${RECORD}, "bookingId" text not null, at bigint not null, snapshot text not null,
    ${RECORD_KEY}, ${refers('bookingId', 'bookings', 'cascade')})`,
  index('bookingJoins', 'booking', ['bookingId']),
  `create table "overlapDecisions" (
    ${SCOPED}, pair text not null, decision text not null, primary key ("businessId", pair))`,

  `create table "getaroundTasks" (
    ${SCOPED}, address text not null, kind text not null, subject text not null, "rentalId" text,
    stage integer not null, at bigint not null, failures integer not null, "notBefore" bigint not null,
    primary key ("businessId", address))`,
  `create index "getaroundTasks_order" on "getaroundTasks" ("businessId", stage, at desc, address)`,
  `create table "getaroundRentals" (
    ${RECORD}, facts text not null, "endAt" bigint, pending integer not null, standing text not null, ${RECORD_KEY})`,
  index('getaroundRentals', 'pending', ['pending']),
  index('getaroundRentals', 'standing', ['standing']),
  `create table "getaroundRecords" (
    ${RECORD}, kind text not null, body text, seen text, "erasedClientId" text, "erasedAt" bigint,
    primary key ("businessId", kind, id))`,

  `create table "getaroundPace" (id integer primary key, sent bigint not null, "pausedUntil" bigint not null)`,
  `insert into "getaroundPace" values (1, 0, 0)`,
  `create table "getaroundRequests" (number bigint primary key, at bigint not null)`,
];

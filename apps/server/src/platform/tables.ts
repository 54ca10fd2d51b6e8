import type { ClientMatch, SyncRunSummary, SyncTrigger, VehicleMatch } from '@fleet/domain';
import type { Flag, Scoped } from '../db/columns';

export interface ConnectionRow extends Scoped {
  /** Both sealed. */
  token: string | null;
  webhookSecret: string | null;
  autoSync: Flag;
  pricesIncludeVat: Flag;
  historyFrom: string;
  connectedAt: number;
  lastSuccessAt: number | null;
  lastError: string | null;
  tokenRefused: Flag;
  lastWebhookAt: number | null;
  /** When the schedule last counted from: the latest search for fresh rentals, or the connection itself. */
  lastSearchAt: number;
  /** When unfinished work or a stored event calls for a run. */
  wakeAt: number | null;
  /** "Sync now" is waiting for another kind of run to end. */
  syncWanted: Flag;
  /** The lists have been queued from these instants up to `listedAt`. */
  rentalsListedFrom: number | null;
  invoicesListedFrom: number | null;
  listedAt: number | null;
}

export interface RunRow extends Scoped {
  id: string;
  /** Unique in a business, because it is the business's clock. */
  at: number;
  finishedAt: number | null;
  status: SyncRunSummary['status'];
  cause: SyncTrigger;
  platform: string;
  /** The lease: a running run whose process stops renewing it is dead. */
  aliveUntil: number;
  stopRequested: Flag;
  eventful: Flag;
  continues: Flag;
  error: string | null;
  /** JSON of `RunCounts` and of `SyncProgress`. */
  counts: string;
  progress: string;
}

/** A run's outcomes, a few hundred to a row. */
interface OutcomeRow extends Scoped {
  runId: string;
  /** Of its first outcome. */
  position: number;
  /** JSON of `RentalOutcome[]`. */
  items: string;
}

/** Ties a platform's rental to its booking, and outlives the booking so that a deletion stays. */
export interface LinkRow extends Scoped {
  platform: string;
  externalId: string;
  bookingId: string;
  via: 'api' | 'file';
  /** The vehicle that the platform last named. */
  vehicleId: string;
  vehicleMatch: VehicleMatch;
  clientMatch: ClientMatch;
  /** The client that the import chose, and a hash of their name if nothing else identified them. */
  matchedClientId: string;
  nameHash: string | null;
  /** The `Question`s that wait for a person, with spaces between. */
  questions: string | null;
  /** JSON of `LastValues`. */
  last: string;
}

export type TaskKind =
  | 'rentalList'
  | 'invoiceList'
  | 'pickUpList'
  | 'dropOffList'
  | 'rental'
  | 'pickUp'
  | 'dropOff'
  | 'invoice'
  | 'car'
  | 'user';

/** One request still to be made. */
export interface TaskRow extends Scoped {
  address: string;
  kind: TaskKind;
  /** The id that it asks for; for a list, how many pages came before. */
  subject: string;
  /** The rental that cannot be applied before this is done. */
  rentalId: string | null;
  /** Tasks are taken by lowest stage, then by latest `at`. */
  stage: number;
  at: number;
  failures: number;
  notBefore: number;
}

export interface HeardRentalRow extends Scoped {
  id: string;
  /** JSON of `RentalFacts`. */
  facts: string;
  /** Null until it has been read. */
  endAt: number | null;
  /** Its facts have yet to be applied. */
  pending: Flag;
  /** A watched rental is read again by every sync. */
  standing: 'watched' | 'settled' | 'beforeHistory';
}

export interface HeardRecordRow extends Scoped {
  kind: 'car' | 'user' | 'invoice';
  id: string;
  /** JSON of the reply. A person's is kept only until it is applied, and an invoice's goes to its rental. */
  body: string | null;
  /** JSON of fingerprints of the details that a person last had, by field. */
  seen: string | null;
  /** The client that this person was when they were erased, and when. */
  erasedClientId: string | null;
  erasedAt: number | null;
}

export interface PlatformTables {
  platformConnections: ConnectionRow;
  platformEvents: Scoped & { type: string; subject: string };
  platformRentals: LinkRow;
  /** What a platform paid on a rental that has no booking to show it on. */
  unbookedPayments: Scoped & { platform: string; externalId: string; at: number; cents: number };
  syncRuns: RunRow;
  syncOutcomes: OutcomeRow;
  /** `snapshot` is JSON of a `JoinSnapshot`. */
  bookingJoins: Scoped & { id: string; bookingId: string; at: number; snapshot: string };
  /** What a person decided about two overlapping bookings. `pair` is their ids, sorted. */
  overlapDecisions: Scoped & { pair: string; decision: 'keep_both' | 'not_twins' };
  getaroundTasks: TaskRow;
  getaroundRentals: HeardRentalRow;
  getaroundRecords: HeardRecordRow;
  /** One row, shared by every business: how many requests have ever left, and any pause after a 429. */
  getaroundPace: { id: number; sent: number; pausedUntil: number };
  getaroundRequests: { number: number; at: number };
}

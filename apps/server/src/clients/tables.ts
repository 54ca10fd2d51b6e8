import type { ClientFields } from '@fleet/domain';
import type { ExternalIdRow, Flag, Scoped } from '../db/columns';

/** Worked out afresh from the client's bookings and invoices by every write that changes one. */
export interface ClientTotalsColumns {
  bookingCount: number;
  rentals: number;
  activeCount: number;
  platformCount: number;
  /** 0 with no rental. */
  lastRentalAt: number;
  /** The end of the last unfinished booking. */
  bookedUntil: number | null;
  /** With spaces between. */
  plateKeys: string;
  spentCents: number;
  spentExVatCents: number;
  upcomingCents: number;
  paidCents: number;
  owedCents: number;
}

export interface ClientRow extends Scoped, Omit<ClientFields, 'archived'>, ClientTotalsColumns {
  id: string;
  archived: Flag;
  /** JSON of a `DoNotRent`. */
  doNotRent: string | null;
  erased: Flag;
  /** A merged client keeps its row, so that its id still leads to the survivor. */
  mergedIntoId: string | null;
  createdAt: number;
  licenceKey: string | null;
  phoneKey: string | null;
  emailKey: string | null;
}

/** All that a merge can change on the surviving client. */
export type MergedState = ClientFields & Pick<ClientRow, 'doNotRent'>;

export interface MergeUndo {
  before: MergedState;
  after: MergedState;
  moved: {
    bookingIds: string[];
    invoiceIds: string[];
    externalIds: Pick<ExternalIdRow, 'source' | 'externalId'>[];
  };
}

export interface ClientMergeRow extends Scoped {
  id: string;
  /** The survivor. */
  clientId: string;
  otherId: string;
  /** The business's clock, which orders merges even within a millisecond. */
  clock: number;
  at: number;
  by: string;
  /** JSON of a `MergeUndo`; null once undone or erased. */
  undo: string | null;
}

export interface ClientTables {
  clients: ClientRow;
  clientExternalIds: ExternalIdRow;
  clientMerges: ClientMergeRow;
  /** Pairs that someone said are not the same person, the lower id first. */
  distinctClients: Scoped & { firstId: string; secondId: string };
  /** Keyed fingerprints of the rows that file imports have taken. */
  importedClientRows: Scoped & { rowHash: string; clientId: string };
}

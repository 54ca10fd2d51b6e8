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
  sortName: string;
  searchText: string;
  nameKey: string;
  licenceKey: string | null;
  phoneKey: string | null;
  emailKey: string | null;
}

export interface ClientTables {
  clients: ClientRow;
  clientExternalIds: ExternalIdRow;
}

import type { Member, Role } from '@fleet/domain';
import type { Scoped } from '../db/columns';

export interface BusinessRow {
  id: string;
  ownerUid: string;
  name: string;
  legalId: string;
  address: string;
  vatNumber: string;
  invoicePrefix: string;
  invoiceFooter: string;
  defaultVatBp: number;
  currency: string;
  timeZone: string;
  country: string;
  createdAt: number;
  updatedAt: number;
  /** Advanced by every write to the business. */
  clock: number;
  /** No booking has ever been longer, which bounds the search for those that overlap a period. */
  longestBookingMs: number;
}

export interface MemberRow extends Scoped {
  id: string;
  /** Set only while active: a user belongs to one business at most. */
  uid: string | null;
  email: string;
  role: Role;
  status: Member['status'];
  inviteHash: string | null;
  sealedInvite: string | null;
}

export interface BusinessTables {
  businesses: BusinessRow;
  members: MemberRow;
}

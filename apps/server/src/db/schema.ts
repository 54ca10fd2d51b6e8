import type { AccountTables } from '../accounts/tables';
import type { BookingTables } from '../bookings/tables';
import type { BusinessTables } from '../business/tables';
import type { ClientTables } from '../clients/tables';
import type { InspectionTables } from '../inspections/tables';
import type { InvoiceTables } from '../invoices/tables';
import type { PlatformTables } from '../platform/tables';
import type { VehicleTables } from '../vehicles/tables';
import type { Scoped } from './columns';

export interface Tables
  extends
    AccountTables,
    BusinessTables,
    VehicleTables,
    ClientTables,
    BookingTables,
    InspectionTables,
    InvoiceTables,
    PlatformTables {
  /** What a feed has lost, so that other devices learn of it. */
  deletions: Scoped & { feed: string; id: string };
  idempotencyKeys: { uid: string; keyHash: string; requestHash: string; receipt: string; createdAt: number };
}

export type ScopedTable = {
  [Name in keyof Tables]: Tables[Name] extends Scoped ? Name : never;
}[keyof Tables];
export type RecordTable = {
  [Name in ScopedTable]: Tables[Name] extends { id: string } ? Name : never;
}[ScopedTable];

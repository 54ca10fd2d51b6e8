import type { Booking, Business, Client, Inspection, Invoice, Vehicle } from '@fleet/domain';

export interface Records {
  businesses: Business;
  vehicles: Vehicle;
  clients: Client;
  bookings: Booking;
  invoices: Invoice;
  inspections: Inspection;
}
export type Kind = keyof Records;
export type AnyRecord = Records[Kind];

export type Table<K extends Kind> = ReadonlyMap<string, Records[K]>;
export type Tables = { readonly [K in Kind]: Table<K> };

export const emptyTables = (): Tables => ({
  businesses: new Map(),
  vehicles: new Map(),
  clients: new Map(),
  bookings: new Map(),
  invoices: new Map(),
  inspections: new Map(),
});

export const isSame = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** Edits tables, copying each at its first change, so that an untouched one renders nothing again. */
export class TablesDraft {
  private readonly copies: Partial<Record<Kind, Map<string, AnyRecord>>> = {};

  constructor(public tables: Tables) {}

  get<K extends Kind>(kind: K, id: string): Records[K] | undefined {
    return this.tables[kind].get(id);
  }

  set<K extends Kind>(kind: K, record: Records[K]): void {
    this.writable(kind).set(record.id, record);
  }

  delete(kind: Kind, id: string): void {
    if (this.get(kind, id)) this.writable(kind).delete(id);
  }

  private writable(kind: Kind): Map<string, AnyRecord> {
    let copy = this.copies[kind];
    if (!copy) {
      copy = this.copies[kind] = new Map<string, AnyRecord>(this.tables[kind]);
      this.tables = { ...this.tables, [kind]: copy };
    }
    return copy;
  }
}

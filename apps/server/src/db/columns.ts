// Both databases hold text ids, epoch milliseconds, whole cents, VAT in basis points, flags as 0 or 1, and JSON as text.

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

/** A row that belongs to one business. A `Write` fills both columns. */
export interface Scoped {
  businessId: string;
  updatedAt: number;
}

export type Unscoped<Row> = Omit<Row, keyof Scoped>;

/** An id that a platform gives to one of our records. */
export interface ExternalIdRow extends Scoped {
  source: string;
  externalId: string;
  recordId: string;
}

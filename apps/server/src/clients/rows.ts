import {
  fromCents,
  fullName,
  identifierKeys,
  normalisePhone,
  toIso,
  type Client,
  type ClientFields,
  type DoNotRent,
  type Invoice,
} from '@fleet/domain';
import { toFlag, type Unscoped } from '../db/columns';
import type { Scope } from '../db/scope';
import type { ClientRow, ClientTotalsColumns } from './tables';

const NO_TOTALS: ClientTotalsColumns = {
  bookingCount: 0,
  rentals: 0,
  activeCount: 0,
  platformCount: 0,
  lastRentalAt: 0,
  bookedUntil: null,
  plateKeys: '',
  spentCents: 0,
  spentExVatCents: 0,
  upcomingCents: 0,
  paidCents: 0,
  owedCents: 0,
};

export const clientFieldsOf = (row: ClientRow): ClientFields => ({
  firstName: row.firstName,
  lastName: row.lastName,
  company: row.company,
  legalId: row.legalId,
  email: row.email,
  phone: row.phone,
  address: row.address,
  birthDate: row.birthDate,
  licenceNumber: row.licenceNumber,
  licenceExpiry: row.licenceExpiry,
  notes: row.notes,
  externalId: row.externalId,
  archived: row.archived === 1,
});

export const presentClient = (row: ClientRow): Client => ({
  id: row.id,
  businessId: row.businessId,
  ...clientFieldsOf(row),
  totals: {
    rentals: row.rentals,
    spent: fromCents(row.spentCents),
    spentExVat: fromCents(row.spentExVatCents),
    upcoming: fromCents(row.upcomingCents),
    invoiced: fromCents(row.paidCents + row.owedCents),
    paid: fromCents(row.paidCents),
    owed: fromCents(row.owedCents),
  },
  bookingCount: row.bookingCount,
  rentingNow: row.activeCount > 0,
  lastRentalAt: row.rentals > 0 ? toIso(row.lastRentalAt) : null,
  bookedUntil: row.bookedUntil === null ? null : toIso(row.bookedUntil),
  plateKeys: row.plateKeys ? row.plateKeys.split(' ') : [],
  fromPlatform: row.platformCount > 0 || row.externalId !== null,
  doNotRent: row.doNotRent ? (JSON.parse(row.doNotRent) as DoNotRent) : null,
  erased: row.erased === 1,
  createdAt: toIso(row.createdAt),
  updatedAt: toIso(row.updatedAt),
});

/** The client as an invoice or a statement names them. */
export const buyerOf = ({
  company,
  legalId,
  address,
  ...name
}: Omit<ClientFields, 'archived'>): Invoice['buyer'] => ({
  name: fullName(name),
  company,
  legalId,
  address,
});

/** The columns for a client's fields, with the keys for matching. */
export function clientColumns(scope: Scope, given: ClientFields) {
  const fields = { ...given, phone: given.phone && normalisePhone(given.phone, scope.business.country) };
  const keys = identifierKeys(fields);
  return {
    ...fields,
    archived: toFlag(fields.archived),
    licenceKey: keys.licence,
    phoneKey: keys.phone,
    emailKey: keys.email,
  };
}

export const newClientRow = (scope: Scope, id: string, fields: ClientFields): Unscoped<ClientRow> => ({
  id,
  ...clientColumns(scope, fields),
  ...NO_TOTALS,
  doNotRent: null,
  erased: 0,
  mergedIntoId: null,
  createdAt: scope.now,
});

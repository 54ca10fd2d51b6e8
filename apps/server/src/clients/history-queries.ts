import type { BookingSource, HistoryRow } from '@fleet/domain';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import type { ClientRow } from './tables';

export const historyRows = (scope: Scope, clientId: string): Promise<HistoryRow[]> =>
  scope
    .from('bookings')
    .select([
      'startAt as start',
      'endAt as end',
      'status',
      sql<BookingSource>`case when platform is null then 'manual' else 'platform' end`.as('source'),
      'vehicleId',
      'priceCents as exVatCents',
      'vatCents',
      'startMileage',
      'endMileage',
    ])
    .where('clientId', '=', clientId)
    .orderBy('startAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

const MOST_LOOKALIKES = 5;

/** Other records marked do not rent that have this client's licence, phone or e-mail. */
export async function markedLookalikes(scope: Scope, client: ClientRow): Promise<ClientRow[]> {
  const keys = (['licenceKey', 'phoneKey', 'emailKey'] as const).filter((key) => client[key] !== null);
  if (keys.length === 0) return [];
  return scope
    .from('clients')
    .selectAll()
    .where('doNotRent', 'is not', null)
    .where('mergedIntoId', 'is', null)
    .where((where) => where.or(keys.map((key) => where(key, '=', client[key]))))
    .where('id', '!=', client.id)
    .limit(MOST_LOOKALIKES)
    .execute();
}

export const bookingsOf = (scope: Scope, clientId: string) =>
  scope.from('bookings').where('clientId', '=', clientId);

export const invoicesOf = (scope: Scope, clientId: string) =>
  scope.from('invoices').selectAll().where('clientId', '=', clientId).orderBy('year').orderBy('sequence');

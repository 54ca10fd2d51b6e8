import {
  EARNING_STATUSES,
  fromCents,
  searchWords,
  type Feed,
  type Vehicle,
  type VehicleQuery,
  type VehicleRevenue,
} from '@fleet/domain';
import { sql } from 'kysely';
import { readFeed } from '../db/paging';
import type { Scope } from '../db/scope';
import { holdsWord } from '../db/text-search';
import { presentVehicle } from './rows';

export const readVehicle = async (scope: Scope, id: string): Promise<Vehicle> =>
  presentVehicle(await scope.get('vehicles', id));

export const listVehicles = (scope: Scope, query: VehicleQuery): Promise<Feed<Vehicle>> =>
  readFeed(scope, query, {
    feed: 'vehicles',
    all: () => scope.from('vehicles').selectAll(),
    filter: (all) =>
      searchWords(query.q ?? '').reduce(
        (found, word) => found.where(holdsWord('searchText', word)),
        query.archived ? all : all.where('archived', '=', 0),
      ),
    order: { by: ['plateKey'] },
    present: presentVehicle,
  });

export async function readVehicleRevenue(scope: Scope, id: string): Promise<VehicleRevenue> {
  await scope.get('vehicles', id);
  const earning = sql`filter (where status in (${sql.join(EARNING_STATUSES)}))`;
  const { exVat, vat, ...counts } = await scope
    .from('bookings')
    .select([
      sql<number>`count(*)`.as('bookings'),
      sql<number>`count(*) ${earning}`.as('rentals'),
      sql<number>`coalesce(sum("priceCents") ${earning}, 0)`.as('exVat'),
      sql<number>`coalesce(sum("vatCents") ${earning}, 0)`.as('vat'),
    ])
    .where('vehicleId', '=', id)
    .executeTakeFirstOrThrow();
  return { ...counts, revenueExVat: fromCents(exVat), revenueIncVat: fromCents(exVat + vat) };
}

import { EARNING_STATUSES, UNFINISHED_STATUSES, UPCOMING_STATUSES } from '@fleet/domain';
import { sql } from 'kysely';
import { inBatches } from '../db/batches';
import type { Write } from '../db/scope';

const whereStatus = (statuses: readonly string[]) => `filter (where status in ('${statuses.join("', '")}'))`;
const sum = (cents: string, statuses: readonly string[]) =>
  `coalesce(sum(${cents}) ${whereStatus(statuses)}, 0)`;
const ownRows = (table: string) =>
  `from ${table} where ${table}."businessId" = clients."businessId" and ${table}."clientId" = clients.id`;

// Restates `clientTotals` of the domain package; a property test holds the two together.
const TOTALS = sql.raw(`
  ("bookingCount", rentals, "activeCount", "platformCount", "lastRentalAt", "bookedUntil",
    "spentCents", "spentExVatCents", "upcomingCents") = (
    select count(*), count(*) ${whereStatus(EARNING_STATUSES)}, count(*) ${whereStatus(['active'])}, count(platform),
      coalesce(max("startAt") ${whereStatus(EARNING_STATUSES)}, 0), max("endAt") ${whereStatus(UNFINISHED_STATUSES)},
      ${sum('"priceCents" + "vatCents"', EARNING_STATUSES)},
      ${sum('"priceCents"', EARNING_STATUSES)},
      ${sum('"priceCents" + "vatCents"', UPCOMING_STATUSES)}
    ${ownRows('bookings')}),
  ("paidCents", "owedCents") = (
    select ${sum('"exVatCents" + "vatCents"', ['paid'])}, ${sum('"exVatCents" + "vatCents"', ['issued'])}
    ${ownRows('invoices')}),
  "plateKeys" = (
    select coalesce(string_agg("plateKey", ' ' order by "plateKey"), '') from vehicles
    where vehicles."businessId" = clients."businessId"
      and vehicles.id in (select "vehicleId" ${ownRows('bookings')} and status <> 'cancelled'))`);

/** Adds up these clients' bookings and invoices again, from the rows. */
export async function refreshClientTotals(tx: Write, clientIds: Iterable<string>): Promise<void> {
  await inBatches([...new Set(clientIds)], async (batch) => {
    await sql`update clients set "updatedAt" = ${tx.business.clock}, ${TOTALS}
      where "businessId" = ${tx.business.id} and id in (${sql.join(batch)})`.execute(tx.unscoped);
  });
}

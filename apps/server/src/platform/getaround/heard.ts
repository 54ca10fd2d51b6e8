// What Getaround has told us so far. None of it is business data until a run applies it.
import { sql } from 'kysely';
import { readInBatches } from '../../db/batches';
import type { Unscoped } from '../../db/columns';
import type { Scope, Write } from '../../db/scope';
import type { HeardRecordRow, HeardRentalRow } from '../tables';
import type { RentalFacts } from './to-rental';

export const factsOf = (row: HeardRentalRow | undefined): RentalFacts =>
  JSON.parse(row?.facts ?? '{}') as RentalFacts;

export const unreadRental = (id: string): Unscoped<HeardRentalRow> => ({
  id,
  facts: '{}',
  endAt: null,
  pending: 1,
  standing: 'watched',
});

/** Adds to what is known of a rental, and marks it for the next apply. */
export async function hear(
  tx: Write,
  id: string,
  news: (known: RentalFacts) => RentalFacts,
): Promise<RentalFacts> {
  const row = await tx.find('getaroundRentals', id);
  const known = factsOf(row);
  const facts = { ...known, ...news(known) };
  const values = {
    ...unreadRental(id),
    facts: JSON.stringify(facts),
    endAt: facts.details?.ends_at ?? null,
    standing: facts.dropOff ? 'settled' : (row?.standing ?? 'watched'),
  } as const;
  await (row ? tx.patch('getaroundRentals', id, values) : tx.insert('getaroundRentals', [values]));
  return facts;
}

export async function countHeardRentals(scope: Scope, which: 'all' | 'pending'): Promise<number> {
  const all = scope.from('getaroundRentals').select(sql<number>`count(*)`.as('count'));
  return (await (which === 'all' ? all : all.where('pending', '=', 1)).executeTakeFirstOrThrow()).count;
}

export async function heardRecords(scope: Scope, kind: HeardRecordRow['kind'], ids: readonly string[]) {
  const rows = await readInBatches([...new Set(ids)], (batch) =>
    scope.from('getaroundRecords').selectAll().where('kind', '=', kind).where('id', 'in', batch).execute(),
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export async function keepRecord(tx: Write, kind: HeardRecordRow['kind'], id: string, body: string | null) {
  await tx.unscoped
    .insertInto('getaroundRecords')
    .values({ businessId: tx.business.id, updatedAt: tx.business.clock, kind, id, body, seen: null })
    .onConflict((taken) => taken.columns(['businessId', 'kind', 'id']).doUpdateSet({ body }))
    .execute();
}

export const updateUsers = (tx: Write) => tx.update('getaroundRecords').where('kind', '=', 'user');

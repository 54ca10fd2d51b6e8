import {
  mostSimilar,
  suspectedPairs,
  typedKeys,
  type DuplicatePair,
  type Duplicates,
  type DuplicatesQuery,
  type SimilarClient,
  type SimilarQuery,
} from '@fleet/domain';
import { badCursor, readCursor, writeCursor } from '../db/paging';
import type { Scope, Write } from '../db/scope';
import { invalid } from '../errors';
import { directoryOf, type Directory } from './directory';
import { readClients, resolveClient } from './queries';

export type OpenPair = Pick<DuplicatePair, 'ids' | 'reasons'>;

const inIdOrder = (a: string, b: string) =>
  a < b ? { firstId: a, secondId: b } : { firstId: b, secondId: a };

/** A directory's pairs, worked out again only when someone's identity or a "not the same" has changed. */
class Suspicions {
  private readonly distinct = new Map<string, Set<string>>();
  private distinctAsOf = 0;
  private identities = -1;
  private pairs: OpenPair[] = [];

  async open(scope: Scope, directory: Directory): Promise<readonly OpenPair[]> {
    if (await this.readDistinct(scope)) this.pairs = this.withoutDistinct(this.pairs);
    if (this.identities !== directory.identities) {
      this.identities = directory.identities;
      const pairs = suspectedPairs(directory.entriesByName())
        .filter(({ people: [a, b] }) => !a.archived || !b.archived)
        .map(({ people: [a, b], reasons }): OpenPair => {
          return { ids: a.createdAt <= b.createdAt ? [a.id, b.id] : [b.id, a.id], reasons };
        });
      this.pairs = this.withoutDistinct(pairs);
    }
    return this.pairs;
  }

  private withoutDistinct(pairs: OpenPair[]): OpenPair[] {
    return pairs.filter(({ ids: [a, b] }) => !this.distinct.get(a)?.has(b) && !this.distinct.get(b)?.has(a));
  }

  private async readDistinct(scope: Scope): Promise<boolean> {
    if (this.distinctAsOf >= scope.business.clock) return false;
    const added = await scope
      .from('distinctClients')
      .select(['firstId', 'secondId'])
      .where('updatedAt', '>', this.distinctAsOf)
      .execute();
    for (const { firstId, secondId } of added) {
      this.distinct.set(firstId, (this.distinct.get(firstId) ?? new Set<string>()).add(secondId));
    }
    this.distinctAsOf = Math.max(this.distinctAsOf, scope.business.clock);
    return added.length > 0;
  }
}

const suspicionsByDirectory = new WeakMap<Directory, Suspicions>();

/** The pairs that wait for a decision, strongest first, each with the older record first. Not for use in a write. */
export async function openPairs(scope: Scope): Promise<readonly OpenPair[]> {
  const directory = await directoryOf(scope);
  const suspicions = suspicionsByDirectory.get(directory) ?? new Suspicions();
  suspicionsByDirectory.set(directory, suspicions);
  return suspicions.open(scope, directory);
}

export const countDuplicates = async (scope: Scope): Promise<number> => (await openPairs(scope)).length;

async function clientsById(scope: Scope, ids: string[]) {
  return new Map((await readClients(scope, [...new Set(ids)])).map((client) => [client.id, client]));
}

/** Deciding pairs shifts the rest, so a page starts at the pair that was next, wherever that now is. */
function startOfPage(pairs: readonly OpenPair[], cursor: string): number {
  const [offset, a, b] = readCursor(cursor, 3).after;
  if (typeof offset !== 'number' || offset < 0) throw badCursor();
  const found = pairs.findIndex(({ ids }) => ids[0] === a && ids[1] === b);
  return found < 0 ? offset : found;
}

export async function listDuplicates(scope: Scope, query: DuplicatesQuery): Promise<Duplicates> {
  const only = query.clientId && (await resolveClient(scope, query.clientId)).id;
  const all = await openPairs(scope);
  const pairs = only ? all.filter(({ ids }) => ids.includes(only)) : all;
  const from = query.cursor ? startOfPage(pairs, query.cursor) : 0;
  const to = from + query.limit;
  const [page, following] = [pairs.slice(from, to), pairs[to]];
  const clients = await clientsById(
    scope,
    page.flatMap(({ ids }) => ids),
  );
  return {
    items: page.flatMap((pair): DuplicatePair[] => {
      const [a, b] = pair.ids.map((id) => clients.get(id));
      return a && b ? [{ ...pair, clients: [a, b] }] : [];
    }),
    next: following ? writeCursor({ asOf: scope.business.clock, after: [to, ...following.ids] }) : null,
    total: pairs.length,
  };
}

export async function markNotTheSame(tx: Write, [a, b]: readonly [string, string]): Promise<void> {
  const pair = inIdOrder((await resolveClient(tx, a)).id, (await resolveClient(tx, b)).id);
  if (pair.firstId === pair.secondId) throw invalid({ ids: 'These are one client already.' });
  await tx
    .deleteFrom('distinctClients')
    .where((where) => where.and(pair))
    .execute();
  await tx.insert('distinctClients', [pair]);
}

export async function findSimilar(scope: Scope, typed: SimilarQuery): Promise<SimilarClient[]> {
  const people = (await directoryOf(scope)).entries();
  const similar = mostSimilar(people, typedKeys(typed, scope.business.country), typed.exceptId);
  const clients = await clientsById(
    scope,
    similar.map(({ person }) => person.id),
  );
  return similar.flatMap(({ person, reasons }) => {
    const client = clients.get(person.id);
    return client ? [{ client, reasons }] : [];
  });
}

import { identifierKeys, IDENTIFIERS } from '@fleet/domain';
import type { Scope } from '../../db/scope';
import { inBatches, letOthersRun, readInBatches } from '../../db/batches';
import type { PlatformPerson } from '../rental';
import { ClientMatcher, nameHashOf, PERSON_DETAILS } from './client-matcher';
import { VehicleMatcher } from './vehicle-matcher';

export async function loadVehicleMatcher(scope: Scope, platform: string): Promise<VehicleMatcher> {
  return new VehicleMatcher(
    platform,
    await scope.from('vehicles').select(['id', 'plate', 'externalId']).execute(),
    await scope.from('vehicleExternalIds').select(['source', 'externalId', 'recordId']).execute(),
  );
}

/** The ids of the clients who hold these ids of a platform's, by that id. */
export async function holdersOf(scope: Scope, platform: string, externalIds: readonly string[]) {
  const rows = await readInBatches([...new Set(externalIds)], (batch) =>
    scope
      .from('clientExternalIds')
      .select(['externalId', 'recordId'])
      .where('source', '=', platform)
      .where('externalId', 'in', batch)
      .execute(),
  );
  return new Map(rows.map((row) => [row.externalId, row.recordId]));
}

/** Whom a batch may need among the clients: those like these people, and those with these ids. */
export interface Sought {
  people: PlatformPerson[];
  externalIds: string[];
  clientIds: string[];
}

/** Up to this many people are searched for. For more, it is quicker to read every client. */
const MOST_SEARCHED_FOR = 250;

/** The client that each name was first given to, or the one they have since been merged into. */
async function clientsByNameHash(
  scope: Scope,
  people: readonly PlatformPerson[],
): Promise<Map<string, string>> {
  if (!people.some(nameHashOf)) return new Map();
  const all = scope.from('platformRentals').select(['nameHash', 'matchedClientId']).orderBy('updatedAt');
  const named = await (
    people.length > MOST_SEARCHED_FOR
      ? all.where('nameHash', 'is not', null)
      : all.where(
          'nameHash',
          'in',
          people.flatMap((person) => nameHashOf(person) ?? []),
        )
  ).execute();
  const merged = await scope
    .from('clients')
    .select(['id', 'mergedIntoId'])
    .where('mergedIntoId', 'is not', null)
    .execute();
  const mergedInto = new Map(merged.map((row) => [row.id, row.mergedIntoId]));
  const survivorOf = (id: string): string => {
    const next = mergedInto.get(id);
    return next ? survivorOf(next) : id;
  };
  return new Map(named.map((row) => [row.nameHash ?? '', survivorOf(row.matchedClientId)]));
}

function candidates(scope: Scope, people: readonly PlatformPerson[], ids: readonly string[]) {
  const all = scope
    .from('clients')
    .select(['id', 'externalId', 'erased', 'doNotRent', ...PERSON_DETAILS])
    .where('mergedIntoId', 'is', null)
    .orderBy('createdAt');
  if (people.length > MOST_SEARCHED_FOR) return all.execute();
  const keys = people.map(identifierKeys);
  const tests = [
    { column: 'id', values: ids } as const,
    ...IDENTIFIERS.map(
      (by) => ({ column: `${by}Key`, values: keys.flatMap((key) => key[by] ?? []) }) as const,
    ),
  ].filter(({ values }) => values.length > 0);
  if (tests.length === 0) return [];
  return all.where((row) => row.or(tests.map(({ column, values }) => row(column, 'in', values)))).execute();
}

export async function loadClientMatcher(
  scope: Scope,
  platform: string,
  sought: Sought,
): Promise<ClientMatcher> {
  const byExternalId = await holdersOf(scope, platform, [
    ...sought.externalIds,
    ...sought.people.flatMap((person) => person.externalId ?? []),
  ]);
  const byNameHash = await clientsByNameHash(scope, sought.people);
  const ids = [...sought.clientIds, ...byExternalId.values(), ...byNameHash.values()];
  const matcher = new ClientMatcher(byExternalId, byNameHash);
  await letOthersRun();
  await inBatches(await candidates(scope, sought.people, ids), async (batch) => {
    for (const row of batch)
      matcher.remember({ ...row, erased: row.erased === 1, doNotRent: row.doNotRent !== null });
  });
  return matcher;
}

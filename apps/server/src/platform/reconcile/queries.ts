import type { Scope } from '../../db/scope';
import { inBatches, letOthersRun } from '../../db/batches';
import { ClientMatcher, PERSON_DETAILS } from './client-matcher';
import { VehicleMatcher } from './vehicle-matcher';

export async function loadVehicleMatcher(scope: Scope, platform: string): Promise<VehicleMatcher> {
  return new VehicleMatcher(
    platform,
    await scope.from('vehicles').select(['id', 'plate', 'externalId']).execute(),
    await scope.from('vehicleExternalIds').select(['source', 'externalId', 'recordId']).execute(),
  );
}

/** The client that each name was first given to, or the one they have since been merged into. */
async function clientsByNameHash(scope: Scope): Promise<Map<string, string>> {
  const named = await scope
    .from('platformRentals')
    .select(['nameHash', 'matchedClientId'])
    .where('nameHash', 'is not', null)
    .orderBy('updatedAt')
    .execute();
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

export async function loadClientMatcher(
  scope: Scope,
  platform: string,
  byName: boolean,
): Promise<ClientMatcher> {
  const externalIds = await scope
    .from('clientExternalIds')
    .select(['externalId', 'recordId'])
    .where('source', '=', platform)
    .execute();
  const matcher = new ClientMatcher(
    new Map(externalIds.map((row) => [row.externalId, row.recordId])),
    byName ? await clientsByNameHash(scope) : new Map(),
  );
  await letOthersRun();
  const rows = await scope
    .from('clients')
    .select(['id', 'externalId', 'erased', 'doNotRent', ...PERSON_DETAILS])
    .where('mergedIntoId', 'is', null)
    .orderBy('createdAt')
    .execute();
  await inBatches(rows, async (batch) => {
    for (const row of batch)
      matcher.remember({ ...row, erased: row.erased === 1, doNotRent: row.doNotRent !== null });
  });
  return matcher;
}

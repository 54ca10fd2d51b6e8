import type { Scope } from '../../db/scope';
import { letOthersRun } from '../../db/batches';
import { linksWithBookings } from '../links';
import { ClientMatcher, PERSON_DETAILS, type KnownClient } from './client-matcher';
import { VehicleMatcher } from './vehicle-matcher';

export async function loadVehicleMatcher(scope: Scope, platform: string): Promise<VehicleMatcher> {
  return new VehicleMatcher(
    platform,
    await scope.from('vehicles').select(['id', 'plate', 'externalId']).execute(),
    await scope.from('vehicleExternalIds').select(['source', 'externalId', 'recordId']).execute(),
  );
}

export const NO_CLIENTS = { clients: [], byExternalId: new Map(), byNameHash: new Map() };

export async function loadClientMatcher(
  scope: Scope,
  platform: string,
  byName: boolean,
): Promise<ClientMatcher> {
  const rows = await scope
    .from('clients')
    .select(['id', 'externalId', 'erased', 'doNotRent', ...PERSON_DETAILS])
    .where('mergedIntoId', 'is', null)
    .orderBy('createdAt')
    .execute();
  await letOthersRun();
  const externalIds = await scope
    .from('clientExternalIds')
    .select(['externalId', 'recordId'])
    .where('source', '=', platform)
    .execute();
  // Going through the booking follows merges, and their undoing.
  const named = byName
    ? await linksWithBookings(scope)
        .select(['nameHash', 'clientId'])
        .where('nameHash', 'is not', null)
        .execute()
    : [];
  return new ClientMatcher({
    clients: rows.map((row): KnownClient => ({
      ...row,
      erased: row.erased === 1,
      doNotRent: row.doNotRent !== null,
    })),
    byExternalId: new Map(externalIds.map((row) => [row.externalId, row.recordId])),
    byNameHash: new Map(named.map((row) => [row.nameHash ?? '', row.clientId])),
  });
}

import {
  clientWarnings,
  summariseHistory,
  type ClientSummary,
  type ClientSummaryQuery,
  type ClientWarning,
} from '@fleet/domain';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../db/scope';
import { historyRows, markedLookalikes } from './history-queries';
import { standingMerges } from './merge-queries';
import { resolveClient } from './queries';
import { presentClient } from './rows';
import type { ClientRow } from './tables';

async function warningsOf(scope: Scope, row: ClientRow, end?: string): Promise<ClientWarning[]> {
  const others = (await markedLookalikes(scope, row)).map(presentClient);
  return clientWarnings(presentClient(row), others, {
    timeZone: scope.business.timeZone,
    now: scope.now,
    end,
  });
}

export const readWarnings = async (scope: Scope, id: string, end?: string): Promise<ClientWarning[]> =>
  warningsOf(scope, await resolveClient(scope, id), end);

const histories = new LRUCache<string, ReturnType<typeof summariseHistory>>({ max: 1000 });

/** A change to any of a client's bookings moves the client's `updatedAt`, so the figures hold until it does. */
async function historyOf(scope: Scope, client: ClientRow, filters: ClientSummaryQuery) {
  const { id, timeZone } = scope.business;
  const key = JSON.stringify([
    id,
    timeZone,
    client.id,
    client.updatedAt,
    filters.source,
    [...new Set(filters.status)],
  ]);
  const history =
    histories.get(key) ?? summariseHistory(await historyRows(scope, client.id), timeZone, filters);
  histories.set(key, history);
  return history;
}

export async function readSummary(
  scope: Scope,
  id: string,
  filters: ClientSummaryQuery,
): Promise<ClientSummary> {
  const client = await resolveClient(scope, id);
  const history = await historyOf(scope, client, filters);
  const usual = history.usualVehicle;
  const vehicle = usual && (await scope.find('vehicles', usual.id));
  return {
    ...history,
    usualVehicle: vehicle
      ? { ...usual, plate: vehicle.plate, make: vehicle.make, model: vehicle.model }
      : null,
    warnings: await warningsOf(scope, client),
    merges: (await standingMerges(scope, client.id)).length,
  };
}

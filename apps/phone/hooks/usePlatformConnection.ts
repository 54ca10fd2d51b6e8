import type { ConnectionPatch, Page, PlatformConnection, SyncRun, SyncRunSummary } from '@fleet/domain';
import { useState } from 'react';
import { SYNC_TIMEOUT_MS } from './useAutoSync';
import { useOnline } from './useOnline';
import { useResource } from './useResource';

const PATH = '/platform/connection';
const LATEST = { limit: 1 };
export const PROGRESS_EVERY_MS = 2000;
const IDLE_EVERY_MS = 15_000;

/** The owner's view of the connection, followed closely while a sync is under way. */
export function usePlatformConnection() {
  const { call } = useOnline();
  const [asking, setAsking] = useState(false);
  const { data: connection, error, refresh } = useResource<PlatformConnection>(PATH);
  const syncing = asking || Boolean(connection?.runningSyncId);
  const pace = { everyMs: syncing || connection?.history ? PROGRESS_EVERY_MS : IDLE_EVERY_MS };
  useResource(PATH, undefined, pace);
  const runs = useResource<Page<SyncRunSummary>>('/sync-runs', LATEST, pace);

  return {
    connection,
    error,
    syncing,
    latestRun: runs.data?.items[0],
    refresh: () => Promise.all([refresh(), runs.refresh()]),
    change: (body: ConnectionPatch) => call('PATCH', PATH, { body, what: 'Changing the connection' }),
    async sync(): Promise<SyncRun> {
      setAsking(true);
      try {
        return await call<SyncRun>('POST', '/platform/sync', { what: 'Syncing', timeoutMs: SYNC_TIMEOUT_MS });
      } finally {
        setAsking(false);
      }
    },
  };
}

export type PlatformLink = ReturnType<typeof usePlatformConnection>;

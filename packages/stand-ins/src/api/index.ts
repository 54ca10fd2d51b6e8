import { startServer, type RunningServer } from '@fleet/server';
import { openSession } from '@fleet/server/accounts/sessions';
import { openSqliteDatabase } from '@fleet/server/db/database';
import { IN_MEMORY } from '@fleet/server/db/sqlite';
import { Refusal } from '@fleet/server/errors';
import { readSettings, type Environment } from '@fleet/server/settings';
import type { FileStore } from '@fleet/server/storage/files';
import { randomToken, Secrets } from '@fleet/server/storage/secrets';
import { Caller } from './caller';
import { injectFaults, type Faults } from './faults';

export * from './caller';
export type { Faults };

export const OWNER_TOKEN = 'stand-in-owner';
export const STAFF_TOKEN = 'stand-in-staff';

/** Loopback only: nothing listens on the discard port, so no test reaches Getaround by forgetting its stand-in. */
export const LOOPBACK_SETTINGS: Environment = {
  HOST: '127.0.0.1',
  PORT: '0',
  GETAROUND_URL: 'http://127.0.0.1:9/owner/v1',
  GETAROUND_RATE_PER_MIN: '100000',
  SYNC_EVERY_MIN: '0',
  RATE_LIMIT_PER_MIN: '0',
};

export interface ApiStandIn extends RunningServer {
  /** Assign to switch faults on and off. */
  faults: Faults;
  /** Photos, PDFs and the outbox, by path. */
  files: Map<string, Buffer>;
  /** The two people behind the fixed tokens, in one business. */
  owner: Caller;
  staff: Caller;
}

const filesInMemory = (files: Map<string, Buffer>): FileStore => ({
  write: async (path, bytes) => void files.set(path, bytes),
  read: async (path) => files.get(path) ?? null,
  remove: async (path) =>
    [...files.keys()].filter((name) => name.startsWith(path)).forEach((name) => files.delete(name)),
});

/** The real server on an in-memory database and file store, with switchable faults. */
export async function startApiStandIn(
  options: { settings?: Environment; webDir?: string; now?: () => number } = {},
): Promise<ApiStandIn> {
  const { webDir, now = () => Date.now() } = options;
  const state = { faults: {} as Faults, files: new Map<string, Buffer>() };
  const database = await openSqliteDatabase(IN_MEMORY, now);
  const server = await startServer(
    readSettings({ ...LOOPBACK_SETTINGS, ...options.settings }),
    { database, files: filesInMemory(state.files), secrets: new Secrets(randomToken()) },
    {
      webDir,
      extend: (app) => {
        injectFaults(app, () => state.faults);
        // A browser holds connections open that it has not used yet.
        app.addHook('preClose', async () => app.server.closeAllConnections());
      },
      logError: (during, error) => error instanceof Refusal || console.error(during, error),
    },
  );

  const owner = await Caller.newOwner(server.url, {}, 'owner@example.test');
  const staff = await owner.addStaff('staff@example.test');
  owner.token = await openSession(database.writer, owner.uid, now(), OWNER_TOKEN);
  staff.token = await openSession(database.writer, staff.uid, now(), STAFF_TOKEN);
  return Object.assign(state, server, { owner, staff });
}

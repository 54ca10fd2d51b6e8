import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Caller, LOOPBACK_SETTINGS } from '@fleet/stand-ins/api';
import pg from 'pg';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { openStorage, startServer, type RunningServer } from '../server';
import { readSettings, type Environment } from '../settings';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function onPostgres(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export async function emptyStorage(): Promise<{
  settings: Environment & { DATA_DIR: string };
  discard: () => Promise<void>;
}> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'fleet-'));
  const name = `fleet_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES_URL) await onPostgres(`create database ${name}`);
  const DATABASE_URL = POSTGRES_URL && Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return {
    settings: { ...LOOPBACK_SETTINGS, DATA_DIR, DATABASE_URL },
    discard: async () => {
      await rm(DATA_DIR, { recursive: true, force: true });
      if (POSTGRES_URL) await onPostgres(`drop database ${name} with (force)`);
    },
  };
}

export interface TestServer extends RunningServer {
  /** Set to hold the server's time still at an instant. It is let go after each test. */
  frozenAt: number | null;
  newOwner: (business?: object) => Promise<Caller>;
}

/** One real server for a test file. Tests keep apart by each making their own business. */
export function useServer(overrides: () => Environment | Promise<Environment> = () => ({})): TestServer {
  const server = {
    frozenAt: null,
    newOwner: (business) => Caller.newOwner(server.url, business),
  } as TestServer;
  let discard: () => Promise<void>;
  beforeAll(async () => {
    const storage = await emptyStorage();
    discard = storage.discard;
    const settings = readSettings({ ...storage.settings, ...(await overrides()) });
    const opened = await openStorage(settings, () => server.frozenAt ?? Date.now());
    Object.assign(server, await startServer(settings, opened, { logError: console.error }));
  });
  afterEach(() => void (server.frozenAt = null));
  afterAll(async () => {
    await server.close();
    await discard();
  });
  return server;
}

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK_SETTINGS } from '@fleet/stand-ins/api';
import pg from 'pg';
import type { Engine } from '../db/migrate';
import type { Environment } from '../settings';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export async function emptyStorage(engine: Engine = POSTGRES_URL ? 'postgres' : 'sqlite'): Promise<{
  settings: Environment & { DATA_DIR: string };
  discard: () => Promise<void>;
}> {
  const url = engine === 'postgres' ? POSTGRES_URL : undefined;
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'fleet-'));
  const name = `fleet_${randomUUID().replaceAll('-', '')}`;
  if (url) await onPostgres(`create database ${name}`);
  const DATABASE_URL = url && Object.assign(new URL(url), { pathname: name }).href;
  return {
    settings: { ...LOOPBACK_SETTINGS, DATA_DIR, DATABASE_URL },
    discard: async () => {
      await rm(DATA_DIR, { recursive: true, force: true });
      if (url) await onPostgres(`drop database ${name} with (force)`);
    },
  };
}

import { Caller } from '@fleet/stand-ins/api';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { openStorage, startServer, type RunningServer } from '../server';
import { readSettings, type Environment } from '../settings';
import { emptyStorage } from './empty-storage';

export { POSTGRES_URL } from './empty-storage';

/** Tests fill the disk and bounce mail on purpose. */
const logUnexpected = (during: string, error: unknown) =>
  /disk is full|No such mailbox/.test(String(error)) || console.error(during, error);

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
    Object.assign(server, await startServer(settings, opened, { logError: logUnexpected }));
  });
  afterEach(() => void (server.frozenAt = null));
  afterAll(async () => {
    await server.close();
    await discard();
  });
  return server;
}

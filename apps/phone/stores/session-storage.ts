import type { Account, Business } from '@fleet/domain';
import { storageFullError } from '../services/api-error';
import { readJson, type Ports } from '../services/ports';

export interface SignedIn {
  server: string;
  token: string;
  account: Account;
  /** Null before setup. */
  business: Business | null;
}

const SERVER = 'fleet.server';
const SESSION = 'fleet.session';
const TOKEN = 'fleet.token';

const orStorageFull = (storing: Promise<void>) =>
  storing.catch(() => {
    throw storageFullError();
  });

/** The token goes in the device's keychain, and the rest in ordinary storage. */
export function sessionStorageOf({ storage, secrets, defaultServer }: Ports) {
  return {
    readServer: async () => (await readJson<string>(storage, SERVER)) ?? defaultServer,
    writeServer: (server: string) => orStorageFull(storage.setItem(SERVER, JSON.stringify(server))),

    async read(): Promise<SignedIn | null> {
      const session = await readJson<Omit<SignedIn, 'token'>>(storage, SESSION);
      const token = await secrets.getItem(TOKEN).catch(() => null);
      return session && token ? { ...session, token } : null;
    },

    // In this order, dying halfway cannot leave one account's token beside another's name.
    async write({ token, ...session }: SignedIn): Promise<void> {
      await storage.removeItem(SESSION);
      await orStorageFull(secrets.setItem(TOKEN, token));
      await orStorageFull(storage.setItem(SESSION, JSON.stringify(session)));
    },

    async clear(): Promise<void> {
      await Promise.allSettled([storage.removeItem(SESSION), secrets.removeItem(TOKEN)]);
    },
  };
}

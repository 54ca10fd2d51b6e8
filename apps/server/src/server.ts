import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { startExpiry } from './accounts/expiry';
import { createMailer } from './accounts/mail';
import { openPostgresDatabase, openSqliteDatabase } from './db/database';
import { SQLITE_FILE } from './db/sqlite';
import { describeForLog } from './errors';
import { Api } from './http/api';
import { createApp } from './http/app';
import { answerErrors } from './http/errors';
import { serveWebApp } from './http/web-app';
import { addRoutes } from './routes';
import type { Services } from './services';
import type { Settings } from './settings';
import { filesOnDisk, makePrivateFolder } from './storage/files';
import { readOrMakeKey, Secrets } from './storage/secrets';

export type Storage = Pick<Services, 'database' | 'files' | 'secrets'>;

export async function openStorage(
  settings: Settings,
  now: () => number = () => Date.now(),
): Promise<Storage> {
  const { DATA_DIR, DATABASE_URL, SECRET_KEY } = settings;
  await makePrivateFolder(DATA_DIR);
  return {
    database: await (DATABASE_URL
      ? openPostgresDatabase(DATABASE_URL, now)
      : openSqliteDatabase(join(DATA_DIR, SQLITE_FILE), now)),
    files: filesOnDisk(DATA_DIR),
    secrets: new Secrets(SECRET_KEY ?? (await readOrMakeKey(DATA_DIR))),
  };
}

export interface ServerOptions {
  /** The web build to serve under /app/. */
  webDir?: string;
  logError?: Services['logError'];
  /** Called before any route is added. */
  extend?: (app: FastifyInstance) => void;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in flight, then closes the storage. */
  close: () => Promise<void>;
}

const logToStandardError: Services['logError'] = (during, error) =>
  console.error(JSON.stringify({ at: new Date().toISOString(), during, ...describeForLog(error) }));

export async function startServer(
  settings: Settings,
  storage: Storage,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { webDir, logError = logToStandardError } = options;
  const app = await createApp(settings);
  const ownUrl = () => {
    const { address, family, port } = app.server.address() as AddressInfo;
    const host = ['0.0.0.0', '::'].includes(address)
      ? 'localhost'
      : family === 'IPv6'
        ? `[${address}]`
        : address;
    return `http://${host}:${port}`;
  };
  const services: Services = {
    ...storage,
    settings,
    logError,
    mailer: createMailer(settings, storage.files, logError),
    publicUrl: () => settings.PUBLIC_URL ?? ownUrl(),
  };

  // Hooks close in reverse order, so the database outlives every job that uses it.
  app.addHook('onClose', () => storage.database.close());
  app.addHook('onClose', startExpiry(services));
  answerErrors(app, services);
  options.extend?.(app);
  addRoutes(new Api(app, services));
  if (webDir) await serveWebApp(app, webDir);

  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return { url: ownUrl(), services, close: () => app.close() };
}

import type { Mailer } from './accounts/mail';
import type { Database } from './db/database';
import type { Settings } from './settings';
import type { FileStore } from './storage/files';
import type { Secrets } from './storage/secrets';

/** What the whole server shares. */
export interface Services {
  settings: Settings;
  database: Database;
  files: FileStore;
  secrets: Secrets;
  mailer: Mailer;
  /** The address in links. Never taken from a request. */
  publicUrl: () => string;
  logError: (during: string, error: unknown) => void;
}

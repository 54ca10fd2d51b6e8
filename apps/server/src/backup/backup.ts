import { existsSync } from 'node:fs';
import { chmod, copyFile, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openSqliteDatabase } from '../db/database';
import { copySqlite, openSqlite, SQLITE_FILE } from '../db/sqlite';
import type { Settings } from '../settings';
import { FILES_FOLDER, filesOnDisk, makePrivateFolder } from '../storage/files';
import { KEY_FILE } from '../storage/secrets';
import { copyFromPostgres, copyToPostgres } from './postgres-copy';

/** Written last, so a backup that was cut short is never restored. */
const MANIFEST = 'backup.json';

const ifStillThere = (error: NodeJS.ErrnoException) => {
  if (error.code === 'ENOENT') return [];
  throw error;
};

/** Stored files never change, so one that is already in `to` is left alone. */
async function copyNewFiles(from: string, to: string, folder = FILES_FOLDER): Promise<void> {
  for (const entry of await readdir(join(from, folder), { withFileTypes: true }).catch(ifStillThere)) {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) await copyNewFiles(from, to, path);
    else if (!path.endsWith('.part') && !existsSync(join(to, path))) {
      const bytes = await filesOnDisk(from).read(path);
      if (bytes) await filesOnDisk(to).write(path, bytes);
    }
  }
}

async function copyDatabase({ DATABASE_URL, DATA_DIR }: Settings, path: string): Promise<void> {
  if (DATABASE_URL) return copyFromPostgres(DATABASE_URL, path);
  const live = openSqlite(join(DATA_DIR, SQLITE_FILE));
  await copySqlite(live, path).finally(() => live.close());
}

export async function backUp(settings: Settings, folder: string): Promise<void> {
  const { DATA_DIR, DATABASE_URL, SECRET_KEY } = settings;
  const key = SECRET_KEY ? Buffer.from(SECRET_KEY) : await filesOnDisk(DATA_DIR).read(KEY_FILE);
  if (!key || (!DATABASE_URL && !existsSync(join(DATA_DIR, SQLITE_FILE)))) {
    throw new Error(`${DATA_DIR} holds no Fleet Manager data. Set DATA_DIR as the server has it.`);
  }
  await makePrivateFolder(folder);
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);

  // Before the snapshot for files that are deleted meanwhile, and after it for those that are added.
  await copyNewFiles(DATA_DIR, folder);
  await copyDatabase(settings, join(folder, SQLITE_FILE));
  await copyNewFiles(DATA_DIR, folder);
  await filesOnDisk(folder).write(KEY_FILE, key);
  await filesOnDisk(folder).write(
    MANIFEST,
    Buffer.from(`${JSON.stringify({ takenAt: new Date().toISOString() })}\n`),
  );
}

export async function restore(
  { DATA_DIR, DATABASE_URL, SECRET_KEY }: Settings,
  folder: string,
): Promise<void> {
  if (!existsSync(join(folder, MANIFEST)))
    throw new Error(`${folder} is not a complete Fleet Manager backup.`);
  if ([SQLITE_FILE, KEY_FILE].some((name) => existsSync(join(DATA_DIR, name)))) {
    throw new Error(
      `${DATA_DIR} already holds data. Stop the server and move that folder away, or set DATA_DIR to a new one.`,
    );
  }
  const key = await readFile(join(folder, KEY_FILE));
  if (SECRET_KEY && SECRET_KEY !== key.toString().trim()) {
    throw new Error(
      `SECRET_KEY is not this backup's key. Unset it, or set it to the text of ${KEY_FILE} in the backup.`,
    );
  }

  // The database is checked and upgraded as a draft, and takes its place last.
  const drafts = join(DATA_DIR, 'restoring');
  const draft = join(drafts, SQLITE_FILE);
  await rm(drafts, { recursive: true, force: true });
  await makePrivateFolder(drafts);
  try {
    await copyFile(join(folder, SQLITE_FILE), draft);
    await chmod(draft, 0o600);
    const database = await openSqliteDatabase(draft, Date.now);
    // Signing in again makes each device drop what it cached after the backup, and revives no session that had ended.
    await database.writer.deleteFrom('sessions').execute();
    await database.close();
    await copyNewFiles(folder, DATA_DIR);
    await (DATABASE_URL ? copyToPostgres(draft, DATABASE_URL) : rename(draft, join(DATA_DIR, SQLITE_FILE)));
    await filesOnDisk(DATA_DIR).write(KEY_FILE, key);
  } finally {
    await rm(drafts, { recursive: true, force: true });
  }
}

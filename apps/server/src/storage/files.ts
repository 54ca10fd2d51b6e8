import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Photos, PDFs and the outbox. Paths are made by the server, never from a caller's text. */
export interface FileStore {
  /** Whole and on disk when it resolves, or not there at all. */
  write(path: string, bytes: Buffer): Promise<void>;
  read(path: string): Promise<Buffer | null>;
  /** Removes a file, or a folder with all in it. */
  remove(path: string): Promise<void>;
}

export const FILES_FOLDER = 'files';
export const businessFolder = (businessId: string): string => `${FILES_FOLDER}/${businessId}`;

export const makePrivateFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o700 });

async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export const filesOnDisk = (root: string): FileStore => ({
  async write(path, bytes) {
    const target = join(root, path);
    const draft = `${target}.${randomUUID()}.part`;
    await makePrivateFolder(dirname(target));
    try {
      await writeFile(draft, bytes, { mode: 0o600, flush: true });
      await rename(draft, target);
    } finally {
      await rm(draft, { force: true });
    }
    await flushFolder(dirname(target));
  },
  read: (path) =>
    readFile(join(root, path)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null;
      throw error;
    }),
  remove: (path) => rm(join(root, path), { recursive: true, force: true }),
});

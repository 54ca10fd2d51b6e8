import type { AxiosAdapter } from 'axios';

export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Storage extends KeyValues {
  getAllKeys(): Promise<readonly string[]>;
}

/** What FormData takes as a file: a Blob in a browser, a reference to a file on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** Photos waiting to be uploaded, in a place that the system does not empty. */
export interface PhotoFiles {
  keep(id: string, sourceUri: string): Promise<void>;
  /** Null if the file is gone. */
  part(id: string): Promise<FilePart | null>;
  uri(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
}

/** All that the data path needs from the device it runs on. */
export interface Ports {
  storage: Storage;
  secrets: KeyValues;
  photos: PhotoFiles;
  newId(): string;
  defaultServer: string;
  adapter?: AxiosAdapter;
}

export async function readJson<Value>(storage: KeyValues, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}

export const keysUnder = async (storage: Storage, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** The server reads the fields before the file, so the file goes last. */
export function formWith(fields: Record<string, unknown>, file: FilePart): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if ((value ?? null) !== null)
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', file as Blob);
  return form;
}

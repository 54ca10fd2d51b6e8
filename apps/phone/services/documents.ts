import { getDocumentAsync } from 'expo-document-picker';
import type { FilePart } from './ports';

export interface PickedDocument {
  name: string;
  size: number | undefined;
  part: FilePart;
}

export interface DownloadedFile {
  /** A file in the cache folder on a phone, a blob URL in a browser. */
  uri: string;
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const MIME_TYPES: Record<string, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  json: 'application/json',
  jpg: 'image/jpeg',
};
const UNKNOWN_TYPE = 'application/octet-stream';

/** A name built from a client's own may hold a slash, which would make it a path. */
export function describeFile(wantedName: string): Pick<DownloadedFile, 'name' | 'mimeType'> {
  const name = wantedName.replace(/[\\/:*?"<>|#%\s]+/g, '-');
  return { name, mimeType: MIME_TYPES[name.slice(name.lastIndexOf('.') + 1)] ?? UNKNOWN_TYPE };
}

/** Any type is offered, because Android's providers disagree on what a CSV is. Null if cancelled. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets ?? [];
  if (!asset) return null;
  const { name, size, uri, file, mimeType = UNKNOWN_TYPE } = asset;
  return { name, size, part: file ?? { uri, name, type: mimeType } };
}

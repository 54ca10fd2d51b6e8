import { describeFile, type DownloadedFile } from './documents';

const heldByName = new Map<string, string>();

/** As in a folder, a file replaces the earlier one of its name. */
export function holdFile(name: string, bytes: Uint8Array<ArrayBuffer>): DownloadedFile {
  const described = describeFile(name);
  const earlier = heldByName.get(name);
  if (earlier) URL.revokeObjectURL(earlier);
  const uri = URL.createObjectURL(new Blob([bytes], { type: described.mimeType }));
  heldByName.set(name, uri);
  return { ...described, uri, bytes };
}

export async function shareFile({ uri, name }: DownloadedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

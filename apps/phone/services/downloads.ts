import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { describeFile, type DownloadedFile } from './documents';

export function holdFile(name: string, bytes: Uint8Array<ArrayBuffer>): DownloadedFile {
  const described = describeFile(name);
  const file = new File(Paths.cache, described.name);
  file.create({ overwrite: true });
  file.write(bytes);
  return { ...described, uri: file.uri, bytes };
}

export const shareFile = ({ uri, name, mimeType }: DownloadedFile): Promise<void> =>
  shareAsync(uri, { mimeType, dialogTitle: name });

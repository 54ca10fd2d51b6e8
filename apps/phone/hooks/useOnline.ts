import { useMemo } from 'react';
import { holdFile, shareFile } from '@/services/downloads';
import type { OnlineOptions } from '@/stores/online';
import { useWorkspace } from './useFleet';

type FileOptions = OnlineOptions & { name: string };

/** Calls that need a connection, and say so when there is none. */
export function useOnline() {
  const { online } = useWorkspace();
  return useMemo(() => {
    const { bytes, ...calls } = online;
    const download = async (path: string, { name, ...options }: FileOptions) =>
      holdFile(name, await bytes(path, { what: 'Downloading a file', ...options }));
    const share = async (path: string, options: FileOptions) => shareFile(await download(path, options));
    return { ...calls, download, share };
  }, [online]);
}

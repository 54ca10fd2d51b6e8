import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useWorkspace } from './useFleet';

/** A photo on our server, for expo-image, which fetches it with these headers on every platform. */
export function useImageSource(path: string | undefined): ImageSource | undefined {
  const { server, token } = useWorkspace();
  return useMemo(
    () =>
      path?.startsWith('/')
        ? { uri: server + path, headers: { Authorization: `Bearer ${token}` } }
        : undefined,
    [server, token, path],
  );
}

import { useEffect, useMemo, useState } from 'react';
import { isPhoto } from '@/stores/queue/write';
import { useWorkspace } from './useFleet';
import { useQueuedWrites } from './useUnsaved';

export interface WaitingPhoto {
  id: string;
  damageIndex: number;
  /** Undefined for a moment, while the file is looked up; null if it is gone. */
  uri: string | null | undefined;
  failed: boolean;
  reason: string | undefined;
  retry(): Promise<void>;
}

/** An inspection's photos that are not on the server yet. */
export function useWaitingPhotos(inspectionId: string | undefined): WaitingPhoto[] {
  const { photoUri, saving } = useWorkspace();
  const writes = useQueuedWrites();
  const photos = useMemo(
    () => writes.filter(isPhoto).filter(({ recordId }) => recordId === inspectionId),
    [writes, inspectionId],
  );
  const [uris, setUris] = useState<ReadonlyMap<string, string | null>>(new Map());

  useEffect(() => {
    if (photos.length === 0) return;
    let isCurrent = true;
    const lookUps = photos.map(async ({ id }) => [id, await photoUri(id).catch(() => null)] as const);
    void Promise.all(lookUps).then((found) => isCurrent && setUris(new Map(found)));
    return () => void (isCurrent = false);
  }, [photos, photoUri]);

  return useMemo(
    () =>
      photos.map(({ id, body, refusal }) => ({
        id,
        damageIndex: body.damageIndex,
        uri: uris.get(id),
        failed: Boolean(refusal),
        reason: refusal?.message,
        retry: () => saving.sendAgain(id),
      })),
    [photos, uris, saving],
  );
}

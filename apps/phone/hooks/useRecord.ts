import { useMemo } from 'react';
import { useStore } from 'zustand';
import { recordRead, type Alias } from '@/stores/cache/questions';
import type { Kind } from '@/stores/records';
import { useCachedRecord, useIsQueued } from './useCached';
import { useWorkspace } from './useFleet';
import { useAnswer, useRead } from './useRead';

/** One record. The id of a client that was merged into another gives the survivor. */
export function useRecord<K extends Kind>(kind: K, id: string | undefined) {
  const { source, queue } = useWorkspace();
  const isUnsent = useStore(queue.store, ({ writes }) =>
    writes.some((write) => write.action === 'create' && write.recordId === id && !write.refusal),
  );
  const read = useMemo(() => (id ? recordRead(source, kind, id) : null), [source, kind, id]);
  const alias = useAnswer<Alias>(read?.key);
  const own = useCachedRecord(kind, id);
  const survivor = useCachedRecord(kind, alias?.survivorId);
  const record = own ?? survivor;
  const state = useRead(isUnsent ? null : read, Boolean(record));
  return { ...state, record, queued: useIsQueued(id) };
}

import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '@/services/api-error';
import type { Write } from '@/stores/queue/write';
import { useWorkspace } from './useFleet';

export type { Write };

/** Everything in the queue, waiting or not saved, in order. */
export const useQueuedWrites = (): readonly Write[] =>
  useStore(useWorkspace().queue.store, (queue) => queue.writes);

/** A write under "Not saved", as it was when the form that corrects it opened. */
export function useUnsaved(unsavedId: string | undefined) {
  const { queue } = useWorkspace();
  const [write] = useState(() => queue.find(unsavedId));
  return useMemo(() => write?.refusal && { ...write, refusal: new ApiError(write.refusal) }, [write]);
}

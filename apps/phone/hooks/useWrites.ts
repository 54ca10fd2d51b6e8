import type { Saving } from '@/stores/queue/saving';
import { useWorkspace } from './useFleet';

export type { NewPhoto, Saved } from '@/stores/queue/saving';

/** Writes that work offline. */
export const useWrites = (): Saving => useWorkspace().saving;

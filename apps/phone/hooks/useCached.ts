import { useStore } from 'zustand';
import type { Kind, Records, Table } from '@/stores/records';
import { useWorkspace } from './useFleet';

/** Every record of a kind that the device holds. Asks the server nothing. */
export const useCached = <K extends Kind>(kind: K): Table<K> =>
  useStore(useWorkspace().view, (view) => view.tables[kind]);

export const useCachedRecord = <K extends Kind>(kind: K, id: string | undefined): Records[K] | undefined =>
  useStore(useWorkspace().view, (view) => (id ? view.tables[kind].get(id) : undefined));

/** Whether a record has a write waiting to be sent. */
export const useIsQueued = (id: string | undefined): boolean =>
  useStore(useWorkspace().view, (view) => view.queuedIds.has(id ?? ''));

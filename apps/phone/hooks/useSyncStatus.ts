import { useStore } from 'zustand';
import { useWorkspace } from './useFleet';

export function useSyncStatus() {
  const { health, view } = useWorkspace();
  const pending = useStore(view, (state) => state.pending);
  const notSaved = useStore(view, (state) => state.notSaved);
  return { ...useStore(health), pending, notSaved };
}

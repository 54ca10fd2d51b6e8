import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Fleet } from '@/stores/fleet';
import type { Workspace } from '@/stores/workspace';

export type { Fleet };
export const FleetContext = createContext<Fleet | null>(null);

export function useFleet(): Fleet {
  const fleet = useContext(FleetContext);
  if (!fleet) throw new Error('The data hooks need a FleetProvider above them.');
  return fleet;
}

export function useWorkspace(): Workspace {
  const workspace = useStore(useFleet().store, (session) => session.workspace);
  if (!workspace) throw new Error('This hook needs an account with a business.');
  return workspace;
}

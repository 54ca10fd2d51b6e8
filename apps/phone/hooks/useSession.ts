import { useStore } from 'zustand';
import { useFleet } from './useFleet';

export function useSession() {
  const { store, actions } = useFleet();
  const { phase, server, account, expired } = useStore(store);
  return { phase, server, account, expired, isOwner: account?.role === 'owner', ...actions };
}

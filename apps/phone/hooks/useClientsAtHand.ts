import { useMemo } from 'react';
import { clientsAtHandRead } from '@/stores/cache/clients-at-hand';
import { useWorkspace } from './useFleet';
import { useWholeRead } from './useRead';

/** Keeps enough clients on the device for search and the do-not-rent check to work offline. */
export function useClientsAtHand(): void {
  const { source } = useWorkspace();
  useWholeRead(useMemo(() => clientsAtHandRead(source), [source]));
}

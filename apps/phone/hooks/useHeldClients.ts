import type { Client } from '@fleet/domain';
import { useMemo } from 'react';
import { useCached } from './useCached';

/** The clients on the device, as the domain's rules take them. */
export function useHeldClients(): Client[] {
  const table = useCached('clients');
  return useMemo(() => [...table.values()], [table]);
}

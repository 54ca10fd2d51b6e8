import { useMemo } from 'react';
import { vehiclesRead } from '@/stores/cache/questions';
import { useCached } from './useCached';
import { useWorkspace } from './useFleet';
import { useWholeRead } from './useRead';

/** The whole fleet, by plate. `archived` adds the archived vehicles. */
export function useVehicles({ archived = false } = {}) {
  const { source } = useWorkspace();
  const table = useCached('vehicles');
  const state = useWholeRead(useMemo(() => vehiclesRead(source), [source]));
  const vehicles = useMemo(
    () =>
      [...table.values()]
        .filter((vehicle) => archived || !vehicle.archived)
        .sort((a, b) => (a.plate < b.plate ? -1 : 1)),
    [table, archived],
  );
  return { ...state, vehicles };
}

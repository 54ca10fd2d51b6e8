import { countClients, type ClientCounts } from '@fleet/domain';
import { useMemo } from 'react';
import { useBusiness } from './useBusiness';
import { useHeldClients } from './useHeldClients';
import { useResource } from './useResource';

/** The figures above the list. Offline they count the clients on the device, as the list does. */
export function useClientCounts() {
  const { timeZone } = useBusiness();
  const held = useHeldClients();
  const { data, error, refresh } = useResource<ClientCounts>('/clients/counts');
  const answered = error ? undefined : data;
  const counts = useMemo(
    () => answered ?? { ...countClients(held, timeZone), duplicates: 0 },
    [answered, held, timeZone],
  );
  return { counts, refresh };
}

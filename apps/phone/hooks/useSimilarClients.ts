import { similarClients, type SimilarClient, type SimilarQuery } from '@fleet/domain';
import { useMemo } from 'react';
import { useBusiness } from './useBusiness';
import { useHeldClients } from './useHeldClients';
import { useResource } from './useResource';
import { useSettled } from './useSettled';

const TYPING_PAUSE_MS = 250;

/** Who a half-typed client may already be. */
export function useSimilarClients(typed: SimilarQuery): SimilarClient[] {
  const { country } = useBusiness();
  const held = useHeldClients();
  const settled = useSettled(JSON.stringify(typed), TYPING_PAUSE_MS);
  const query = useMemo(() => JSON.parse(settled) as SimilarQuery, [settled]);
  const canMatch = (query.firstName && query.lastName) || query.email || query.phone || query.licenceNumber;

  const { data } = useResource<{ items: SimilarClient[] }>(canMatch ? '/clients/similar' : null, query, {
    remember: false,
    keepPrevious: true,
  });
  const onDevice = useMemo(() => similarClients(held, query, country), [held, query, country]);
  return data?.items ?? onDevice;
}

import { clientWarnings, field, type Client, type ClientWarning } from '@fleet/domain';
import { useBusiness } from './useBusiness';
import { useHeldClients } from './useHeldClients';
import { useNow } from './useNow';
import { useOnline } from './useOnline';
import { useRecord } from './useRecord';
import { useResource } from './useResource';
import { useSyncStatus } from './useSyncStatus';

interface Warnings {
  items: ClientWarning[];
}

/** With a client waiting at the counter, the device answers rather than a slow server. */
const MOST_WAIT_MS = 2500;

/** A form's end may be half typed. */
const wholeInstant = (end: string | undefined) => field.instant.safeParse(end).data;

function useWarningsOnDevice() {
  const { timeZone } = useBusiness();
  const held = useHeldClients();
  const now = useNow();
  const warningsOf = (client: Client | undefined, end: string | undefined) =>
    client ? clientWarnings(client, held, { timeZone, now, end: wholeInstant(end) }) : [];
  return { held, warningsOf };
}

/** Why to think twice before handing over the keys, gravest first. `end` is that of the rental at hand. */
export function useClientWarnings(clientId: string | undefined, end?: string): ClientWarning[] {
  const { record, queued } = useRecord('clients', clientId || undefined);
  const { held, warningsOf } = useWarningsOnDevice();
  const { data } = useResource<Warnings>(record && !queued ? `/clients/${record.id}/warnings` : null);
  // The device may not hold the record that carries a linked mark.
  const linked = (data?.items ?? []).filter(
    (warning) => warning.clientId && !held.some(({ id }) => id === warning.clientId),
  );
  return [...warningsOf(record, end), ...linked].sort(
    (a, b) => Number(b.needsConfirmation) - Number(a.needsConfirmation),
  );
}

/** Looks the warnings up at the moment of going ahead, since a colleague may just have set a mark. */
export function useWarningsCheck() {
  const { get } = useOnline();
  const { online, pending } = useSyncStatus();
  const { held, warningsOf } = useWarningsOnDevice();

  return async (clientId: string, end: string): Promise<ClientWarning[]> => {
    const client = held.find(({ id }) => id === clientId);
    const onDevice = warningsOf(client, end);
    if (!online || (client && pending > 0)) return onDevice;
    return get<Warnings>(`/clients/${clientId}/warnings`, { query: { end }, timeoutMs: MOST_WAIT_MS }).then(
      ({ items }) => items,
      () => onDevice,
    );
  };
}

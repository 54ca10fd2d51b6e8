import { asApiError, type ApiError } from '../../services/api-error';
import type { Source } from '../cache/questions';
import { TablesDraft, type Records } from '../records';
import { followInspection } from './overlay';
import type { Write } from './write';

const METHODS = { create: 'POST', update: 'PATCH', delete: 'DELETE' } as const;

/** The reply holds only the inspection, and the network may go before the feeds bring the rest. */
function assumeEffects({ cache }: Source, write: Write, savedAt: string): void {
  if (write.action !== 'create' || write.kind !== 'inspections') return;
  const known = cache.state.tables.bookings.get(write.body.bookingId);
  if (!known || known.updatedAt >= savedAt) return;
  const draft = new TablesDraft(cache.state.tables);
  followInspection(draft, write.body, write.body.at ?? write.at);
  cache.merge('bookings', [draft.get('bookings', known.id) ?? known]);
  const vehicle = draft.get('vehicles', known.vehicleId);
  if (vehicle && vehicle.updatedAt < savedAt) cache.merge('vehicles', [vehicle]);
}

/** Sends one write and puts its result in the cache. Null if the server took it. */
export async function sendWrite(
  source: Source,
  write: Exclude<Write, { action: 'photo' }>,
): Promise<ApiError | null> {
  const { action, kind, recordId, body, idempotencyKey } = write;
  const path = action === 'create' ? `/${kind}` : `/${kind}/${recordId}`;
  try {
    const record = await source.api<Records[typeof kind]>(METHODS[action], path, { body, idempotencyKey });
    if (action !== 'delete') {
      assumeEffects(source, write, record.updatedAt);
      source.cache.keep(kind, [record]);
    }
  } catch (thrown) {
    const error = asApiError(thrown);
    const wasAlreadyGone = action === 'delete' && error.status === 404;
    if (!wasAlreadyGone) return error;
  }
  if (action === 'delete') source.cache.delete(kind, [recordId]);
  return null;
}

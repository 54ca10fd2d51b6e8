import { DAY_MS, HOUR_MS } from '@fleet/domain';
import type { Database } from '../db/database';
import type { Services } from '../services';

const IDEMPOTENCY_KEY_LIFE_MS = 30 * DAY_MS;

export async function removeExpired({ writer, now }: Database): Promise<void> {
  for (const table of ['sessions', 'resetCodes', 'attempts'] as const) {
    await writer.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
  await writer
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<=', now() - IDEMPOTENCY_KEY_LIFE_MS)
    .execute();
}

/** Clears what has expired now and every hour, until the returned function is called. */
export function startExpiry({ database, logError }: Services): () => Promise<void> {
  const sweep = () => removeExpired(database).catch((error: unknown) => logError('expiry', error));
  let latest = sweep();
  const timer = setInterval(() => (latest = sweep()), HOUR_MS);
  return async () => {
    clearInterval(timer);
    await latest;
  };
}

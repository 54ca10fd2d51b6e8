import { asApiError, type ApiError } from '../../services/api-error';
import type { Source } from '../cache/questions';
import type { Records } from '../records';
import type { Write } from './write';

const METHODS = { create: 'POST', update: 'PATCH', delete: 'DELETE' } as const;

/** Sends one write and puts its result in the cache. Null if the server took it. */
export async function sendWrite(
  source: Source,
  write: Exclude<Write, { action: 'photo' }>,
): Promise<ApiError | null> {
  const { action, kind, recordId, body, idempotencyKey } = write;
  const path = action === 'create' ? `/${kind}` : `/${kind}/${recordId}`;
  try {
    const record = await source.api<Records[typeof kind]>(METHODS[action], path, { body, idempotencyKey });
    if (action !== 'delete') source.cache.keep(kind, [record]);
  } catch (thrown) {
    const error = asApiError(thrown);
    const wasAlreadyGone = action === 'delete' && error.status === 404;
    if (!wasAlreadyGone) return error;
  }
  if (action === 'delete') source.cache.delete(kind, [recordId]);
  return null;
}

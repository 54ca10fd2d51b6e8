import { asApiError } from '../../services/api-error';
import { formWith, type PhotoFiles } from '../../services/ports';
import { recordRead, type Source } from '../cache/questions';
import type { Step } from './lane';
import type { Queue } from './queue';
import { isPhoto, isWaiting } from './write';

const MOST_RETRIES = 3;
const FILE_GONE = { code: 'photo_gone', message: 'The photo is no longer on this device.' };

/** Uploads the first photo whose inspection the server has. */
export async function sendNextPhoto(source: Source, queue: Queue, files: PhotoFiles): Promise<Step> {
  const unsent = new Set(queue.writes.filter((w) => w.action === 'create').map((w) => w.recordId));
  const photo = queue.writes.find((w) => isPhoto(w) && isWaiting(w) && !unsent.has(w.recordId));
  if (!photo) return 'idle';

  const { api } = source;
  try {
    const file = await files.part(photo.id);
    if (!file) return await queue.refuse(photo, FILE_GONE).then(() => 'sent');
    const body = formWith({ ...photo.body }, file);
    await api('POST', `/inspections/${photo.recordId}/photos`, {
      body,
      idempotencyKey: photo.idempotencyKey,
    });
    // So that the uploaded copy is on show before the waiting one goes.
    await Promise.allSettled([recordRead(source, 'inspections', photo.recordId).load()]);
    await queue.remove([photo]);
    return 'sent';
  } catch (thrown) {
    const { status, code, message, unreachable, isRefusal } = asApiError(thrown);
    // Time offline or signed out uses no tries. An upload that dies while the server answers does.
    const isOffline =
      unreachable && (await Promise.allSettled([api('GET', '/health')]))[0].status === 'rejected';
    if (isOffline || status === 401 || !queue.find(photo.id)) return 'idle';

    const failures = (photo.failures ?? 0) + 1;
    if (isRefusal || failures > MOST_RETRIES)
      return queue.refuse(photo, { code, message }).then(() => 'sent');
    await queue.amend([{ ...photo, failures }]);
    return 'failed';
  }
}

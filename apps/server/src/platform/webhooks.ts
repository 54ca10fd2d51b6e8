import { createHmac, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import { invalid, Refusal } from '../errors';
import type { Services } from '../services';
import { loadConnection, saveConnection } from './connection-queries';
import { platformId } from './getaround/replies';
import { askRunToStop } from './runs/log';

const RENTAL_EVENTS = /^rental\.(booked|canceled|times_changed|car_switched|car_checked_in|car_checked_out)$/;

const optionalId = platformId.optional().catch(undefined);
const eventSchema = z.object({
  type: z.string(),
  data: z.object({ rental_id: optionalId, user_id: optionalId }).catch({}),
});

async function checkSignature(
  { database, secrets }: Services,
  businessId: string,
  body: Buffer,
  signature: string,
) {
  const connection = await database.reader
    .selectFrom('platformConnections')
    .select('webhookSecret')
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  const secret = connection?.webhookSecret && secrets.unseal(connection.webhookSecret);
  const expected = secret && Buffer.from(`sha1=${createHmac('sha1', secret).update(body).digest('hex')}`);
  const given = Buffer.from(signature);
  if (expected && given.length === expected.length && timingSafeEqual(given, expected)) return;
  throw new Refusal(401, 'bad_signature', 'The signature does not match the saved webhook secret.');
}

function readEvent(body: Buffer): { type: string; subject?: string } {
  try {
    const { type, data } = eventSchema.parse(JSON.parse(body.toString()));
    if (type === 'user.updated') return { type, subject: data.user_id };
    return { type, subject: RENTAL_EVENTS.test(type) ? data.rental_id : undefined };
  } catch {
    throw invalid({ body: 'Send a JSON event with a type.' });
  }
}

/** Stores a signed event before it is acknowledged. Says whether a sync should follow at once. */
export async function receiveEvent(services: Services, businessId: string, body: Buffer, signature: string) {
  await checkSignature(services, businessId, body, signature);
  const { type, subject } = readEvent(body);
  return services.database.write(businessId, async (tx) => {
    const connection = await loadConnection(tx);
    const syncs = subject !== undefined && connection.autoSync === 1 && connection.token !== null;
    await saveConnection(tx, { lastWebhookAt: tx.now, ...(syncs && { wakeAt: tx.now }) });
    if (subject === undefined) return false;
    await tx.deleteFrom('platformEvents').where('type', '=', type).where('subject', '=', subject).execute();
    await tx.insert('platformEvents', [{ type, subject }]);
    if (syncs) await askRunToStop(tx);
    return syncs;
  });
}

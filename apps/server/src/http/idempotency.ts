import type { FastifyRequest } from 'fastify';
import type { Connection } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/schema';
import { forbiddenByRule, invalid } from '../errors';
import type { Services } from '../services';
import { hashToken } from '../storage/secrets';

const MOST_KEY_LENGTH = 255;

const findKey = prepared((db, { uid, keyHash }: { uid: string; keyHash: string }) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'receipt'])
    .where('uid', '=', uid)
    .where('keyHash', '=', keyHash),
);
const storeKey = prepared((db, row: Tables['idempotencyKeys']) =>
  db.insertInto('idempotencyKeys').values(row),
);

/** A write's `Idempotency-Key`. What is remembered is its receipt: ids and counts, never details. */
export class Repeatable {
  private readonly keyHash: string | null;
  private readonly requestHash: string;

  constructor(
    private readonly services: Services,
    private readonly uid: string,
    { headers, method, url, body }: FastifyRequest,
  ) {
    const key = headers['idempotency-key']?.toString();
    if (key && key.length > MOST_KEY_LENGTH)
      throw invalid({ 'Idempotency-Key': `Use at most ${MOST_KEY_LENGTH} characters.` });
    this.keyHash = key ? hashToken(key) : null;
    this.requestHash = key ? services.secrets.fingerprint(JSON.stringify([method, url, body])) : '';
  }

  async recall<Receipt>(db: Connection): Promise<{ receipt: Receipt } | null> {
    if (!this.keyHash) return null;
    const [earlier] = await findKey(db, { uid: this.uid, keyHash: this.keyHash });
    if (earlier && earlier.requestHash !== this.requestHash) {
      throw forbiddenByRule('key_reused', 'This Idempotency-Key was already used for another request.');
    }
    return earlier ? (JSON.parse(earlier.receipt) as { receipt: Receipt }) : null;
  }

  /** Does the work unless it was done before. `transaction` is the one that the work writes in. */
  async once<Receipt>(transaction: Connection, work: () => Promise<Receipt>): Promise<Receipt> {
    const earlier = await this.recall<Receipt>(transaction);
    if (earlier) return earlier.receipt;
    const receipt = await work();
    const { uid, keyHash, requestHash } = this;
    if (keyHash) {
      const row = {
        uid,
        keyHash,
        requestHash,
        receipt: JSON.stringify({ receipt }),
        createdAt: this.services.database.now(),
      };
      await storeKey(transaction, row);
    }
    return receipt;
  }
}

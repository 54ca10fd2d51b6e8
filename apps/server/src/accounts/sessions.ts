import { DAY_MS, type Account, type Role } from '@fleet/domain';
import type { BusinessRow } from '../business/tables';
import type { Connection, Database } from '../db/database';
import { prepared } from '../db/prepared';
import { hashToken, randomToken } from '../storage/secrets';

/** A session ends after this long without use. */
const SESSION_MS = 30 * DAY_MS;

export interface Caller {
  uid: string;
  email: string;
  tokenHash: string;
  membership: { role: Role; business: BusinessRow } | null;
}

export const accountOf = ({ uid, email, membership }: Caller): Account => ({
  uid,
  email,
  role: membership?.role ?? null,
  businessId: membership?.business.id ?? null,
});

export async function openSession(
  db: Connection,
  uid: string,
  now: number,
  token = randomToken(),
): Promise<string> {
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), uid, expiresAt: now + SESSION_MS })
    .execute();
  return token;
}

export async function endSession(db: Connection, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function endSessionsOf(db: Connection, uid: string): Promise<void> {
  await db.deleteFrom('sessions').where('uid', '=', uid).execute();
}

const findSession = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .leftJoin('members', 'members.uid', 'sessions.uid')
    .leftJoin('businesses', 'businesses.id', 'members.businessId')
    .select(['sessions.uid', 'sessions.expiresAt', 'users.email', 'members.role'])
    .selectAll('businesses')
    .where('tokenHash', '=', tokenHash),
);

export async function findCaller(database: Database, token: string): Promise<Caller | null> {
  const tokenHash = hashToken(token);
  const [row] = await findSession(database.reader, { tokenHash });
  const now = database.now();
  if (!row || row.expiresAt <= now) return null;

  const { uid, email, role, expiresAt, ...business } = row;
  if (expiresAt < now + SESSION_MS - DAY_MS) {
    // Renewal can wait for the next request: reading must work on a full disk, and during a long import.
    const renewal = database.writer.updateTable('sessions').set({ expiresAt: now + SESSION_MS });
    renewal
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch(() => undefined);
  }
  return { uid, email, tokenHash, membership: role ? { role, business: business as BusinessRow } : null };
}

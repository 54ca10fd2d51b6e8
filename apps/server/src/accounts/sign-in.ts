import { randomUUID } from 'node:crypto';
import type { Credentials, Session } from '@fleet/domain';
import { acceptInvitation, findMembership } from '../business/team';
import type { Connection } from '../db/database';
import { forbiddenByRule, Refusal } from '../errors';
import type { Services } from '../services';
import { checkPassword, hashPassword } from './passwords';
import { openSession } from './sessions';

async function enter(
  db: Connection,
  uid: string,
  { email, inviteCode }: Credentials,
  now: number,
): Promise<Session> {
  if (inviteCode) await acceptInvitation(db, { uid, email }, inviteCode, now);
  const member = await findMembership(db, uid);
  return {
    token: await openSession(db, uid, now),
    uid,
    role: member?.role ?? null,
    businessId: member?.businessId ?? null,
  };
}

export async function signUp({ database }: Services, credentials: Credentials): Promise<Session> {
  const now = database.now();
  const user = {
    uid: randomUUID(),
    email: credentials.email,
    passwordHash: await hashPassword(credentials.password),
    createdAt: now,
  };
  return database.writer.transaction().execute(async (transaction) => {
    const created = await transaction
      .insertInto('users')
      .values(user)
      .onConflict((existing) => existing.column('email').doNothing())
      .returning('uid')
      .executeTakeFirst();
    if (!created)
      throw forbiddenByRule('email_taken', 'This address already has an account. Sign in instead.', 'email');
    return enter(transaction, user.uid, credentials, now);
  });
}

export async function signIn(services: Services, credentials: Credentials, ip: string): Promise<Session> {
  const uid = await checkPassword(services, credentials, ip);
  if (!uid) throw new Refusal(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
  const { writer, now } = services.database;
  return writer.transaction().execute((transaction) => enter(transaction, uid, credentials, now()));
}

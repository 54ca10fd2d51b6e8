import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '@fleet/domain';
import { invalid } from '../errors';
import type { Services } from '../services';
import { hashToken, randomToken } from '../storage/secrets';
import { countAttempt } from './attempts';
import { hashPassword } from './passwords';
import { endSessionsOf } from './sessions';

const CODE_LIFE_MS = HOUR_MS;
const MOST_REQUESTS = 5;
const ANSWER_AFTER_MS = 300;

async function mailResetLink({ database, mailer, publicUrl }: Services, email: string): Promise<void> {
  const user = await database.reader
    .selectFrom('users')
    .select('uid')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) return;
  const code = randomToken();
  const row = { codeHash: hashToken(code), uid: user.uid, expiresAt: database.now() + CODE_LIFE_MS };
  await database.writer.insertInto('resetCodes').values(row).execute();
  await mailer.send({
    to: email,
    subject: 'Choose a new Fleet Manager password',
    paragraphs: [
      'Open this link to choose a new password. It works once, for an hour.',
      `${publicUrl()}/app/reset?code=${code}`,
      `Or enter this code in the app: ${code}`,
      'If you did not ask for this, ignore it: your password stays as it is.',
    ],
  });
}

/** Answers after a fixed wait, however the mail fares, so that nothing shows whether the address has an account. */
export async function requestReset(services: Services, email: string): Promise<void> {
  await countAttempt(services, `reset ${email}`, MOST_REQUESTS);
  const wait = setTimeout(ANSWER_AFTER_MS);
  mailResetLink(services, email).catch((error: unknown) => services.logError('password reset', error));
  await wait;
}

export async function confirmReset(
  { database }: Services,
  { code, password }: { code: string; password: string },
) {
  const passwordHash = await hashPassword(password);
  await database.writer.transaction().execute(async (transaction) => {
    const used = await transaction
      .deleteFrom('resetCodes')
      .where('codeHash', '=', hashToken(code))
      .where('expiresAt', '>', database.now())
      .returning('uid')
      .executeTakeFirst();
    if (!used) throw invalid({ code: 'This code is wrong, used or over an hour old. Ask for a new one.' });
    await transaction.updateTable('users').set({ passwordHash }).where('uid', '=', used.uid).execute();
    await transaction.deleteFrom('resetCodes').where('uid', '=', used.uid).execute();
    await endSessionsOf(transaction, used.uid);
  });
}

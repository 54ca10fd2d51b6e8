import { MINUTE_MS } from '@fleet/domain';
import { sql } from 'kysely';
import { tooOften } from '../errors';
import type { Services } from '../services';

const WINDOW_MS = 15 * MINUTE_MS;

/** Counted in the database, so that all servers share the limit, and before the try, so that parallel ones count. */
export async function countAttempt(
  { database, secrets }: Services,
  subject: string,
  most: number,
): Promise<void> {
  const now = database.now();
  const expired = sql`attempts."expiresAt" <= ${now}`;
  const { tries, expiresAt } = await database.writer
    .insertInto('attempts')
    .values({ subject: secrets.fingerprint(subject), tries: 1, expiresAt: now + WINDOW_MS })
    .onConflict((existing) =>
      existing.column('subject').doUpdateSet({
        tries: sql`case when ${expired} then 1 else attempts.tries + 1 end`,
        expiresAt: sql`case when ${expired} then excluded."expiresAt" else attempts."expiresAt" end`,
      }),
    )
    .returning(['tries', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (tries <= most) return;
  throw tooOften(
    `Too many attempts. Try again in ${Math.ceil((expiresAt - now) / MINUTE_MS)} min.`,
    expiresAt - now,
  );
}

export async function forgetAttempts({ database, secrets }: Services, subjects: string[]): Promise<void> {
  const fingerprints = subjects.map((subject) => secrets.fingerprint(subject));
  await database.writer.deleteFrom('attempts').where('subject', 'in', fingerprints).execute();
}

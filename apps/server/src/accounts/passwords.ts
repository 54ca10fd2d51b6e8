import { hash, verify } from '@node-rs/argon2';
import type { Services } from '../services';
import { countAttempt, forgetAttempts } from './attempts';

const MOST_TRIES_FROM_ONE_ADDRESS = 10;
// Higher, so that a stranger at one address cannot lock the owner out.
const MOST_TRIES_FROM_ANYWHERE = 100;

/** argon2id, with the library's defaults: 19 MiB and two passes, as OWASP advises. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** The user's id if the password is theirs. An unknown e-mail address takes as long as a known one. */
export async function checkPassword(
  services: Services,
  { email, password }: { email: string; password: string },
  ip: string,
): Promise<string | null> {
  const [fromHere, fromAnywhere] = [`password ${email} ${ip}`, `password ${email}`];
  await countAttempt(services, fromHere, MOST_TRIES_FROM_ONE_ADDRESS);
  await countAttempt(services, fromAnywhere, MOST_TRIES_FROM_ANYWHERE);

  const user = await services.database.reader
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) await hashPassword(password);
  if (!user || !(await verify(user.passwordHash, password.normalize('NFKC')))) return null;
  await forgetAttempts(services, [fromHere, fromAnywhere]);
  return user.uid;
}

import { randomInt, randomUUID } from 'node:crypto';
import {
  compactKey,
  DAY_MS,
  INVITATION_DAYS,
  invitationLink,
  toIso,
  type Invitation,
  type Member,
  type Page,
  type PageQuery,
} from '@fleet/domain';
import { endSessionsOf } from '../accounts/sessions';
import { lockBusiness, type Connection } from '../db/database';
import { readPage } from '../db/paging';
import type { Scope, Write } from '../db/scope';
import { forbiddenByRule, invalid } from '../errors';
import type { Services } from '../services';
import { hashToken, type Secrets } from '../storage/secrets';
import type { MemberRow } from './tables';

// No 0, O, 1 or I: the code may be read out over the phone.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const NO_INVITATION = { inviteHash: null, sealedInvite: null };

const codeGroup = () =>
  Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
const hashCode = (code: string) => hashToken(compactKey(code));

export function presentMember(
  { inviteHash, sealedInvite, updatedAt, ...member }: MemberRow,
  secrets: Secrets,
): Member {
  return { ...member, inviteCode: sealedInvite && secrets.unseal(sealedInvite), updatedAt: toIso(updatedAt) };
}

export const listMembers = (scope: Scope, query: PageQuery, secrets: Secrets): Promise<Page<Member>> =>
  readPage(scope, query, {
    rows: scope.from('members').selectAll(),
    order: { by: ['role', 'email', 'id'] },
    present: (row) => presentMember(row, secrets),
  });

export const findMembership = (db: Connection, uid: string) =>
  db.selectFrom('members').select(['businessId', 'role']).where('uid', '=', uid).executeTakeFirst();

/** Inviting an address again replaces its code. */
export async function invite(
  tx: Write,
  { id, email }: { id?: string; email: string },
  secrets: Secrets,
): Promise<string> {
  const known = await tx.from('members').selectAll().where('email', '=', email).executeTakeFirst();
  if (known?.status === 'active')
    throw forbiddenByRule('already_member', 'This person is already in the team.', 'email');

  const code = [codeGroup(), codeGroup(), codeGroup()].join('-');
  const invitation = {
    status: 'invited',
    inviteHash: hashCode(code),
    sealedInvite: secrets.seal(code),
  } as const;
  const memberId = known?.id ?? id ?? randomUUID();
  if (known) await tx.patch('members', memberId, invitation);
  else await tx.insert('members', [{ id: memberId, uid: null, email, role: 'staff', ...invitation }]);
  return memberId;
}

export async function mailInvitation(
  scope: Scope,
  id: string,
  { mailer, secrets, publicUrl }: Services,
): Promise<Invitation> {
  const member = presentMember(await scope.get('members', id), secrets);
  const { email, inviteCode } = member;
  if (!inviteCode) return { ...member, mailed: false };
  const mailed = await mailer.send({
    to: email,
    subject: `Join ${scope.business.name} on Fleet Manager`,
    paragraphs: [
      `You are invited to work with ${scope.business.name}. Open this link within ${INVITATION_DAYS} days:`,
      invitationLink(publicUrl(), email, inviteCode),
      `Or sign up in the app with this address and the invitation code ${inviteCode}`,
    ],
  });
  return { ...member, mailed };
}

export async function acceptInvitation(
  transaction: Connection,
  user: { uid: string; email: string },
  code: string,
  now: number,
) {
  const inviteHash = hashCode(code);
  const invited = await transaction
    .selectFrom('members')
    .select('businessId')
    .where('inviteHash', '=', inviteHash)
    .executeTakeFirst();
  const current = await findMembership(transaction, user.uid);
  // A member who follows their used link again is simply signed in.
  if (current && !invited) return current;
  if (current)
    throw forbiddenByRule('already_member', 'This account already belongs to a business.', 'inviteCode');

  const tx = invited && (await lockBusiness(transaction, invited.businessId, now));
  const joined = await tx
    ?.update('members')
    .set({ uid: user.uid, status: 'active', ...NO_INVITATION })
    .where('inviteHash', '=', inviteHash)
    .where('email', '=', user.email)
    .where('updatedAt', '>', now - INVITATION_DAYS * DAY_MS)
    .returning(['businessId', 'role'])
    .executeTakeFirst();
  if (joined) return joined;
  throw invalid({
    inviteCode: 'This code is wrong, expired or for another e-mail address. Ask the owner for a new one.',
  });
}

export async function removeMember(tx: Write, id: string): Promise<string> {
  const { role, uid } = await tx.get('members', id);
  if (role === 'owner') throw forbiddenByRule('owner_stays', 'The owner cannot be removed.');
  await tx.patch('members', id, { uid: null, status: 'removed', ...NO_INVITATION });
  if (uid) await endSessionsOf(tx.unscoped, uid);
  return id;
}

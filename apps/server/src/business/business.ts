import { randomUUID } from 'node:crypto';
import {
  BUSINESS_DEFAULTS,
  fromBasisPoints,
  toBasisPoints,
  toIso,
  type Business,
  type BusinessPatch,
  type NewBusiness,
} from '@fleet/domain';
import { checkPassword } from '../accounts/passwords';
import { endSessionsOf, type Caller } from '../accounts/sessions';
import type { Connection } from '../db/database';
import { Write, type Scope } from '../db/scope';
import { forbiddenByRule, invalid } from '../errors';
import { nextInvoiceSequence } from '../invoices/queries';
import type { Services } from '../services';
import { businessFolder } from '../storage/files';
import { findMembership } from './team';

export async function readBusiness(scope: Scope): Promise<Business> {
  const { defaultVatBp, createdAt, updatedAt, clock, longestBookingMs, ...profile } = scope.business;
  return {
    ...profile,
    defaultVatRate: fromBasisPoints(defaultVatBp),
    nextInvoiceNumber: await nextInvoiceSequence(scope),
    createdAt: toIso(createdAt),
    updatedAt: toIso(updatedAt),
  };
}

export async function createBusiness(
  transaction: Connection,
  owner: Caller,
  given: NewBusiness,
  now: number,
) {
  if (await findMembership(transaction, owner.uid)) {
    throw forbiddenByRule('already_member', 'This account already belongs to a business.');
  }
  const { id = randomUUID(), defaultVatRate, ...profile } = { ...BUSINESS_DEFAULTS, ...given };
  const times = { createdAt: now, updatedAt: now, clock: now, longestBookingMs: 0 };
  const business = {
    ...profile,
    ...times,
    id,
    ownerUid: owner.uid,
    defaultVatBp: toBasisPoints(defaultVatRate),
  };
  await transaction.insertInto('businesses').values(business).execute();

  const { uid, email } = owner;
  await new Write(transaction, business, now, null).insert('members', [
    { id: randomUUID(), uid, email, role: 'owner', status: 'active', inviteHash: null, sealedInvite: null },
  ]);
  return id;
}

export async function editBusiness(tx: Write, { defaultVatRate, ...profile }: BusinessPatch): Promise<void> {
  const changesCurrency = profile.currency !== undefined && profile.currency !== tx.business.currency;
  if (changesCurrency && (await tx.from('bookings').select('id').limit(1).executeTakeFirst())) {
    throw forbiddenByRule(
      'currency_locked',
      'The currency cannot change once there is a booking.',
      'currency',
    );
  }
  const vat = defaultVatRate === undefined ? {} : { defaultVatBp: toBasisPoints(defaultVatRate) };
  await tx.patchBusiness({ ...profile, ...vat, updatedAt: tx.business.clock });
}

/** The accounts stay, with no business; the staff's sessions end, so that their phones let go of the data. */
export async function deleteBusiness(
  services: Services,
  id: string,
  owner: { email: string; password: string },
  ip: string,
) {
  if (!(await checkPassword(services, owner, ip))) throw invalid({ password: 'This password is wrong.' });
  await services.database.write(id, async (tx) => {
    const staff = await tx.from('members').select('uid').where('role', '=', 'staff').execute();
    for (const { uid } of staff) if (uid) await endSessionsOf(tx.unscoped, uid);
    await tx.unscoped.deleteFrom('businesses').where('id', '=', id).execute();
  });
  await services.files.remove(businessFolder(id));
}

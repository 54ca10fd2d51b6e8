// The cars and people that rentals name. Each is asked for once.
import { GETAROUND } from '@fleet/domain';
import type { Scope, Write } from '../../db/scope';
import type { Secrets } from '../../storage/secrets';
import { PERSON_DETAILS } from '../reconcile/client-matcher';
import { holdersOf } from '../reconcile/queries';
import type { PersonUpdate } from '../rental';
import type { HeardRecordRow } from '../tables';
import { heardRecords, keepRecord, updateUsers } from './heard';
import type { CarReply, RentalReply, UserReply } from './replies';
import { recordTask, type Place, type Task } from './tasks';
import { toCar, toPerson, type RentalFacts } from './to-rental';

const bodyOf = <Body>(row: HeardRecordRow | undefined) => JSON.parse(row?.body ?? 'null') as Body | null;

export async function partiesOf(scope: Scope, rentals: readonly RentalFacts[], place: Place) {
  const named = rentals.flatMap(({ details }) => details ?? []);
  const userIds = named.map((details) => details.user_id);
  const cars = await heardRecords(
    scope,
    'car',
    named.map((details) => details.car_id),
  );
  const users = await heardRecords(scope, 'user', userIds);
  const holders = await holdersOf(scope, GETAROUND, userIds);

  // An erased person's past rentals stay nameless, even those read later. A new one starts a fresh client.
  const erasedClientOf = ({ user_id: userId, ends_at: end }: RentalReply) => {
    const user = users.get(userId);
    return (end <= (user?.erasedAt ?? 0) && user?.erasedClientId) || undefined;
  };
  const missingFor = ({ details, appliedUserId }: RentalFacts): Task[] => {
    if (!details) return [];
    const { car_id: carId, user_id: userId } = details;
    const [user, holder] = [users.get(userId), holders.get(userId)];
    // Details are dropped once applied, so a person whose client was deleted is asked for again.
    const hasUser = user?.body || erasedClientOf(details) || (user && (holder || appliedUserId === userId));
    return [
      ...(cars.has(carId) ? [] : [recordTask('car', carId, place)]),
      ...(hasUser ? [] : [recordTask('user', userId, place)]),
    ];
  };
  return {
    missing: rentals.flatMap(missingFor),
    areKnown: (facts: RentalFacts) => missingFor(facts).length === 0,
    of: (details: RentalReply) => ({
      erasedClientId: erasedClientOf(details),
      car: toCar(details.car_id, bodyOf<CarReply>(cars.get(details.car_id))),
      person: toPerson(
        details.user_id,
        bodyOf<UserReply>(users.get(details.user_id)),
        scope.business.country,
      ),
    }),
  };
}

/** The people whose details have been read and not yet applied. */
export async function unappliedPeople(scope: Scope, secrets: Secrets) {
  const rows = await scope
    .from('getaroundRecords')
    .selectAll()
    .where('kind', '=', 'user')
    .where('body', 'is not', null)
    .execute();
  return rows.map((row) => {
    const user = bodyOf<UserReply>(row);
    const seen = JSON.parse(row.seen ?? '{}') as Record<string, string>;
    const update: PersonUpdate = {
      person: toPerson(row.id, user, scope.business.country),
      cameFromPlatform: (field, value) => user !== null && seen[field] === secrets.fingerprint(value),
    };
    return { id: row.id, ...update };
  });
}

/** Keeps only fingerprints of what was applied. With `all`, also drops the people whom no client came of. */
export async function dropAppliedPeople(
  tx: Write,
  secrets: Secrets,
  people: Awaited<ReturnType<typeof unappliedPeople>>,
  all: boolean,
): Promise<void> {
  const holders = await holdersOf(
    tx,
    GETAROUND,
    people.map(({ id }) => id),
  );
  for (const { id, person } of people) {
    const holder = holders.get(id);
    if (!holder && !all) continue;
    const fingerprints = PERSON_DETAILS.map((field) => [field, secrets.fingerprint(person[field] ?? '')]);
    const seen = holder ? JSON.stringify(Object.fromEntries(fingerprints)) : null;
    await updateUsers(tx).set({ body: null, seen }).where('id', '=', id).execute();
  }
}

/** For an erasure. `recordId` is the client who held each id. */
export async function forgetDrivers(tx: Write, drivers: readonly { externalId: string; recordId: string }[]) {
  for (const { externalId, recordId } of drivers) {
    await keepRecord(tx, 'user', externalId, null);
    await updateUsers(tx)
      .set({ seen: null, erasedClientId: recordId, erasedAt: tx.now })
      .where('id', '=', externalId)
      .execute();
    await tx
      .deleteFrom('getaroundTasks')
      .where('kind', '=', 'user')
      .where('subject', '=', externalId)
      .execute();
  }
  // Anyone read but not yet matched might be the same person, and can be read again.
  const matched = tx.from('clientExternalIds').select('externalId').where('source', '=', GETAROUND);
  await updateUsers(tx)
    .set({ body: null })
    .where('body', 'is not', null)
    .where('id', 'not in', matched)
    .execute();
}

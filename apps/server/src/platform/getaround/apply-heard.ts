// Applies every rental that has been read in full.
import { DAY_MS, GETAROUND } from '@fleet/domain';
import { inBatches } from '../../db/batches';
import type { Write } from '../../db/scope';
import type { Secrets } from '../../storage/secrets';
import { loadConnection } from '../connection-queries';
import { applyRentals, type Applied } from '../reconcile/apply';
import { CROWDED_OUT } from '../reconcile/crowding';
import { isLongOver, type PlatformRental, type UnreadableRental } from '../rental';
import type { HeardRentalRow } from '../tables';
import { historyStart } from './agenda';
import { factsOf } from './heard';
import { dropAppliedPeople, partiesOf, unappliedPeople } from './parties';
import { queueTasks, STAGE } from './tasks';
import { paymentsSince, toRental, type RentalFacts } from './to-rental';

/** After this, only an invoice, a handover or an event reopens a rental that was never picked up. */
const WATCHED_AFTER_END_MS = 30 * DAY_MS;

function standingOf({ progress, cancelled, end }: PlatformRental, now: number): HeardRentalRow['standing'] {
  const mayYetStart = progress === 'confirmed' && !cancelled && end > now - WATCHED_AFTER_END_MS;
  return progress === 'active' || mayYetStart ? 'watched' : 'settled';
}

async function readInFull(tx: Write) {
  const tasks = await tx.from('getaroundTasks').select(['kind', 'rentalId', 'at', 'notBefore']).execute();
  const unfinished = new Set(tasks.map((task) => task.rentalId));
  const invoicesUnreadUntil = tasks
    .filter(({ kind, notBefore }) => (kind === 'invoice' || kind === 'invoiceList') && notBefore <= tx.now)
    .reduce((latest, task) => Math.max(latest, task.at), 0);
  // With no return, only invoices can say what became of an old rental.
  const awaitsInvoices = ({ details, dropOff, cancelled }: RentalFacts) =>
    details &&
    !dropOff &&
    !cancelled &&
    isLongOver(details.ends_at, tx.now) &&
    invoicesUnreadUntil > Math.min(details.booked_at ?? Infinity, details.starts_at);

  const pending = await tx
    .from('getaroundRentals')
    .selectAll()
    .where('pending', '=', 1)
    .orderBy('endAt')
    .execute();
  const ready = pending
    .filter((row) => !unfinished.has(row.id))
    .map((row) => ({ id: row.id, facts: factsOf(row), standing: row.standing }))
    .filter(({ facts, standing }) => standing === 'beforeHistory' || !awaitsInvoices(facts));
  return { ready, nothingQueued: tasks.length === 0 };
}

type Heard = Awaited<ReturnType<typeof readInFull>>['ready'][number];

const settle = (tx: Write, applied: readonly Heard[]) =>
  inBatches(applied, async (batch) => {
    for (const { id, facts, standing } of batch) {
      await tx.patch('getaroundRentals', id, { pending: 0, standing, facts: JSON.stringify(facts) });
    }
  });

export async function applyHeard(
  tx: Write,
  secrets: Secrets,
  setAside: UnreadableRental[],
): Promise<Applied> {
  const connection = await loadConnection(tx);
  const includesVat = connection.pricesIncludeVat === 1;
  const { ready, nothingQueued } = await readInFull(tx);
  const isWanted = ({ standing }: Heard) => standing !== 'beforeHistory';
  const parties = await partiesOf(
    tx,
    ready.filter(isWanted).map(({ facts }) => facts),
    { stage: STAGE.history, at: 0 },
  );
  await queueTasks(tx, parties.missing);
  const complete = ready.filter((heard) => !isWanted(heard) || parties.areKnown(heard.facts));

  const rentals: PlatformRental[] = [];
  const unreadable = [...setAside];
  for (const heard of complete.filter(isWanted)) {
    const { id: externalId, facts } = heard;
    const { details, problem } = facts;
    if (problem && !(details && facts.cancelled)) {
      unreadable.push({ externalId, reason: problem });
    } else if (details) {
      const rental = toRental(
        { ...facts, details },
        { externalId, includesVat, ...parties.of(details) },
        tx.now,
      );
      rentals.push(rental);
      heard.standing = standingOf(rental, tx.now);
      facts.appliedUserId = details.user_id;
    }
  }
  const since = historyStart(tx, connection);
  const unbooked = complete
    .filter(({ facts }) => facts.invoices && !facts.appliedUserId)
    .map(({ id, facts }) => ({ externalId: id, payments: paymentsSince(since, facts, tx.now) }));

  const people = await unappliedPeople(tx, secrets);
  const applied = await applyRentals(tx, {
    platform: GETAROUND,
    via: 'api',
    rentals,
    unreadable,
    unbooked,
    people,
  });
  // These stay pending, so that they come in once there is room.
  const crowdedOut = new Set(
    applied.outcomes.filter(({ reason }) => reason === CROWDED_OUT).map(({ externalId }) => externalId),
  );
  await settle(
    tx,
    complete.filter(({ id }) => !crowdedOut.has(id)),
  );
  await dropAppliedPeople(tx, secrets, people, nothingQueued && parties.missing.length === 0);
  return applied;
}

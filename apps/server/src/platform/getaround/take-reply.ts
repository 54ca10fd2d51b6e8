// Stores one reply and queues the requests that follow from it.
import { DAY_MS } from '@fleet/domain';
import type { Write } from '../../db/scope';
import { loadConnection } from '../connection-queries';
import type { TaskKind } from '../tables';
import { historyStart, queueInvoicesSince, RECENT_MS, SEARCH_BACK_MS } from './agenda';
import { NOT_UNDERSTOOD, PlatformFailure, type Reply } from './client';
import { partiesOf } from './parties';
import { factsOf, hear, heardRecords, keepRecord, unreadRental } from './heard';
import * as replies from './replies';
import {
  finishTask,
  isList,
  queueTasks,
  recordTask,
  STAGE,
  type ListKind,
  type Place,
  type Task,
} from './tasks';

interface Taking {
  tx: Write;
  task: Task;
  reply: Reply;
  /** Looks for the pick-up of every unfinished rental, not only of those about to start. */
  thorough: boolean;
}

const PICK_UP_EARLY_MS = 2 * DAY_MS;
/** Far more than four weeks can fill. It ends a list whose pages lead in a circle. */
const MOST_PAGES = 500;

/** Those that are new to us, or that could never be read. */
async function queueUnknownRentals(tx: Write, ids: readonly string[], place: Place) {
  const rows = await tx.findAll('getaroundRentals', ids);
  const known = new Set(rows.map((row) => row.id));
  const unknown = ids.filter((id) => !known.has(id));
  const neverRead = rows.filter((row) => row.endAt === null && (!row.pending || place.stage <= STAGE.search));
  await tx.insert('getaroundRentals', unknown.map(unreadRental));
  await queueTasks(
    tx,
    [...unknown, ...neverRead.map(({ id }) => id)].map((id) => recordTask('rental', id, place)),
  );
  return rows;
}

async function takeList({ tx, task, reply }: Taking, kind: ListKind): Promise<void> {
  const listsHandovers = kind === 'pickUpList' || kind === 'dropOffList';
  // The handover lists only save time, so the import works without them.
  if (listsHandovers && !reply.found) return;
  const ids =
    reply.found && (listsHandovers ? replies.handoverList : replies.idList).safeParse(reply.body).data;
  if (!ids) throw new PlatformFailure(NOT_UNDERSTOOD);
  const pagesRead = Number(task.subject) + 1;
  if (reply.next && ids.length > 0 && pagesRead < MOST_PAGES) {
    await queueTasks(tx, [{ ...task, address: reply.next, subject: String(pagesRead) }]);
  }

  if (kind === 'invoiceList') {
    const known = await heardRecords(tx, 'invoice', ids);
    const place = { stage: STAGE.history, at: task.at };
    return queueTasks(
      tx,
      ids.filter((id) => !known.has(id)).map((id) => recordTask('invoice', id, place)),
    );
  }
  const historyStage = task.at > tx.now - SEARCH_BACK_MS ? STAGE.search : STAGE.history;
  const place = { stage: task.stage === STAGE.freshList ? STAGE.fresh : historyStage, at: task.at };
  const known = await queueUnknownRentals(tx, ids, place);
  if (!listsHandovers) return;

  const handover = kind === 'pickUpList' ? 'pickUp' : 'dropOff';
  const news = known.filter((row) => {
    const facts = factsOf(row);
    return !row.pending && row.standing !== 'beforeHistory' && !facts[handover] && !facts.dropOff;
  });
  // The rental itself is read first, so that it is never settled on stale dates.
  const first = { ...place, at: place.at + 1 };
  await queueTasks(
    tx,
    news.flatMap(({ id }) => [recordTask('rental', id, first), recordTask(handover, id, place)]),
  );
}

async function takeRental({ tx, task, reply, thorough }: Taking): Promise<void> {
  const id = task.subject;
  if (!reply.found) return void (await hear(tx, id, () => ({ gone: true, problem: undefined })));
  const { data: details, error } = replies.rentalReply.safeParse(reply.body);
  if (error) return void (await hear(tx, id, () => ({ problem: replies.whyUnreadable(error) })));

  const facts = await hear(tx, id, () => ({ details, gone: false, problem: undefined }));
  const connection = await loadConnection(tx);
  if (!facts.appliedUserId) {
    const isWanted = details.ends_at >= historyStart(tx, connection);
    if (!isWanted || !facts.dropOff)
      await tx.patch('getaroundRentals', id, { standing: isWanted ? 'watched' : 'beforeHistory' });
    if (!isWanted) return;
  }

  const named = task.stage === STAGE.event;
  const isHistory = !named && !facts.appliedUserId && details.ends_at < tx.now - RECENT_MS;
  // A little later than the rental, so that it is finished before the next one is begun.
  const place = isHistory
    ? { stage: STAGE.history, at: details.ends_at }
    : { stage: Math.min(task.stage, STAGE.fresh), at: task.at + 1 };
  const mayBeOut = thorough || named || details.starts_at < tx.now + PICK_UP_EARLY_MS;
  const handover = facts.pickUp ? 'dropOff' : 'pickUp';
  const { missing } = await partiesOf(tx, [facts], place);
  const looks = !facts.dropOff && (mayBeOut || facts.pickUp);
  await queueTasks(tx, looks ? [...missing, recordTask(handover, id, place)] : missing);
  await queueInvoicesSince(tx, connection, Math.min(details.booked_at ?? Infinity, details.starts_at));
}

async function takeHandover({ tx, task, reply }: Taking, handover: 'pickUp' | 'dropOff'): Promise<void> {
  const { data } = replies.handoverReply.safeParse(reply.body);
  const problem = reply.found && !data && 'Getaround’s record of its pick-up or return could not be read.';
  const news = problem ? { problem } : reply.found ? { [handover]: data } : {};
  const facts = await hear(tx, task.subject, () => news);
  const hasBegun = facts.pickUp ?? (facts.details?.starts_at ?? Infinity) < tx.now;
  if (handover === 'pickUp' && hasBegun && !facts.dropOff) {
    await queueTasks(tx, [recordTask('dropOff', task.subject, task)]);
  }
}

async function takeInvoice({ tx, task, reply }: Taking): Promise<void> {
  const rentalId = reply.found && replies.invoiceSubject.safeParse(reply.body).data?.product_id;
  // Left unrecorded, it is asked for again when it is next listed.
  if (!rentalId) return;
  await keepRecord(tx, 'invoice', task.subject, null);
  await queueUnknownRentals(tx, [rentalId], { stage: STAGE.history, at: task.at - 1 });
  const invoice = replies.invoiceReply.safeParse(reply.body).data ?? null;
  await hear(tx, rentalId, ({ invoices }) => ({ invoices: { ...invoices, [task.subject]: invoice } }));
}

/** A car or person that cannot be read does not cost us the rental. */
function takeParty({ tx, task, reply }: Taking, kind: 'car' | 'user'): Promise<void> {
  const schema = kind === 'car' ? replies.carReply : replies.userReply;
  return keepRecord(
    tx,
    kind,
    task.subject,
    JSON.stringify((reply.found && schema.safeParse(reply.body).data) || null),
  );
}

export async function takeReply(taking: Taking): Promise<void> {
  const kind: TaskKind = taking.task.kind;
  if (!(await finishTask(taking.tx, taking.task))) return;
  if (isList(kind)) await takeList(taking, kind);
  else if (kind === 'rental') await takeRental(taking);
  else if (kind === 'invoice') await takeInvoice(taking);
  else if (kind === 'car' || kind === 'user') await takeParty(taking, kind);
  else await takeHandover(taking, kind);
}

// The questions that an import left on its rentals.
import { platformName } from '@fleet/domain';
import { readInBatches } from '../../db/batches';
import type { Scope, Write } from '../../db/scope';
import { namedBookings } from '../joins/queries';
import {
  DISPUTES,
  drives,
  linksByExternalId,
  saveLink,
  toLink,
  type Dispute,
  type Link,
  type Question,
} from '../links';
import type { Wording } from '../reconcile/wording';
import type { Asked } from './asked';
import { disputeAbout } from './disputes';
import { DOUBTS } from './doubts';
import { changeBooking, choice, isOldHistory, whoAndWhen, type Matter } from './matter';

const isDispute = (question: Question): question is Dispute => DISPUTES.some((field) => field === question);

async function withdraw(tx: Write, { platform, externalId }: Link, question: Question): Promise<void> {
  for (const link of await linksByExternalId(tx, platform, [externalId])) {
    await saveLink(tx, { ...link, questions: link.questions.filter((other) => other !== question) });
  }
}

export async function questionMatters(scope: Scope, wording: Wording): Promise<Matter[]> {
  const links = (
    await scope.from('platformRentals').selectAll().where('questions', 'is not', null).execute()
  ).map(toLink);
  const bookings = await readInBatches(
    links.map((link) => link.bookingId),
    (ids) => namedBookings(scope).where('bookings.id', 'in', ids).execute(),
  );
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));

  const matters: Matter[] = [];
  for (const link of links) {
    const booking = byId.get(link.bookingId);
    if (!booking || !drives(link, booking)) continue;
    const { id: bookingId, clientId, vehicleId, startAt: at } = booking;
    const source = platformName(link.platform);
    const rental = `${wording.plateOf(vehicleId)}, ${whoAndWhen(booking, wording)}.`;
    for (const question of link.questions) {
      const answer: Asked['answer'] = (option, changes) =>
        choice(option, async (tx) => {
          if (changes) await changeBooking(tx, bookingId, changes);
          await withdraw(tx, link, question);
        });
      const asked = { scope, link, booking, wording, source, rental, answer };
      const body = await (isDispute(question) ? disputeAbout(question, asked) : DOUBTS[question](asked));
      if (!body) continue;
      const group = isOldHistory(booking, scope) ? body.group : undefined;
      matters.push({ ...body, id: `${question}_${bookingId}`, at, bookingId, clientId, vehicleId, group });
    }
  }
  return matters;
}

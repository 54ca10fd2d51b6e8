import { canCancel, platformName } from '@fleet/domain';
import type { Scope } from '../../db/scope';
import { joinBookings } from '../joins/join';
import { decideOverlap, overlapsOf, type NamedBooking, type Overlap } from '../joins/queries';
import { whyNotJoinable } from '../joins/rules';
import type { Wording } from '../reconcile/wording';
import { changeBooking, choice, isOldHistory, whoAndWhen, type Choice, type Matter } from './matter';

const TWINS: Matter['group'] = {
  id: 'twins',
  labels: { same_rental: 'Join them all' },
  words: (count) => ({
    title: `${count} rentals seem to be recorded twice`,
    explanation:
      'Each has the vehicle, the client and about the dates of an imported rental. Joining keeps your notes, inspections and invoices, and can be undone.',
  }),
};

const OLD_OVERLAPS: Matter['group'] = {
  id: 'old-overlaps',
  labels: { keep_both: 'Leave them as they are' },
  words: (count) => ({
    title: `${count} overlaps in old history`,
    explanation:
      'These rentals ended over a month ago. If you leave them, both of each pair keep their badge and count in revenue.',
  }),
};

const originOf = ({ platform }: NamedBooking) => (platform ? platformName(platform) : 'typed here');

function choicesFor({ pair, ours, theirs, likelyTwins }: Overlap): Choice[] {
  const join: Choice = {
    choice: 'same_rental',
    label: 'Same rental',
    tone: likelyTwins ? 'primary' : 'neutral',
    carryOut: async (tx) => ({ joinIds: [(await joinBookings(tx, ours.id, theirs.id)).joinId] }),
  };
  const cancel = (name: string, booking: NamedBooking) => {
    const whose = booking.platform ? `${platformName(booking.platform)} ${booking.externalId}` : 'ours';
    const cancelIt = choice([name, `Cancel ${whose}`, 'danger'], (tx) =>
      changeBooking(tx, booking.id, { status: 'cancelled' }),
    );
    // An invoiced booking is cancelled from its own page, which offers to void the invoice.
    return canCancel(booking.status) && !booking.invoiceId && !likelyTwins ? [cancelIt] : [];
  };
  return [
    ...(whyNotJoinable(ours, theirs) ? [] : [join]),
    choice(['keep_both', 'Keep both', 'neutral'], (tx) => decideOverlap(tx, pair, 'keep_both')),
    ...cancel('cancel_ours', ours),
    ...cancel('cancel_theirs', theirs),
  ];
}

export async function overlapMatters(scope: Scope, wording: Wording): Promise<Matter[]> {
  const open = (await overlapsOf(scope)).filter((overlap) => !overlap.accepted);
  return open.map((overlap) => {
    const { pair, ours, theirs, likelyTwins } = overlap;
    const isOld = isOldHistory(ours, scope) && isOldHistory(theirs, scope);
    return {
      id: `conflict_${pair}`,
      kind: 'conflict',
      at: theirs.startAt,
      bookingId: theirs.id,
      otherId: ours.id,
      vehicleId: theirs.vehicleId,
      choices: choicesFor(overlap),
      group: likelyTwins ? TWINS : isOld ? OLD_OVERLAPS : undefined,
      words: () => ({
        title: likelyTwins
          ? 'Is this one rental, recorded twice?'
          : `${wording.plateOf(theirs.vehicleId)} is booked twice`,
        explanation:
          [theirs, ours]
            .map((side) => `${whoAndWhen(side, wording)} (${originOf(side)})`)
            .join(' overlaps ') + '.',
      }),
    };
  });
}

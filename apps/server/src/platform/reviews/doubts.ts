// Rentals whose fate the platform does not tell. Each question lapses once the booking has moved on.
import { canCancel, isEarning, isUnfinished, isUpcoming, type BookingStatus } from '@fleet/domain';
import type { Dispute, Question } from '../links';
import type { Asked, Body } from './asked';

const becomes = (status: BookingStatus) => ({ status });

type Asker = (asked: Asked) => Body | false | Promise<Body | false>;

export const DOUBTS: Record<Exclude<Question, Dispute>, Asker> = {
  cancelled_but_driven: ({ link, booking, source, rental, answer }) =>
    !isEarning(booking.status) && {
      kind: 'cancelled_but_driven',
      choices: [
        answer(['took_place', 'It took place', 'primary'], becomes(link.last.progress)),
        answer(['keep', `Leave it ${booking.status}`, 'neutral']),
      ],
      words: () => ({
        title: 'A cancelled rental was driven',
        explanation: `${rental} It is ${booking.status} here, but ${source} says that the car was taken.`,
      }),
    },
  missing_rental: ({ booking, source, rental, answer }) =>
    isUnfinished(booking.status) && {
      kind: 'missing_rental',
      choices: [
        canCancel(booking.status)
          ? answer(['cancel', 'Cancel it', 'danger'], becomes('cancelled'))
          : answer(['returned', 'The car is back', 'primary'], becomes('completed')),
        answer(['keep', 'Keep it', 'neutral']),
      ],
      words: () => ({
        title: `${source} no longer has this rental`,
        explanation: `${rental} It may have been cancelled there.`,
      }),
    },
  not_returned: ({ booking, source, rental, answer }) =>
    booking.status === 'active' && {
      kind: 'not_returned',
      choices: [
        answer(['returned', 'The car is back', 'primary'], becomes('completed')),
        answer(['keep', 'It is still out', 'neutral']),
      ],
      words: () => ({
        title: 'Is this car back?',
        explanation: `${rental} It ended over two days ago, and ${source} shows no return.`,
      }),
      group: {
        id: 'old-not-returned',
        labels: { returned: 'All came back', keep: 'Leave them active' },
        words: (count) => ({
          title: `${count} old rentals show no return`,
          explanation:
            'They were picked up and ended over a month ago. Their vehicles show as rented until you decide.',
        }),
      },
    },
  unconfirmed_rental: ({ booking, source, rental, answer }) =>
    isUpcoming(booking.status) && {
      kind: 'unconfirmed_rental',
      choices: [
        answer(['took_place', 'It took place', 'primary'], becomes('completed')),
        answer(['cancel', 'It was cancelled', 'danger'], becomes('cancelled')),
      ],
      words: () => ({
        title: 'Did this rental take place?',
        explanation: `${rental} ${source} shows no pick-up, return or payment, so it earns nothing until you decide.`,
      }),
      group: {
        id: 'old-unconfirmed',
        labels: { took_place: 'All took place', cancel: 'All were cancelled' },
        words: (count) => ({
          title: `Did ${count} old rentals take place?`,
          explanation:
            'They ended over a month ago with no pick-up, return or payment on record, and earn nothing until you decide.',
        }),
      },
    },
  do_not_rent: async ({ scope, booking, source, rental, answer }) =>
    isUnfinished(booking.status) &&
    Boolean((await scope.find('clients', booking.clientId))?.doNotRent) && {
      kind: 'do_not_rent',
      choices: [
        ...(canCancel(booking.status)
          ? [answer(['cancel', 'Cancel it here', 'danger'], becomes('cancelled'))]
          : []),
        answer(['keep', 'Allow this rental', 'neutral']),
      ],
      words: () => ({
        title: 'Booked by a client marked “do not rent”',
        explanation: `${rental} Cancelling it here does not cancel it on ${source}.`,
      }),
    },
};

import { overlapMessage, type Booking, type InspectionKind } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGoAhead } from '@/components/clients/useGoAhead';
import { useDialogs } from '@/components/kit/useDialogs';
import { useCached, useCachedRecord } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useWrites } from '@/hooks/useWrites';
import { bookingsInTheWay } from './availability';

type Action = 'confirm' | 'cancel' | 'delete';

/** What can be done to a booking, each with the question it needs. */
export function useBookingActions(booking: Booking) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const mayGoAhead = useGoAhead();
  const format = useFormat();
  const { update, remove } = useWrites();
  const { call } = useOnline();
  const bookings = useCached('bookings');
  const plate = useCachedRecord('vehicles', booking.vehicleId)?.plate;
  const [busy, setBusy] = useState<Action | null>(null);
  const { id, invoice } = booking;

  async function run(action: Action, work: () => Promise<unknown>): Promise<boolean> {
    setBusy(action);
    const worked = await dialogs.attempt(work);
    setBusy(null);
    return worked;
  }

  const inspect = (kind: InspectionKind) => navigation.navigate('Inspection', { bookingId: id, kind });

  async function askHowToCancel() {
    const isImported = booking.source === 'platform';
    const message = [
      'The vehicle becomes free for these dates.',
      isImported && 'The rental is not cancelled on the platform.',
      invoice && `It has invoice ${invoice.number}.`,
    ];
    const choices = invoice
      ? ([
          { value: 'void', label: 'Cancel and void the invoice', variant: 'danger' },
          { value: 'only', label: 'Cancel and keep the invoice', variant: 'secondary' },
        ] as const)
      : ([{ value: 'only', label: 'Cancel booking', variant: 'danger' }] as const);
    return dialogs.choose<'void' | 'only'>({
      title: 'Cancel this booking?',
      message: message.filter(Boolean).join(' '),
      choices,
      cancelLabel: 'Keep booking',
    });
  }

  return {
    busy,
    edit: () => navigation.navigate('BookingForm', { id }),
    giveBack: () => inspect('return'),

    /** Also reinstates a cancelled booking, if its vehicle is still free. */
    confirm: () =>
      run('confirm', async () => {
        const [inTheWay] = booking.status === 'cancelled' ? bookingsInTheWay(bookings.values(), booking) : [];
        if (inTheWay) throw new Error(overlapMessage(inTheWay, format.timeZone, plate));
        await update('bookings', booking, { status: 'confirmed' });
      }),

    async start() {
      if (await mayGoAhead(booking, 'Start')) inspect('checkout');
    },

    async cancel() {
      const choice = await askHowToCancel();
      if (!choice) return;
      await run('cancel', async () => {
        await update('bookings', booking, { status: 'cancelled' });
        if (choice !== 'void' || !invoice) return;
        const what = 'The booking is cancelled, but voiding its invoice';
        await call('PATCH', `/invoices/${invoice.id}`, { body: { status: 'void' }, kind: 'invoices', what });
      });
    },

    async delete() {
      const isSure = await dialogs.confirm({
        title: 'Delete this booking?',
        message:
          'It leaves the calendar, the client’s history and the revenue, with its inspections. This cannot be undone.',
        confirmLabel: 'Delete',
        danger: true,
      });
      if (isSure && (await run('delete', () => remove('bookings', id)))) navigation.goBack();
    },
  };
}
export type BookingActions = ReturnType<typeof useBookingActions>;

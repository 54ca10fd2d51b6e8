import type { Booking, Invoice } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { Button, type ButtonProps } from '../kit/Button';
import { Text } from '../kit/Text';
import { useDialogs } from '../kit/useDialogs';

const what = 'Numbering an invoice';

export function CreateInvoiceButton({
  booking,
  variant,
}: { booking: Booking } & Pick<ButtonProps, 'variant'>) {
  const navigation = useNavigation();
  const { choose, attempt } = useDialogs();
  const { get, call } = useOnline();
  const { online } = useSyncStatus();
  const [busy, setBusy] = useState(false);

  /** Null if the user backs out. */
  async function isAlreadyPaid(): Promise<boolean | null> {
    const { items } = await get<{ items: Invoice[] }>('/invoices', {
      query: { bookingId: booking.id },
      what,
    });
    const voided = items.find(({ status, wasPaid }) => status === 'void' && wasPaid);
    if (!voided) return false;
    return choose({
      title: 'Is the new invoice already paid?',
      message: `${voided.number} was marked paid before it was voided.`,
      choices: [
        { value: true, label: 'Already paid' },
        { value: false, label: 'Not paid yet', variant: 'secondary' },
      ],
    });
  }

  async function create() {
    setBusy(true);
    await attempt(async () => {
      const paid = await isAlreadyPaid();
      if (paid === null) return;
      const path = `/bookings/${booking.id}/invoice`;
      const { id } = await call<Invoice>('POST', path, { body: { paid }, kind: 'invoices', what });
      navigation.navigate('Invoice', { id });
    });
    setBusy(false);
  }

  return (
    <>
      {!online && (
        <Text variant="caption" tone="warning" className="text-center">
          {what} needs a connection.
        </Text>
      )}
      <Button label="Create invoice" icon="receipt-outline" variant={variant} busy={busy} onPress={create} />
    </>
  );
}

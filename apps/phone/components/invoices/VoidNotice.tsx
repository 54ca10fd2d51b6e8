import { canInvoice, type Invoice } from '@fleet/domain';
import { useRecord } from '@/hooks/useRecord';
import { Notice } from '../kit/Notice';
import { CreateInvoiceButton } from './CreateInvoiceButton';

const VOID = 'This invoice is void. It keeps its number, and nothing is due on it.';

/** Says what became of a void invoice's rental, and offers to bill it again. */
export function VoidNotice({ invoice }: { invoice: Invoice }) {
  const { record: booking } = useRecord('bookings', invoice.bookingId);
  const replacement = booking?.invoice?.id === invoice.id ? null : booking?.invoice;
  if (replacement) return <Notice kind="warning" message={`${VOID} ${replacement.number} replaces it.`} />;
  if (!booking || !canInvoice(booking.status)) return <Notice kind="warning" message={VOID} />;
  return (
    <>
      <Notice kind="warning" message={`${VOID} Correct the booking or the client, then create a new one.`} />
      <CreateInvoiceButton booking={booking} variant="secondary" />
    </>
  );
}

import { canInvoice, type Booking } from '@fleet/domain';
import { usePagedList } from '@/hooks/usePagedList';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { CreateInvoiceButton } from './CreateInvoiceButton';
import { InvoiceCard } from './InvoiceCard';

/** Invoicing is then the page's main action, and its button stands in the footer. */
export const isInvoiceNextStep = ({ status, invoice }: Booking) => status === 'completed' && !invoice;

/** A booking's invoices, void ones included. */
export function BookingInvoices({ booking }: { booking: Booking }) {
  const { items } = usePagedList('invoices', { bookingId: booking.id });
  const { invoice } = booking;
  const canCreate = canInvoice(booking.status) && !invoice && !isInvoiceNextStep(booking);
  if (items.length === 0 && !invoice && !canCreate) return null;
  return (
    <Section icon="receipt-outline" title={items.length > 1 ? 'Invoices' : 'Invoice'}>
      {items.map((item) => (
        <InvoiceCard key={item.id} invoice={item} />
      ))}
      {invoice && items.length === 0 && <Text tone="neutral">Invoiced as {invoice.number}.</Text>}
      {canCreate && <CreateInvoiceButton booking={booking} variant="secondary" />}
    </Section>
  );
}

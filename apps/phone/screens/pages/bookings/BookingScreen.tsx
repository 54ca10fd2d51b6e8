import { isUpcoming, type Booking } from '@fleet/domain';
import { CancelAndDelete, nextStepOf } from '@/components/bookings/BookingButtons';
import {
  AmountsCard,
  BookingWarnings,
  DetailsCard,
  PartiesCard,
  PeriodCard,
} from '@/components/bookings/BookingSections';
import { useBookingActions } from '@/components/bookings/useBookingActions';
import { ClientWarnings } from '@/components/clients/ClientWarnings';
import { BookingInspections } from '@/components/inspections/BookingInspections';
import { BookingInvoices, isInvoiceNextStep } from '@/components/invoices/BookingInvoices';
import { CreateInvoiceButton } from '@/components/invoices/CreateInvoiceButton';
import { Button } from '@/components/kit/Button';
import { IconButton } from '@/components/kit/IconButton';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { PlatformSection } from '@/components/platform/PlatformSection';
import { useRecord } from '@/hooks/useRecord';
import type { PageProps } from '@/navigation/routes';

function BookingPage({ booking, onRefresh }: { booking: Booking; onRefresh: () => unknown }) {
  const actions = useBookingActions(booking);
  const nextStep = nextStepOf(booking, actions);
  return (
    <Page
      title="Booking"
      caption={booking.clientName}
      actions={<IconButton icon="create-outline" label="Edit" onPress={actions.edit} />}
      footer={
        isInvoiceNextStep(booking) ? (
          <CreateInvoiceButton booking={booking} />
        ) : (
          nextStep && <Button {...nextStep} />
        )
      }
      onRefresh={onRefresh}
    >
      <PeriodCard booking={booking} />
      <BookingWarnings booking={booking} />
      {isUpcoming(booking.status) && <ClientWarnings clientId={booking.clientId} end={booking.end} />}
      <PartiesCard booking={booking} />
      <AmountsCard booking={booking} />
      <PlatformSection booking={booking} />
      <DetailsCard booking={booking} />
      <BookingInspections booking={booking} />
      <BookingInvoices booking={booking} />
      <CancelAndDelete booking={booking} actions={actions} />
    </Page>
  );
}

export function BookingScreen({ route }: PageProps<'Booking'>) {
  const { record, error, refresh } = useRecord('bookings', route.params.id);
  return record ? (
    <BookingPage booking={record} onRefresh={refresh} />
  ) : (
    <PendingPage title="Booking" error={error} onRetry={refresh} />
  );
}

import { canCancel, type Booking } from '@fleet/domain';
import { Button, type ButtonProps } from '@/components/kit/Button';
import { Columns } from '@/components/kit/Columns';
import { usePagedList } from '@/hooks/usePagedList';
import type { BookingActions } from './useBookingActions';

/** The one step that moves a booking on. A completed booking has none. */
export function nextStepOf({ status }: Booking, actions: BookingActions): ButtonProps | null {
  const confirming = { onPress: actions.confirm, busy: actions.busy === 'confirm' };
  switch (status) {
    case 'pending':
      return { label: 'Confirm', icon: 'checkmark', ...confirming };
    case 'confirmed':
      return { label: 'Start', icon: 'key', onPress: actions.start };
    case 'active':
      return { label: 'Return', icon: 'return-down-back', onPress: actions.giveBack };
    case 'cancelled':
      return { label: 'Reinstate', icon: 'refresh', variant: 'secondary', ...confirming };
    case 'completed':
      return null;
  }
}

export function CancelAndDelete({ booking, actions }: { booking: Booking; actions: BookingActions }) {
  // A void invoice keeps its booking too.
  const invoices = usePagedList('invoices', { bookingId: booking.id });
  const canDelete = !booking.invoice && invoices.items.length === 0;
  return (
    <Columns minWidth={150}>
      {canCancel(booking.status) && (
        <Button
          variant="secondary"
          label="Cancel booking"
          icon="close"
          busy={actions.busy === 'cancel'}
          onPress={actions.cancel}
        />
      )}
      {canDelete && (
        <Button
          variant="danger"
          label="Delete"
          icon="trash-outline"
          busy={actions.busy === 'delete'}
          onPress={actions.delete}
        />
      )}
    </Columns>
  );
}

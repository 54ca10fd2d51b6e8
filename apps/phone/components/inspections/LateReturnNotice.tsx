import { isOverdue, type Booking } from '@fleet/domain';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { Notice } from '../kit/Notice';

/** Once the booking is completed, nothing else would say that it came back late. */
export function LateReturnNotice({ booking }: { booking: Booking }) {
  const { instant } = useFormat();
  if (!isOverdue(booking, useNow())) return null;
  const charging =
    booking.source === 'manual' ? ' To charge the extra time, edit the booking’s end and price.' : '';
  return (
    <Notice
      kind="warning"
      icon="alarm"
      title="Late return"
      message={`It was due back on ${instant(booking.end)}.${charging}`}
    />
  );
}

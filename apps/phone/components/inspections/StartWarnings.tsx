import { dayAt, type Booking } from '@fleet/domain';
import { useFormat } from '@/hooks/useFormat';
import { usePagedList } from '@/hooks/usePagedList';
import { useToday } from '@/hooks/useToday';
import { stillOut } from '../bookings/availability';
import { ClientWarnings } from '../clients/ClientWarnings';
import { Notice } from '../kit/Notice';

/** What to know before handing over the keys. */
export function StartWarnings({ booking }: { booking: Booking }) {
  const { instant, timeZone } = useFormat();
  const isEarly = dayAt(Date.parse(booking.start), timeZone) > useToday();
  const active = usePagedList('bookings', { vehicleId: booking.vehicleId, status: 'active' });
  const holder = stillOut(active.items, booking.vehicleId, booking.id);
  return (
    <>
      <ClientWarnings clientId={booking.clientId} end={booking.end} />
      {isEarly && (
        <Notice
          kind="warning"
          title="Not booked for today"
          message={`This rental starts on ${instant(booking.start)}. If the vehicle leaves now, edit its start first.`}
        />
      )}
      {holder && (
        <Notice
          kind="warning"
          title="Not returned yet"
          message={`${holder.clientName} still has this vehicle, due back on ${instant(holder.end)}.`}
        />
      )}
    </>
  );
}

import type { Booking } from '@fleet/domain';
import { useCached } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { stillOut } from '../bookings/availability';
import { ClientWarnings } from '../clients/ClientWarnings';
import { Notice } from '../kit/Notice';

/** What to know before handing over the keys. */
export function StartWarnings({ booking }: { booking: Booking }) {
  const { instant } = useFormat();
  const holder = stillOut(useCached('bookings').values(), booking.vehicleId, booking.id);
  return (
    <>
      <ClientWarnings clientId={booking.clientId} end={booking.end} />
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

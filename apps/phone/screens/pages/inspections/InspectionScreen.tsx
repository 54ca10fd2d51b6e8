import { statusAfterInspection, type Booking, type InspectionKind } from '@fleet/domain';
import { useState, type ReactElement } from 'react';
import { InspectionEditor } from '@/components/inspections/InspectionEditor';
import { useUnsavedInspection } from '@/components/inspections/useUnsavedInspection';
import { EmptyState } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { useLastKnown } from '@/hooks/useLastKnown';
import { usePagedList } from '@/hooks/usePagedList';
import { useRecord } from '@/hooks/useRecord';
import type { PageProps } from '@/navigation/routes';

function obstacleTo(kind: InspectionKind, { status }: Booking, isDone: boolean): string | null {
  if (isDone) return `This booking already has its ${kind} inspection.`;
  if (statusAfterInspection(status, kind)) return null;
  if (status === 'confirmed') return 'Start this booking before returning it.';
  return `This booking is ${status}. ${status === 'cancelled' ? 'Reinstate' : 'Confirm'} it first.`;
}

/** Decides once, on opening: a change made elsewhere must not take away what is being entered. */
function Gate(props: { obstacle: string | null; onLeave: () => void; children: ReactElement }) {
  const [obstacle] = useState(props.obstacle);
  if (!obstacle) return props.children;
  return (
    <Page title="Inspection">
      <EmptyState
        icon="clipboard-outline"
        title="Nothing to inspect"
        message={obstacle}
        action={{ label: 'Open the booking', onPress: props.onLeave }}
      />
    </Page>
  );
}

export function InspectionScreen({ route, navigation }: PageProps<'Inspection'>) {
  const { bookingId, unsavedId } = route.params;
  // A link may hold any word here.
  const kind = route.params.kind === 'return' ? 'return' : 'checkout';
  const { record, error, refresh } = useRecord('bookings', bookingId);
  const booking = useLastKnown(record);
  const { record: vehicle, loading } = useRecord('vehicles', booking?.vehicleId);
  const { items: inspections } = usePagedList('inspections', { bookingId });
  const { ready, correction } = useUnsavedInspection(unsavedId);
  if (!booking || loading || !ready)
    return <PendingPage title="Inspection" error={booking ? null : error} onRetry={refresh} />;

  const made = (wanted: InspectionKind) => inspections.find((inspection) => inspection.kind === wanted);
  const openBooking = () => navigation.popTo('Booking', { id: bookingId });
  return (
    <Gate obstacle={correction ? null : obstacleTo(kind, booking, Boolean(made(kind)))} onLeave={openBooking}>
      <InspectionEditor
        handover={{ booking, kind, knownMileage: vehicle?.mileage ?? 0 }}
        caption={[vehicle?.plate, booking.clientName].filter(Boolean).join(' · ')}
        checkout={kind === 'return' ? made('checkout') : undefined}
        correction={correction}
        onSaved={correction ? navigation.goBack : openBooking}
      />
    </Gate>
  );
}

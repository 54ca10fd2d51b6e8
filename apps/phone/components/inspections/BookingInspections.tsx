import { isEarning, type Booking, type InspectionKind } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { usePagedList } from '@/hooks/usePagedList';
import { Button } from '../kit/Button';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { InspectionCard } from './InspectionCard';

/** A booking's inspections, with a way to add those that the platform skipped. */
export function BookingInspections({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { items, loading, error } = usePagedList('inspections', { bookingId: booking.id });
  if (!isEarning(booking.status) && items.length === 0) return null;

  const isDue = (kind: InspectionKind) => kind === 'checkout' || booking.status === 'completed';
  // Only the platform moves a booking on without an inspection; any other's is merely not on this device.
  const mayBeMissing = !loading && (booking.source === 'platform' || !error);
  const slotOf = (kind: InspectionKind) => {
    const inspection = items.find((item) => item.kind === kind);
    if (inspection) return <InspectionCard inspection={inspection} />;
    if (!isDue(kind) || !mayBeMissing) return null;
    return (
      <Button
        variant="secondary"
        icon="add"
        label={`Add ${kind} inspection`}
        onPress={() => navigation.navigate('Inspection', { bookingId: booking.id, kind })}
      />
    );
  };

  return (
    <Section icon="clipboard-outline" title="Inspections">
      {slotOf('checkout')}
      {slotOf('return')}
      {items.length === 0 && !mayBeMissing && <Text tone="neutral">{error?.message ?? 'Loading…'}</Text>}
    </Section>
  );
}

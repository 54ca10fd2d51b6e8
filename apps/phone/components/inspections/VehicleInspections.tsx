import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePagedList } from '@/hooks/usePagedList';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { InspectionCard } from './InspectionCard';

const AT_FIRST = 2;
const STEP = 10;

/** A vehicle's inspections, newest first. Only the latest show until more are asked for. */
export function VehicleInspections({ vehicleId }: { vehicleId: string }) {
  const navigation = useNavigation();
  const { items, hasMore, loadMore, loadingMore, loading, error } = usePagedList('inspections', {
    vehicleId,
  });
  const [shown, setShown] = useState(AT_FIRST);

  function showOlder() {
    setShown(shown + STEP);
    if (shown + STEP > items.length) loadMore();
  }

  return (
    <Section icon="clipboard-outline" title="Inspection history">
      {items.slice(0, shown).map((inspection) => (
        <InspectionCard
          key={inspection.id}
          inspection={inspection}
          action={
            <IconButton
              icon="chevron-forward"
              label="Open its booking"
              onPress={() => navigation.navigate('Booking', { id: inspection.bookingId })}
            />
          }
        />
      ))}
      {items.length === 0 && (
        <Text tone="neutral">
          {loading ? 'Loading…' : (error?.message ?? 'None yet. One is made at each start and return.')}
        </Text>
      )}
      {(items.length > shown || hasMore) && (
        <Button variant="link" label="Show older inspections" busy={loadingMore} onPress={showOlder} />
      )}
    </Section>
  );
}

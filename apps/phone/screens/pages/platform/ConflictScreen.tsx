import type { BookingConflict } from '@fleet/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { ChipRow } from '@/components/kit/ChipRow';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { OverlapChart } from '@/components/platform/conflict/OverlapChart';
import { Resolved } from '@/components/platform/conflict/Resolved';
import { SideBySide } from '@/components/platform/conflict/SideBySide';
import { useOverlaps } from '@/components/platform/conflict/useOverlaps';
import { useSameRental } from '@/components/platform/conflict/useSameRental';
import { WaysOut } from '@/components/platform/conflict/WaysOut';
import { vehicleName } from '@/components/vehicles/wording';
import { useCachedRecord } from '@/hooks/useCached';
import { useRecord } from '@/hooks/useRecord';
import { useResource } from '@/hooks/useResource';
import type { PageProps } from '@/navigation/routes';

export function ConflictScreen({ route }: PageProps<'Conflict'>) {
  const { bookingId } = route.params;
  const [chosenId, setChosenId] = useState('');
  // The pair comes from the device, so the page opens at once and offline; the server adds its advice.
  const own = useRecord('bookings', bookingId);
  const otherIds = useOverlaps(own.record);
  const otherId = otherIds.includes(chosenId) ? chosenId : otherIds[0];
  const other = useRecord('bookings', otherId);
  const advice = useResource<BookingConflict>(`/bookings/${bookingId}/conflict`, undefined, {
    remember: false,
  });
  const vehicle = useCachedRecord('vehicles', own.record?.vehicleId);
  const { join, joining, undo } = useSameRental();
  const refresh = () => Promise.all([own.refresh(), other.refresh(), advice.refresh()]);

  if (own.record && !otherId) return <Resolved booking={own.record} onUndoJoin={undo} />;
  if (!own.record || !other.record || !otherId)
    return (
      <PendingPage title="Conflict" error={joining ? null : (own.error ?? other.error)} onRetry={refresh} />
    );

  const pair = own.record.source === 'manual' ? [own.record, other.record] : [other.record, own.record];
  const others = otherIds.map((value, place) => ({
    value,
    label: `Overlap ${place + 1} of ${otherIds.length}`,
  }));
  return (
    <Page
      title="Conflict"
      caption={vehicle && `${vehicle.plate} · ${vehicleName(vehicle)}`}
      onRefresh={refresh}
    >
      {others.length > 1 && (
        <ChipRow label="Overlaps" options={others} value={otherId} onChange={setChosenId} />
      )}
      <View className="gap-2.5">
        <Card>
          <OverlapChart pair={pair} />
        </Card>
        <SideBySide pair={pair} />
      </View>
      {advice.error && !advice.data && (
        <Notice
          kind="warning"
          title="Free vehicles could not be checked"
          message={advice.error.message}
          action={{ label: 'Try again', onPress: advice.refresh }}
        />
      )}
      <WaysOut pair={pair} advice={advice.data} joining={joining} onJoin={() => join(bookingId, otherId)} />
    </Page>
  );
}

import { platformName, type Booking } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { useIsQueued } from '@/hooks/useCached';
import { useNow } from '@/hooks/useNow';
import { CONFLICT_ICON, PLATFORM_ICON, shownStatus, STATUS_LOOKS } from './status-looks';

export function StatusBadge({ booking }: { booking: Pick<Booking, 'status' | 'end'> }) {
  return <Badge {...STATUS_LOOKS[shownStatus(booking, useNow())]} />;
}

export function SourceBadge({ booking }: { booking: Pick<Booking, 'source' | 'platform'> }) {
  if (booking.source === 'manual') return <Badge label="Manual" icon="create-outline" />;
  const label = booking.platform ? platformName(booking.platform) : 'Imported';
  return <Badge label={label} tone="platform" icon={PLATFORM_ICON} />;
}

/** Leads to the page that resolves the overlap. Nothing, if there is none. */
export function ConflictBadge({ booking }: { booking: Pick<Booking, 'id' | 'conflictsWith'> }) {
  const navigation = useNavigation();
  if (booking.conflictsWith.length === 0) return null;
  return (
    <Pressable
      role="button"
      aria-label="Conflict: resolve"
      onPress={() => navigation.navigate('Conflict', { bookingId: booking.id })}
      className="-my-2.5 min-h-11 justify-center active:opacity-70"
    >
      <Badge label="Conflict" tone="danger" icon={CONFLICT_ICON} />
    </Pressable>
  );
}

/** For a record with a change that is still only on this device. */
export function QueuedBadge({ id }: { id: string }) {
  return useIsQueued(id) ? <Badge label="Not sent yet" tone="warning" icon="cloud-upload-outline" /> : null;
}

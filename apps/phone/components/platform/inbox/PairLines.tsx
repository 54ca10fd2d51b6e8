import type { Booking, Review } from '@fleet/domain';
import { View } from 'react-native';
import { SourceBadge } from '@/components/bookings/badges';
import { Text } from '@/components/kit/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecord';

function Line({ booking }: { booking: Booking }) {
  const format = useFormat();
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text className="flex-1">{booking.clientName}</Text>
        <SourceBadge booking={booking} />
      </View>
      <Text variant="caption">{format.period(booking)}</Text>
    </View>
  );
}

/** The two bookings of a conflict, one above the other; the server's sentence until the device holds both. */
export function PairLines({ review }: { review: Review }) {
  const { record: ours } = useRecord('bookings', review.otherId);
  const { record: theirs } = useRecord('bookings', review.bookingId);
  if (!ours || !theirs) return <Text tone="neutral">{review.explanation}</Text>;
  return (
    <View className="gap-2.5 rounded-field bg-page p-3">
      <Line booking={ours} />
      <Line booking={theirs} />
    </View>
  );
}

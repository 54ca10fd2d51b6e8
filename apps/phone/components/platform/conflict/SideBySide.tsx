import type { Booking } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { SourceBadge, StatusBadge } from '@/components/bookings/badges';
import { Text } from '@/components/kit/Text';
import { useFormat } from '@/hooks/useFormat';

const ROOM_FOR_ONE_LINE = 360;

function Side({ booking, showsInvoice }: { booking: Booking; showsInvoice: boolean }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  // On a narrow phone every time takes its own line, so that the two sides stay level.
  const dayAndTime = (instant: string) =>
    format.instant(instant).replace(', ', width < ROOM_FOR_ONE_LINE ? '\n' : ', ');
  const facts = {
    From: dayAndTime(booking.start),
    Until: dayAndTime(booking.end),
    Total: format.money(booking.totalIncVat),
    ...(showsInvoice && { Invoice: booking.invoice?.number ?? 'None' }),
  };
  return (
    <Pressable
      role="button"
      onPress={() => navigate('Booking', { id: booking.id })}
      className="flex-1 basis-0 gap-2 rounded-[20px] border border-line bg-card p-3 active:bg-raised"
    >
      <SourceBadge booking={booking} />
      {/* It takes up any spare height, so that a long name leaves the facts level. */}
      <Text variant="strong" className="grow">
        {booking.clientName}
      </Text>
      {Object.entries(facts).map(([label, value]) => (
        <View key={label}>
          <Text variant="label">{label}</Text>
          <Text variant="caption" tone="ink">
            {value}
          </Text>
        </View>
      ))}
      <View className="pt-1">
        <StatusBadge booking={booking} />
      </View>
    </Pressable>
  );
}

/** Two bookings with their facts on the same lines. Each opens its page. */
export function SideBySide({ pair }: { pair: readonly Booking[] }) {
  return (
    <View className="flex-row gap-2.5">
      {pair.map((booking) => (
        <Side key={booking.id} booking={booking} showsInvoice={pair.some(({ invoice }) => invoice)} />
      ))}
    </View>
  );
}

import { counted, HOUR_MS, periodOf, toIso, type Booking, type Period } from '@fleet/domain';
import { View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useFormat } from '@/hooks/useFormat';

function lengthOf({ start, end }: Period): string {
  const hours = Math.round((end - start) / HOUR_MS);
  if (hours < 1) return 'less than an hour';
  return hours < 48 ? counted(hours, 'hour') : counted(Math.round(hours / 24), 'day');
}

/** The two periods on one line of time, with the part that they share in red. */
export function OverlapChart({ pair }: { pair: readonly Booking[] }) {
  const format = useFormat();
  const starts = pair.map((booking) => Date.parse(booking.start));
  const ends = pair.map((booking) => Date.parse(booking.end));
  const shared = { start: Math.max(...starts), end: Math.min(...ends) };
  const first = Math.min(...starts);
  const percent = (length: number) => `${(100 * length) / (Math.max(...ends) - first)}%` as const;
  const placeOf = ({ start, end }: Period) => ({ left: percent(start - first), width: percent(end - start) });

  return (
    <View className="gap-2.5">
      <View aria-hidden className="gap-1.5 py-1.5">
        <View
          className="absolute inset-y-0 min-w-1 border-x border-danger bg-danger/20"
          style={placeOf(shared)}
        />
        {pair.map((booking) => (
          <View
            key={booking.id}
            className={`h-2.5 min-w-2.5 rounded-full ${booking.source === 'platform' ? 'bg-platform' : 'bg-muted'}`}
            style={placeOf(periodOf(booking))}
          />
        ))}
      </View>
      <View>
        <Text variant="strong" tone="danger">{`Booked twice for ${lengthOf(shared)}`}</Text>
        <Text variant="caption">{format.period({ start: toIso(shared.start), end: toIso(shared.end) })}</Text>
      </View>
    </View>
  );
}

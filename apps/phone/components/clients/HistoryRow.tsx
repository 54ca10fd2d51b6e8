import { counted, periodOf, rentalDays, type ClientYear } from '@fleet/domain';
import { View } from 'react-native';
import type { HistoryEntry } from '@/hooks/useClientHistory';
import { useFormat } from '@/hooks/useFormat';
import { BookingRow } from '../bookings/BookingRow';
import { Text } from '../kit/Text';
import { joined } from './wording';

function YearHeading({ year, sums }: { year: number; sums: ClientYear | undefined }) {
  const { money } = useFormat();
  const isUpcomingOnly = sums?.rentals === 0 && sums.upcoming > 0;
  const subtotal =
    sums &&
    joined([
      !isUpcomingOnly && `${counted(sums.rentals, 'rental')} · ${money(sums.spent)}`,
      sums.upcoming > 0 && `${money(sums.upcoming)} upcoming`,
    ]);
  return (
    <View
      accessible
      role="heading"
      aria-level={3}
      aria-label={joined([String(year), subtotal])}
      className="flex-row items-center gap-3 px-1 pt-2"
    >
      <Text variant="figure">{year}</Text>
      <Text variant="caption" className="flex-1 text-right font-bold">
        {subtotal}
      </Text>
    </View>
  );
}

export function HistoryRow({ entry, withDays = false }: { entry: HistoryEntry; withDays?: boolean }) {
  const { timeZone } = useFormat();
  if (entry.kind === 'year') return <YearHeading year={entry.year} sums={entry.sums} />;
  const { booking } = entry;
  return (
    <View className="gap-1.5">
      {withDays && (
        <Text variant="label" tone="primary" className="px-1">
          {counted(rentalDays(periodOf(booking), timeZone), 'day')}
        </Text>
      )}
      <BookingRow booking={booking} show="vehicle" />
    </View>
  );
}

import { counted, formatCount, type ClientYear } from '@fleet/domain';
import { View } from 'react-native';
import { useCachedRecord } from '@/hooks/useCached';
import type { HistoryFigures } from '@/hooks/useClientHistory';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../kit/Card';
import { DetailRow } from '../kit/DetailRow';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { formatMileage, vehicleName } from '../vehicles/wording';

function SpendByYear({ years }: { years: ClientYear[] }) {
  const { money } = useFormat();
  const most = Math.max(...years.map(({ spent }) => spent)) || 1;
  return (
    <Section icon="bar-chart-outline" title="Spend by year">
      {years.map(({ year, spent, rentals }) => (
        <View key={year} className="gap-1">
          <DetailRow label={`${year} · ${counted(rentals, 'rental')}`} value={money(spent)} />
          <View className="h-1.5 overflow-hidden rounded-full bg-raised">
            <View className="h-full rounded-full bg-primary" style={{ width: `${(100 * spent) / most}%` }} />
          </View>
        </View>
      ))}
    </Section>
  );
}

/** What a client's rentals add up to, beyond the tiles. */
export function ClientHabits({ figures }: { figures: HistoryFigures }) {
  const { money, dayOf } = useFormat();
  const { firstRentalAt, lastRentalAt, averageSpent, averageDays, usualVehicle } = figures;
  const vehicle = useCachedRecord('vehicles', usualVehicle?.id);
  const years = figures.years.filter(({ rentals }) => rentals > 0);
  const average =
    averageSpent === null ? null : `${money(averageSpent)} · ${counted(averageDays ?? 0, 'day')}`;
  return (
    <Card sections>
      <Section icon="pulse-outline" title="Renting habits">
        <DetailRow label="First rental" value={firstRentalAt && dayOf(firstRentalAt)} />
        <DetailRow label="Last rental" value={lastRentalAt && dayOf(lastRentalAt)} />
        <DetailRow label="Average rental" value={average} />
        <DetailRow label="Distance" value={formatMileage(figures.distance)} />
        <DetailRow label="Cancellations" value={formatCount(figures.cancellations)} />
        <DetailRow label="Usual vehicle" value={vehicle && vehicleName(vehicle)}>
          {vehicle && usualVehicle && (
            <Text variant="caption" className="text-right">
              {`${vehicle.plate} · ${counted(usualVehicle.rentals, 'rental')}`}
            </Text>
          )}
        </DetailRow>
      </Section>
      {years.length > 0 && <SpendByYear years={years} />}
    </Card>
  );
}

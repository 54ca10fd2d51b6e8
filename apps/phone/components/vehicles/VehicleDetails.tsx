import { dueDates, type DueDate, type Vehicle } from '@fleet/domain';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { Card } from '../kit/Card';
import { DetailRow } from '../kit/DetailRow';
import { Section } from '../kit/Section';
import { DueBadge } from './DueBadge';
import { VehicleStatusBadge } from './VehicleStatusBadge';
import { formatMileage, vehicleName } from './wording';

export function VehicleDetails({ vehicle }: { vehicle: Vehicle }) {
  const format = useFormat();
  const due = dueDates(vehicle, useToday());

  const dateRow = (label: string, day: string | null, kind: DueDate['kind']) => {
    const date = due.find((one) => one.kind === kind);
    return (
      <View className="gap-1.5">
        <DetailRow label={label} value={day && format.day(day)} />
        {date && (
          <View className="items-end">
            <DueBadge due={date} />
          </View>
        )}
      </View>
    );
  };

  return (
    <Card sections>
      <Section icon="car-sport-outline" title="Specs" action={<VehicleStatusBadge vehicle={vehicle} />}>
        <DetailRow label="Model" value={vehicleName(vehicle)} />
        <DetailRow label="Year" value={vehicle.year?.toString()} />
        <DetailRow label="Category" value={vehicle.category} />
        <DetailRow
          label="Daily rate"
          value={vehicle.dailyRate > 0 ? `${format.money(vehicle.dailyRate)} excl. VAT` : null}
        />
        {vehicle.externalId !== null && <DetailRow label="Platform ID" value={vehicle.externalId} />}
      </Section>
      <Section icon="construct-outline" title="Upkeep">
        <DetailRow label="Mileage" value={formatMileage(vehicle.mileage)} />
        {dateRow('Next service', vehicle.nextServiceDate, 'service')}
        {dateRow('Insurance expiry', vehicle.insuranceExpiry, 'insurance')}
      </Section>
    </Card>
  );
}

import { dueDates, type Vehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';
import { DueBadge } from './DueBadge';
import { VehicleStatusBadge } from './VehicleStatusBadge';
import { formatMileage, VEHICLE_STATUS_LOOK, vehicleName } from './wording';

export const VehicleCard = memo(function VehicleCard({
  vehicle,
  today,
}: {
  vehicle: Vehicle;
  today: string;
}) {
  const navigation = useNavigation();
  const { money } = useFormat();
  const due = vehicle.archived ? [] : dueDates(vehicle, today);
  return (
    <Card onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })}>
      <View className="flex-row items-center gap-3">
        <IconTile
          icon="car-sport"
          tone={vehicle.archived ? 'neutral' : VEHICLE_STATUS_LOOK[vehicle.status].tone}
        />
        <View className="flex-1">
          <Text variant="heading">{vehicle.plate}</Text>
          <Text variant="caption" numberOfLines={1}>
            {[vehicleName(vehicle), vehicle.year].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {vehicle.dailyRate > 0 && (
          <View className="items-end">
            <Text variant="strong">{money(vehicle.dailyRate)}</Text>
            <Text variant="caption">a day</Text>
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <VehicleStatusBadge vehicle={vehicle} />
        {vehicle.needsReview && <Badge tone="platform" icon="eye" label="Needs review" />}
        {due.map((date) => (
          <DueBadge key={date.kind} due={date} />
        ))}
        <Text variant="caption" className="ml-auto">
          {formatMileage(vehicle.mileage)}
        </Text>
      </View>
    </Card>
  );
});

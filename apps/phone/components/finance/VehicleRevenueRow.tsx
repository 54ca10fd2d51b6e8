import { counted, type Finance } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';

export const VehicleRevenueRow = memo(function VehicleRevenueRow({
  row,
}: {
  row: Finance['vehicles'][number];
}) {
  const { navigate } = useNavigation();
  const { money } = useFormat();
  return (
    <Card onPress={() => navigate('Vehicle', { id: row.vehicleId })}>
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="heading" className="shrink">
            {row.plate}
          </Text>
          <Text variant="strong">{money(row.revenueExVat)}</Text>
        </View>
        <View className="flex-row justify-between gap-3">
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {row.name}
          </Text>
          <Text variant="caption">{`+ ${money(row.vat)} VAT`}</Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="h-1.5 flex-1 overflow-hidden rounded-full bg-raised">
          <View className="h-full rounded-full bg-primary" style={{ width: `${row.utilisationPct}%` }} />
        </View>
        <Text variant="caption" className="min-w-40 text-right">
          {`${row.utilisationPct}% used · ${counted(row.rentals, 'rental')}`}
        </Text>
      </View>
    </Card>
  );
});

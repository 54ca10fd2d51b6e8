import type { Vehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { BookingRow } from '@/components/bookings/BookingRow';
import { Badge } from '@/components/kit/Badge';
import { Card } from '@/components/kit/Card';
import { IconTile } from '@/components/kit/IconTile';
import { List } from '@/components/kit/List';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Today } from './today';

const PARTS = {
  out: { title: 'Out now', empty: { icon: 'key-outline', title: 'No vehicle is out' } },
  dueBack: { title: 'Due back today', empty: { icon: 'alarm-outline', title: 'Nothing is due back today' } },
  free: { title: 'Free today', empty: { icon: 'car-sport-outline', title: 'No vehicle is free today' } },
} as const;

function FreeVehicle({ vehicle, onLeave }: { vehicle: Vehicle; onLeave: () => void }) {
  const navigation = useNavigation();
  const { money } = useFormat();
  const { id, plate, make, model, dailyRate } = vehicle;
  const book = () => {
    onLeave();
    navigation.navigate('BookingForm', { vehicleId: id });
  };
  return (
    <Card onPress={book}>
      <View className="flex-row items-center gap-3">
        <IconTile icon="car-sport-outline" />
        <View className="flex-1">
          <Text variant="strong">{plate}</Text>
          <Text variant="caption">{`${make} ${model}${dailyRate ? ` · ${money(dailyRate)} a day` : ''}`}</Text>
        </View>
        <Badge label="Book" tone="primary" icon="add" />
      </View>
    </Card>
  );
}

interface Props {
  today: Today;
  part: keyof Today;
  onClose: () => void;
}

/** The rows behind one figure of the strip. */
export function TodaySheet({ today, part, onClose }: Props) {
  const { title, empty } = PARTS[part];
  return (
    <Sheet visible title={title} onClose={onClose}>
      <List<Today[keyof Today][number]>
        items={today[part]}
        keyOf={({ id }) => id}
        empty={empty}
        renderItem={(row) =>
          'plate' in row ? (
            <FreeVehicle vehicle={row} onLeave={onClose} />
          ) : (
            <BookingRow booking={row} onLeave={onClose} />
          )
        }
      />
    </Sheet>
  );
}

import type { Booking } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { useCachedRecord } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { tones } from '@/theme/tones';
import { QueuedBadge, SourceBadge, StatusBadge } from './badges';
import { CONFLICT_ICON } from './status-looks';

interface Props {
  booking: Booking;
  /** What the title names. By default both. */
  show?: 'client' | 'vehicle';
  /** Called before leaving for another page, as a sheet needs in order to close. */
  onLeave?: () => void;
}

export const BookingRow = memo(function BookingRow({ booking, show, onLeave }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const vehicle = useCachedRecord('vehicles', booking.vehicleId);
  const { id, clientName, invoice, damageCount } = booking;
  const vehicleName = vehicle ? `${vehicle.plate} · ${vehicle.make} ${vehicle.model}` : 'Vehicle';

  const open = () => {
    onLeave?.();
    navigation.navigate('Booking', { id });
  };
  const resolve = () => {
    onLeave?.();
    navigation.navigate('Conflict', { bookingId: id });
  };

  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <Pressable role="button" onPress={open} className="gap-1 p-4 active:bg-raised">
        <View className="flex-row gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {show === 'vehicle' ? vehicleName : clientName}
          </Text>
          <Text
            variant="strong"
            tone={booking.status === 'cancelled' ? 'neutral' : undefined}
            className={booking.status === 'cancelled' ? 'line-through' : ''}
          >
            {format.money(booking.totalIncVat)}
          </Text>
        </View>
        {!show && <Text numberOfLines={1}>{vehicleName}</Text>}
        <Text variant="caption">{format.period(booking)}</Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <StatusBadge booking={booking} />
          <SourceBadge booking={booking} />
          {damageCount > 0 && (
            <Badge
              label={damageCount > 1 ? `${damageCount} damages` : 'Damage'}
              tone="warning"
              icon="bandage-outline"
            />
          )}
          {invoice && (
            <Badge
              label={invoice.status === 'paid' ? 'Paid' : 'Invoiced'}
              tone={invoice.status === 'paid' ? 'success' : 'primary'}
              icon="receipt-outline"
            />
          )}
          <QueuedBadge id={id} />
        </View>
      </Pressable>
      {booking.conflictsWith.length > 0 && (
        <Pressable
          role="button"
          aria-label="Conflict: resolve"
          onPress={resolve}
          className={`min-h-11 flex-row items-center gap-2 border-t px-4 active:opacity-70 ${tones.danger.tint}`}
        >
          <Icon name={CONFLICT_ICON} size={14} color={tones.danger.color} />
          <Text variant="label" tone="danger" className="flex-1">
            Conflict
          </Text>
          <Text variant="caption" tone="danger">
            Resolve
          </Text>
          <Icon name="chevron-forward" size={14} color={tones.danger.color} />
        </Pressable>
      )}
    </View>
  );
});

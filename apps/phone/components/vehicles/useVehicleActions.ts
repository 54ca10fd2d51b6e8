import type { Vehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useWrites } from '@/hooks/useWrites';
import { useDialogs } from '../kit/useDialogs';

export function useVehicleActions(vehicle: Vehicle) {
  const navigation = useNavigation();
  const writes = useWrites();
  const { confirm, attempt } = useDialogs();

  return {
    edit: () => navigation.navigate('VehicleForm', { id: vehicle.id }),
    book: () => navigation.navigate('BookingForm', { vehicleId: vehicle.id }),
    restore: () => attempt(() => writes.update('vehicles', vehicle, { archived: false }), 'Vehicle restored'),
    archive: async () => {
      const agreed = await confirm({
        title: `Archive ${vehicle.plate}?`,
        message:
          'It is no longer offered for bookings. Its history and revenue are kept, and it stays on the calendar until its last booking is over. You can restore it at any time.',
        confirmLabel: 'Archive',
      });
      if (agreed)
        await attempt(() => writes.update('vehicles', vehicle, { archived: true }), 'Vehicle archived');
    },
    remove: async () => {
      const agreed = await confirm({
        title: `Delete ${vehicle.plate}?`,
        message: 'It has no bookings. This cannot be undone.',
        confirmLabel: 'Delete',
        danger: true,
      });
      if (agreed && (await attempt(() => writes.remove('vehicles', vehicle.id), 'Vehicle deleted')))
        navigation.goBack();
    },
  };
}

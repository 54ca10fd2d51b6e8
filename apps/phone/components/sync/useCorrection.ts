import { useNavigation } from '@react-navigation/native';
import type { Write } from '@/hooks/useUnsaved';

/** Opens the form that a write came from, filled with what was typed. Null for one that had no form. */
export function useCorrection(write: Write): (() => void) | null {
  const { navigate } = useNavigation();
  const unsavedId = write.id;
  if (write.action === 'delete' || write.action === 'photo') return null;
  switch (write.kind) {
    case 'businesses':
      return () => navigate('BusinessProfile', { unsavedId });
    case 'vehicles':
      return () => navigate('VehicleForm', { unsavedId });
    case 'clients':
      return () => navigate('ClientForm', { unsavedId });
    case 'bookings':
      return 'status' in write.body ? null : () => navigate('BookingForm', { unsavedId });
    case 'inspections': {
      if (write.action !== 'create') return null;
      const { bookingId, kind } = write.body;
      return () => navigate('Inspection', { bookingId, kind, unsavedId });
    }
  }
}

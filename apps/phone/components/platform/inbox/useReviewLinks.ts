import type { Review } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '@/components/kit/Button';

interface Links {
  /** Where the card's heading leads: what the review is about. */
  open?: () => void;
  /** Ways out that need a page of their own. */
  buttons: ButtonProps[];
}

export function useReviewLinks(review: Review, showGroup: (review: Review) => void): Links {
  const { navigate } = useNavigation();
  const { kind, count, bookingId, clientId, vehicleId } = review;

  if (count > 1) {
    const open = () => (kind === 'conflict' ? navigate('LikelyTwins') : showGroup(review));
    return { open, buttons: [] };
  }
  if (kind === 'conflict' && bookingId) {
    const open = () => navigate('Conflict', { bookingId });
    return { open, buttons: [{ label: 'See the ways out', onPress: open }] };
  }
  if (kind === 'new_vehicle' && vehicleId) {
    const vehicle = { id: vehicleId };
    return {
      open: () => navigate('Vehicle', vehicle),
      buttons: [
        { label: 'Complete it', onPress: () => navigate('VehicleForm', vehicle) },
        { label: 'It is one of ours', onPress: () => navigate('VehicleJoin', vehicle) },
      ],
    };
  }
  if (bookingId) return { open: () => navigate('Booking', { id: bookingId }), buttons: [] };
  return { open: clientId ? () => navigate('Client', { id: clientId }) : undefined, buttons: [] };
}

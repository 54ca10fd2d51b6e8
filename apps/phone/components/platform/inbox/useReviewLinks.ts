import type { Review, ReviewOption } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '@/components/kit/Button';

interface Links {
  /** Where the card's heading leads: what the review is about. */
  open?: () => void;
  /** Ways out that need a page of their own. */
  pages: ButtonProps[];
  /** The choices that are made on the card itself. */
  options: ReviewOption[];
}

export function useReviewLinks(review: Review, showGroup: (review: Review) => void): Links {
  const { navigate } = useNavigation();
  const { kind, count, bookingId, clientId, vehicleId, otherId, options } = review;
  const leadingTo = (open: Links['open'], pages: ButtonProps[] = []) => ({ open, pages, options });
  const isTwin = options.some(({ choice, tone }) => choice === 'same_rental' && tone === 'primary');

  if (count > 1) {
    const open = () => (isTwin ? navigate('LikelyTwins') : showGroup(review));
    return leadingTo(open, [{ label: 'See them', variant: 'secondary', onPress: open }]);
  }
  if (kind === 'conflict' && bookingId) {
    const open = () => navigate('Conflict', { bookingId });
    if (isTwin) return leadingTo(open);
    // Cancelling and joining are safer where the two are side by side.
    return {
      ...leadingTo(open, [{ label: 'Resolve', onPress: open }]),
      options: options.filter(({ choice }) => choice === 'keep_both'),
    };
  }
  if (kind === 'new_vehicle' && vehicleId) {
    const vehicle = { id: vehicleId };
    return leadingTo(
      () => navigate('Vehicle', vehicle),
      [
        { label: 'Complete it', onPress: () => navigate('VehicleForm', vehicle) },
        { label: 'It is one of ours', variant: 'secondary', onPress: () => navigate('VehicleJoin', vehicle) },
      ],
    );
  }
  if (kind === 'possible_duplicate' && clientId)
    return leadingTo(() => navigate('ClientMerge', { id: clientId, otherId }));
  return leadingTo(bookingId ? () => navigate('Booking', { id: bookingId }) : undefined);
}

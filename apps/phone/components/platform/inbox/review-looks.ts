import type { ReviewKind } from '@fleet/domain';
import { CONFLICT_ICON } from '@/components/bookings/status-looks';
import type { IconName } from '@/components/kit/Icon';
import type { Tone } from '@/theme/tones';

export const REVIEW_LOOKS: Record<ReviewKind, { icon: IconName; tone: Tone }> = {
  do_not_rent: { icon: 'ban', tone: 'danger' },
  conflict: { icon: CONFLICT_ICON, tone: 'danger' },
  disputed_field: { icon: 'swap-horizontal', tone: 'warning' },
  cancelled_but_driven: { icon: 'key', tone: 'warning' },
  missing_rental: { icon: 'help-circle', tone: 'warning' },
  not_returned: { icon: 'alarm', tone: 'warning' },
  unconfirmed_rental: { icon: 'help-circle', tone: 'warning' },
  new_vehicle: { icon: 'car-sport', tone: 'platform' },
  possible_duplicate: { icon: 'people', tone: 'primary' },
};

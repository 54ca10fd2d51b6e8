import { isOverdue, type Booking, type BookingStatus } from '@fleet/domain';
import type { IconName } from '@/components/kit/Icon';
import type { Tone } from '@/theme/tones';

export type ShownStatus = BookingStatus | 'overdue';

export const STATUS_LOOKS: Record<ShownStatus, { label: string; tone: Tone; icon: IconName }> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'hourglass-outline' },
  confirmed: { label: 'Confirmed', tone: 'primary', icon: 'checkmark' },
  active: { label: 'Active', tone: 'success', icon: 'key' },
  overdue: { label: 'Overdue', tone: 'danger', icon: 'alarm' },
  completed: { label: 'Completed', tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close' },
};

export const PLATFORM_ICON: IconName = 'globe-outline';
export const CONFLICT_ICON: IconName = 'warning';

export const shownStatus = (booking: Pick<Booking, 'status' | 'end'>, now: number): ShownStatus =>
  isOverdue(booking, now) ? 'overdue' : booking.status;

import type { Animated } from 'react-native';
import type { Format } from '@/hooks/useFormat';
import type { Span } from './span';

/** What every row of the grid shares. */
export interface GridContext {
  span: Span;
  now: number;
  today: string;
  plateWidth: number;
  trackWidth: number;
  format: Format;
  /** Moves the days with the finger during a swipe. */
  slide: { transform: { translateX: Animated.Value }[] };
  openBooking(id: string): void;
  openVehicle(id: string): void;
  book(vehicleId: string, day: string): void;
}

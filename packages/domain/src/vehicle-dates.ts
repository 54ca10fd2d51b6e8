import type { Vehicle } from './schemas/vehicles';
import { daysBetween } from './time';

export const DUE_SOON_DAYS = 14;

export interface DueDate {
  kind: 'service' | 'insurance';
  day: string;
  /** Negative once the day has passed. */
  daysLeft: number;
}

/** A vehicle's service and insurance dates that have passed or fall within the next 14 days. */
export function dueDates(
  vehicle: Pick<Vehicle, 'nextServiceDate' | 'insuranceExpiry'>,
  today: string,
): DueDate[] {
  const dates = [
    { kind: 'service', day: vehicle.nextServiceDate },
    { kind: 'insurance', day: vehicle.insuranceExpiry },
  ] as const;
  return dates
    .flatMap(({ kind, day }) => (day ? [{ kind, day, daysLeft: daysBetween(today, day) }] : []))
    .filter(({ daysLeft }) => daysLeft <= DUE_SOON_DAYS);
}

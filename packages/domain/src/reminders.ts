import { formatDay, formatInstant } from './date-text';
import type { Booking } from './schemas/bookings';
import type { Vehicle } from './schemas/vehicles';
import { dayAt, daysBetween, wallTimeAt } from './time';
import { dueDates, type DueDate } from './vehicle-dates';

export interface ReminderSources {
  bookings: readonly Pick<Booking, 'id' | 'vehicleId' | 'clientName' | 'status' | 'end'>[];
  vehicles: readonly Pick<
    Vehicle,
    'id' | 'plate' | 'make' | 'model' | 'archived' | 'nextServiceDate' | 'insuranceExpiry'
  >[];
}

export interface Moment {
  now: number;
  timeZone: string;
}

interface Subject {
  /** The same for as long as the record and its date are. */
  id: string;
  /** The booking of a return, or the vehicle of a date. */
  recordId: string;
  plate: string;
  /** The client of a return, or the vehicle's make and model. */
  name: string;
  overdue: boolean;
}

export type ReturnReminder = Subject & { kind: 'return'; day: string; daysLeft: number; end: number };
export type DateReminder = Subject & DueDate;
export type Reminder = ReturnReminder | DateReminder;

function returnsDue({ bookings, vehicles }: ReminderSources, { now, timeZone }: Moment): ReturnReminder[] {
  const today = dayAt(now, timeZone);
  const plates = new Map(vehicles.map(({ id, plate }) => [id, plate]));
  return bookings
    .filter(({ status }) => status === 'active')
    .map((booking) => {
      const end = Date.parse(booking.end);
      const day = dayAt(end, timeZone);
      return {
        kind: 'return' as const,
        id: `return:${booking.id}:${day}`,
        recordId: booking.id,
        plate: plates.get(booking.vehicleId) ?? 'A vehicle',
        name: booking.clientName,
        overdue: end < now,
        day,
        daysLeft: daysBetween(today, day),
        end,
      };
    })
    .filter(({ daysLeft }) => daysLeft <= 0)
    .sort((a, b) => a.end - b.end);
}

const datesDue = ({ vehicles }: ReminderSources, today: string): DateReminder[] =>
  vehicles
    .filter(({ archived }) => !archived)
    .flatMap((vehicle) =>
      dueDates(vehicle, today).map((due) => ({
        ...due,
        id: `${due.kind}:${vehicle.id}:${due.day}`,
        recordId: vehicle.id,
        plate: vehicle.plate,
        name: `${vehicle.make} ${vehicle.model}`,
        overdue: due.daysLeft < 0,
      })),
    )
    .sort((a, b) => a.daysLeft - b.daysLeft);

/** Rentals due back today or overdue, then service and insurance dates near or past; each earliest first. */
export const remindersAt = (sources: ReminderSources, moment: Moment): Reminder[] => [
  ...returnsDue(sources, moment),
  ...datesDue(sources, dayAt(moment.now, moment.timeZone)),
];

const HEADLINES = {
  return: { coming: 'due back today', passed: 'return overdue' },
  service: { coming: 'service due', passed: 'service overdue' },
  insurance: { coming: 'insurance ends', passed: 'insurance expired' },
} as const;

/** `today`, `tomorrow`, `in 9 days` */
export const formatDaysLeft = (days: number): string => ['today', 'tomorrow'][days] ?? `in ${days} days`;

/** The words of a reminder, under the bell and in a notification alike. */
export function reminderText(reminder: Reminder, timeZone: string): { title: string; detail: string } {
  const { kind, plate, name, overdue, daysLeft } = reminder;
  const title = `${plate}: ${HEADLINES[kind][overdue ? 'passed' : 'coming']}`;
  if (kind !== 'return') {
    const detail = `${name} · ${formatDay(reminder.day)}`;
    return { title: overdue ? title : `${title} ${formatDaysLeft(daysLeft)}`, detail };
  }
  const when =
    daysLeft < 0 ? formatInstant(reminder.end, timeZone) : wallTimeAt(reminder.end, timeZone).slice(11);
  return { title, detail: `${name} · ${overdue ? 'was due' : 'at'} ${when}` };
}

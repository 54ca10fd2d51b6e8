import { addDays, dayAt, HOUR_MS, instantAt, type BookingStatus, type Period } from '@fleet/domain';
import { FLEET, NEW_CAR, type Car } from './cars';
import { nth, type Dice } from './dice';
import { PLATFORM_DRIVERS, TYPED_CLIENTS, type Person } from './people';

export const TIME_ZONE = 'Europe/Paris';
export const HISTORY_DAYS = 425;

export interface Rental extends Period {
  car: Car;
  person: Person;
  status: BookingStatus;
  onPlatform: boolean;
  notes?: string;
  /** Found on its return. */
  damaged?: boolean;
}

export type DrivenRental = Rental & { startMileage: number; endMileage: number };

const HANDOVER_TIMES = ['08:30', '09:00', '09:30', '10:00', '11:00', '14:00', '16:30', '17:00', '18:00'];
const NOTES = ['Child seat.', 'Meet at Terminal 2.', 'Second driver added.', 'Driving to Italy.'];
const [SCENE_STARTS, SCENE_ENDS, LAST_BOOKED] = [-6, 10, 40];

const timeOn = (now: number) => (days: number, time: string) =>
  instantAt(`${addDays(dayAt(now, TIME_ZONE), days)}T${time}`, TIME_ZONE);

/** The days around today, written out so that every state of a rental is on show. */
function presentRentals(now: number): Rental[] {
  const at = timeOn(now);
  const laterToday = (time: string) => Math.min(Math.max(at(0, time), now + HOUR_MS), at(0, '23:55'));
  const rental =
    (people: Person[], onPlatform: boolean) =>
    (car: Car, who: number, status: BookingStatus, start: number, end: number, rest = {}): Rental => ({
      car,
      person: nth(people, who),
      status,
      start,
      end,
      onPlatform,
      ...rest,
    });
  const typed = rental(TYPED_CLIENTS, false);
  const platform = rental(PLATFORM_DRIVERS, true);
  return [
    typed(FLEET.peugeot3008, 0, 'active', at(-3, '09:00'), at(3, '18:00'), { notes: 'Child seat.' }),
    typed(FLEET.tesla, 3, 'active', at(-2, '10:00'), laterToday('18:00')),
    typed(FLEET.trafic, 20, 'active', at(-4, '08:30'), at(-1, '18:00'), { notes: 'Moving house.' }),
    typed(FLEET.megane, 1, 'confirmed', laterToday('14:00'), at(4, '10:00')),
    typed(FLEET.yaris, 2, 'completed', at(-5, '09:00'), at(-1, '17:00'), { damaged: true }),
    typed(FLEET.mini, 6, 'pending', at(2, '10:00'), at(5, '10:00'), { notes: 'Wedding in Èze.' }),
    typed(FLEET.tesla, 0, 'confirmed', at(6, '09:00'), at(9, '09:00')),
    platform(FLEET.c3, 12, 'active', at(-2, '11:00'), at(2, '11:00')),
    platform(FLEET.captur, 15, 'active', at(-4, '09:30'), laterToday('17:00')),
    platform(FLEET.duster, 18, 'completed', at(-5, '08:00'), at(-2, '19:00')),
    platform(FLEET.duster, 21, 'confirmed', at(1, '09:00'), at(6, '09:00')),
    platform(FLEET.fiat500, 24, 'confirmed', at(4, '10:00'), at(8, '10:00')),
    platform(NEW_CAR, 27, 'confirmed', at(2, '09:00'), at(5, '18:00')),
    // A conflict: two people expect the Clio.
    typed(FLEET.clio, 4, 'confirmed', at(1, '09:00'), at(4, '18:00')),
    platform(FLEET.clio, 30, 'confirmed', at(3, '10:00'), at(6, '10:00')),
    // A likely twin: one rental, typed before it was imported.
    typed(FLEET.golf, 83, 'confirmed', at(2, '09:00'), at(5, '09:00'), { notes: 'Booked on Getaround.' }),
    platform(FLEET.golf, 1, 'confirmed', at(2, '09:30'), at(5, '09:30')),
  ];
}

function rentalsOfCar(car: Car, [firstDay, lastDay]: [number, number], now: number, dice: Dice): Rental[] {
  const at = timeOn(now);
  const isPast = lastDay < 0;
  const rentals: Rental[] = [];
  for (let day = firstDay + dice.between(0, 5); ;) {
    const days = dice.pick([2, 3, 3, 4, 5, 7, 7, 10, 14]);
    if (day + days >= lastDay) return rentals;
    const start = at(day, dice.pick(HANDOVER_TIMES));
    const onPlatform = car.listed && dice.chance(0.55);
    // Squaring makes regulars of the first clients.
    const regular = nth(TYPED_CLIENTS, Math.floor(dice.next() ** 2 * TYPED_CLIENTS.length));
    const usualStatus = isPast ? 'completed' : 'confirmed';
    const rareStatus = isPast ? 'cancelled' : 'pending';
    rentals.push({
      car,
      person: onPlatform ? dice.pick(PLATFORM_DRIVERS) : regular,
      status: !onPlatform && dice.chance(isPast ? 0.05 : 0.3) ? rareStatus : usualStatus,
      start,
      end: at(day + days, dice.pick(HANDOVER_TIMES)),
      onPlatform,
      notes: dice.chance(0.1) ? dice.pick(NOTES) : undefined,
      damaged: dice.chance(0.025),
    });
    const inSummer = [5, 6, 7, 8].includes(new Date(start).getUTCMonth());
    day += days + (inSummer ? dice.between(1, 4) : dice.between(2, 12));
  }
}

/** Fourteen months of history, today, and the weeks to come, oldest first. */
export function planRentals(now: number, dice: Dice): DrivenRental[] {
  const around = Object.values(FLEET).flatMap((car) => [
    ...rentalsOfCar(car, [-HISTORY_DAYS, SCENE_STARTS], now, dice),
    ...rentalsOfCar(car, [SCENE_ENDS, LAST_BOOKED], now, dice),
  ]);
  const odometers = new Map<Car, number>();
  return [...around, ...presentRentals(now)]
    .sort((one, other) => one.start - other.start)
    .map((rental) => {
      const startMileage = (odometers.get(rental.car) ?? dice.between(4000, 38_000)) + dice.between(0, 20);
      const endMileage =
        startMileage + Math.round(((rental.end - rental.start) / HOUR_MS) * (2 + 3 * dice.next()));
      odometers.set(rental.car, endMileage);
      return { ...rental, startMileage, endMileage };
    });
}

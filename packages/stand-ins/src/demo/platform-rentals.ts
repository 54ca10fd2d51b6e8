import { setTimeout as pause } from 'node:timers/promises';
import {
  addDays,
  rentalDays,
  toCents,
  toIso,
  withVat,
  type PlatformConnection,
  type SyncRun,
} from '@fleet/domain';
import type { Caller } from '../api';
import type { GetaroundStandIn } from '../getaround';
import type { Dice } from './dice';
import { PLATFORM_DRIVERS } from './people';
import { HISTORY_DAYS, TIME_ZONE, type DrivenRental } from './rentals';

const FIRST_CAR_ID = 410_200;
const FIRST_USER_ID = 2_730_500;
const FIRST_RENTAL_ID = 8_104_000;

export function listOnPlatform(getaround: GetaroundStandIn, rentals: DrivenRental[], dice: Dice): void {
  const cars = [...new Set(rentals.map(({ car }) => car))];
  cars.forEach(({ plate, make, model }, index) =>
    getaround.addCar({
      id: FIRST_CAR_ID + index,
      plate_number: plate,
      brand: make,
      model,
      display_address: 'Nice',
    }),
  );
  PLATFORM_DRIVERS.forEach((person, index) =>
    getaround.addUser({
      id: FIRST_USER_ID + index,
      first_name: person.firstName,
      last_name: person.lastName,
      phone_number: person.phone,
      address_line1: person.street,
      postal_code: '06000',
      city: 'Nice',
      birth_date: person.birthDate,
      license_number: person.licenceNumber,
    }),
  );
  rentals.forEach((rental, index) => {
    const { car, status, startMileage, endMileage } = rental;
    const listing = {
      id: FIRST_RENTAL_ID + 37 * index,
      car_id: FIRST_CAR_ID + cars.indexOf(car),
      user_id: FIRST_USER_ID + PLATFORM_DRIVERS.indexOf(rental.person),
      starts_at: toIso(rental.start),
      ends_at: toIso(rental.end),
      price: toCents(withVat(car.dailyRate * rentalDays(rental, TIME_ZONE), 20).totalIncVat),
    };
    if (status === 'completed') {
      getaround.addFinishedRental(listing, { start: startMileage, end: endMileage });
      const extras = { extra_distance_payment: 1850, driver_gas_compensation: 1240 };
      if (dice.chance(0.15)) getaround.addInvoice(listing.id, extras, { emitted_at: listing.ends_at });
    } else getaround.addRental(listing);
    if (status === 'active') getaround.pickUp(listing.id, { mileage: startMileage });
  });
}

/** Connects as an owner would, and waits until the whole history is in. */
export async function importFromPlatform(owner: Caller, getaround: GetaroundStandIn, today: string) {
  await owner.patch('/platform/connection', {
    token: getaround.token,
    historyFrom: addDays(today, -HISTORY_DAYS - 7),
  });
  await owner.post<SyncRun>('/platform/sync');
  for (;;) {
    const { lastError, runningSyncId, history } = await owner.get<PlatformConnection>('/platform/connection');
    if (lastError) throw new Error(lastError);
    if (!runningSyncId && !history) return;
    await pause(100);
  }
}

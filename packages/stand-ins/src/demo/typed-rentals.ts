import { DAY_MS, isEarning, rentalDays, toIso, type Booking } from '@fleet/domain';
import { ALL_OK, formWith, type Caller } from '../api';
import { DAMAGES, drawPhotos } from './damages';
import { nth, type Dice } from './dice';
import type { Records } from './records';
import { TIME_ZONE, type DrivenRental } from './rentals';

const DAYS_TO_PAY = 30;

interface Counter {
  staff: Caller;
  records: Records;
  dice: Dice;
  now: number;
  setClock: (instant: number) => void;
}

async function takeBack({ staff, dice }: Counter, bookingId: string, rental: DrivenRental): Promise<void> {
  const { mark, ...damage } = nth(DAMAGES, rental.endMileage);
  const photos = rental.damaged ? await drawPhotos(mark, rental.startMileage) : [];
  const { id } = await staff.inspect(bookingId, 'return', {
    at: toIso(rental.end),
    mileage: rental.endMileage,
    fuelPct: dice.pick([100, 100, 100, 90, 75]),
    ...(rental.damaged && {
      checklist: { ...ALL_OK, exterior: 'issue' },
      damages: [{ ...damage, photoCount: photos.length }],
    }),
  });
  for (const photo of photos)
    await staff.post(`/inspections/${id}/photos`, formWith(photo, { damageIndex: 0 }, 'damage.jpg'));
}

/** Takes each rental through the API as far as it has come, as the staff would have. */
export async function typeRentals(counter: Counter, rentals: DrivenRental[]): Promise<void> {
  const { staff, records, dice, now, setClock } = counter;
  // In the order of their returns, so that invoice numbers follow their dates.
  for (const rental of [...rentals].sort((one, other) => one.end - other.end)) {
    const { car, status, start, end } = rental;
    setClock(Math.min(end, now));
    const { id } = await staff.post<Booking>('/bookings', {
      vehicleId: records.vehicles.get(car)?.id,
      clientId: records.clients.get(rental.person)?.id,
      start: toIso(start),
      end: toIso(end),
      priceExVat: car.dailyRate * rentalDays(rental, TIME_ZONE),
      deposit: car.category === 'Premium' ? 1500 : 500,
      notes: rental.notes,
    });
    if (status !== 'pending')
      await staff.patch(`/bookings/${id}`, { status: status === 'cancelled' ? status : 'confirmed' });
    if (isEarning(status))
      await staff.inspect(id, 'checkout', { at: toIso(start), mileage: rental.startMileage });
    if (status !== 'completed') continue;
    await takeBack(counter, id, rental);
    const paid = now - end > DAYS_TO_PAY * DAY_MS || (!rental.damaged && dice.chance(0.6));
    await staff.post(`/bookings/${id}/invoice`, { paid });
  }
}

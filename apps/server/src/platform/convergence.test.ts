import { isUpcoming, overlaps, periodOf, type Booking } from '@fleet/domain';
import type { Rental } from '@fleet/stand-ins/getaround';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { between, during, inDays, usePlatform, type Agency } from './testing/agency';

const { getaround, newAgency, disconnectAll } = usePlatform();

const EVENTS = ['booked', 'times_changed', 'car_switched', 'car_checked_in', 'car_checked_out'];
const step = fc.record({
  action: fc.constantFrom(
    ...(['book', 'book', 'move', 'switchCar', 'reprice', 'progress', 'cancel', 'event'] as const),
    ...([
      'editNotes',
      'editPrice',
      'editDates',
      'cancelHere',
      'deleteHere',
      'type',
      'sync',
      'failingSync',
    ] as const),
  ),
  pick: fc.nat(50),
  day: fc.integer({ min: -1, max: 6 }),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** The platform, a person and the network all acting on one business, with a record of what must survive. */
class World {
  readonly rentals: Rental[] = [];
  readonly edits = new Map<number, Partial<Booking>>();
  readonly deleted = new Set<number>();
  private readonly cars = [getaround.addCar(), getaround.addCar()];
  private readonly users = [getaround.addUser(), getaround.addUser()];

  constructor(private readonly agency: Agency) {}

  book({ pick, day }: Pick<Step, 'pick' | 'day'>) {
    const parties = { car_id: this.cars[pick % 2]!.id, user_id: this.users[(pick >> 1) % 2]!.id };
    this.rentals.push(getaround.addRental({ ...during(day, day + 2), ...parties }));
  }

  async take(next: Step) {
    const { action, pick, day } = next;
    const { agency } = this;
    const rental = this.rentals[pick % this.rentals.length]!;
    const { id } = rental;
    const isOpen = !getaround.checkouts.has(id) && !getaround.cancelled.has(id);
    const booking = (await agency.bookings()).find(({ externalId }) => externalId === String(id));
    const tell = (type: string) => agency.event(`rental.${type}`, { rental_id: id });

    if (action === 'book') this.book(next);
    if (action === 'move' && isOpen) getaround.changeRental(id, during(day, day + 1));
    if (action === 'switchCar' && isOpen) getaround.changeRental(id, { car_id: this.cars[day & 1]!.id });
    if (action === 'reprice' && isOpen) getaround.changeRental(id, { price: 1200 * (day + 2) });
    if (action === 'progress' && isOpen)
      getaround[getaround.checkins.has(id) ? 'giveBack' : 'pickUp'](id, { occurred_at: inDays(-1) });
    if (action === 'cancel' && isOpen && !getaround.checkins.has(id)) {
      getaround.cancel(id);
      for (const type of ['canceled', 'booked', 'canceled'].slice(pick % 2)) await tell(type);
    }
    if (action === 'event') await tell(EVENTS[pick % EVENTS.length]!);
    if (action === 'sync') await agency.sync();
    if (action === 'failingSync') await this.failAt(pick);
    if (!booking) return;

    if (action === 'editNotes') await this.edit(id, booking, { notes: `note ${pick}` });
    // Values that the platform never gives, so that an edit cannot be mistaken for no change.
    if (action === 'editPrice') await this.edit(id, booking, { priceExVat: pick + 0.01 });
    if (action === 'editDates') await this.edit(id, booking, between(day + 0.25, day + 0.5));
    if (action === 'cancelHere' && isUpcoming(booking.status))
      await this.edit(id, booking, { status: 'cancelled' });
    if (action === 'deleteHere')
      await agency.owner.delete(`/bookings/${booking.id}`).then(() => this.deleted.add(id));
    if (action === 'type') {
      const { vehicleId, clientId } = booking;
      await agency.owner.send('POST', '/bookings', {
        vehicleId,
        clientId,
        ...between(day, day + 1),
        priceExVat: 1,
      });
    }
  }

  private async edit(rentalId: number, { id }: Booking, changes: Partial<Booking>) {
    const { status } = await this.agency.owner.send('PATCH', `/bookings/${id}`, changes);
    if (status === 200) this.edits.set(rentalId, { ...this.edits.get(rentalId), ...changes });
  }

  private async failAt(request: number) {
    const before = await this.agency.everything();
    getaround.inject({ after: request, reply: { status: 400 } });
    const { status } = await this.agency.sync();
    getaround.heal();
    if (status === 'failed') expect(await this.agency.everything()).toEqual(before);
  }

  /** The platform's values, under whatever was edited here. */
  expectedOf({ id, starts_at, ends_at, price }: Rental): Partial<Booking> {
    const progress = getaround.checkouts.has(id)
      ? 'completed'
      : getaround.checkins.has(id)
        ? 'active'
        : 'confirmed';
    // A cancelled rental may vanish with its last changes unread.
    const theirs: Partial<Booking> = getaround.cancelled.has(id)
      ? { status: 'cancelled' }
      : { start: starts_at, end: ends_at, priceExVat: Math.round(price / 1.2) / 100, status: progress };
    return { ...theirs, ...this.edits.get(id) };
  }
}

test(
  'whatever happens on either side, each rental has one right booking and no edit is lost',
  { timeout: 300_000 },
  async () => {
    const reading = fc.record({
      dateFilter: fc.constantFrom('booked', 'period'),
      cancelledRentals: fc.constantFrom('kept', 'gone'),
    });
    const story = fc.asyncProperty(
      reading,
      fc.array(step, { minLength: 12, maxLength: 24 }),
      async (chosen, steps) => {
        await disconnectAll();
        getaround.reset();
        Object.assign(getaround, chosen);
        const agency = await newAgency({}, { historyFrom: inDays(-30).slice(0, 10) });
        const world = new World(agency);
        for (const pick of [0, 1, 2]) world.book({ pick, day: 2 * pick });
        await agency.sync();
        for (const next of steps) await world.take(next);

        expect(await agency.sync()).toMatchObject({ status: 'done' });
        const settled = await agency.everything();
        expect(await agency.sync()).toMatchObject({ imported: 0, updated: 0 });
        expect(await agency.everything()).toEqual(settled);

        const [bookings] = settled;
        for (const rental of world.rentals) {
          const found = bookings.filter(({ externalId }) => externalId === String(rental.id));
          const neverSeen =
            found.length === 0 && chosen.cancelledRentals === 'gone' && getaround.cancelled.has(rental.id);
          if (!neverSeen)
            expect(found).toMatchObject(world.deleted.has(rental.id) ? [] : [world.expectedOf(rental)]);
        }
        const holding = bookings.filter(({ status }) => status !== 'cancelled');
        for (const booking of bookings) {
          const overlapped = holding.filter(
            (other) =>
              other !== booking &&
              other.vehicleId === booking.vehicleId &&
              overlaps(periodOf(other), periodOf(booking)),
          );
          expect(booking.conflictsWith).toEqual(
            holding.includes(booking) ? overlapped.map(({ id }) => id).sort() : [],
          );
        }
      },
    );
    await fc.assert(story, { numRuns: 12, endOnFailure: true });
  },
);

import { COMMISSION, DAY_MS, toIso, TRIP_PRICE } from '@fleet/domain';

export interface Car {
  id: number;
  state: string;
  plate_number: string;
  brand: string;
  model: string;
  display_address: string;
}

export interface User {
  id: number;
  first_name: string;
  last_name: string;
  phone_number: string;
  address_line1: string;
  address_line2?: string;
  postal_code: string;
  city: string;
  country: string;
  birth_date: string;
  license_country: string;
  license_first_issue_date: string;
  license_number: string;
}

export interface Rental {
  id: number;
  car_id: number;
  user_id: number;
  starts_at: string;
  ends_at: string;
  booked_at: string;
  price: number;
  insurance_fee: number;
}

export interface Handover {
  rental_id: number;
  occurred_at: string;
  mileage?: number | null;
  fuel_level?: number | null;
  distance_driven?: number;
}

export interface Invoice {
  id: number;
  pdf_url: null;
  product_type: 'Rental';
  product_id: number;
  entity_type: 'Company';
  emitted_at: string;
  total_price: number;
  currency: string;
  charges?: { type: string; amount: number }[];
}

type NewRental = Partial<Rental> & Pick<Rental, 'starts_at' | 'ends_at'>;

/** An owner's data on Getaround, in the reference's own shapes. Whatever is left out is made up. */
export class Account {
  readonly cars = new Map<number, Car>();
  readonly users = new Map<number, User>();
  readonly rentals = new Map<number, Rental>();
  /** Pick-ups and returns, by rental. */
  readonly checkins = new Map<number, Handover>();
  readonly checkouts = new Map<number, Handover>();
  readonly invoices = new Map<number, Invoice>();
  readonly cancelled = new Set<number>();
  private lastId = 700_000;

  clear(): void {
    const { cars, users, rentals, checkins, checkouts, invoices, cancelled } = this;
    for (const records of [cars, users, rentals, checkins, checkouts, invoices, cancelled]) records.clear();
  }

  addCar({ id = ++this.lastId, ...given }: Partial<Car> = {}): Car {
    const plate_number = `GA-${id}-FR`;
    const usual = { state: 'active', brand: 'Renault', model: 'Clio', display_address: 'Lyon' };
    const car = { id, plate_number, ...usual, ...given };
    this.cars.set(id, car);
    return car;
  }

  addUser({ id = ++this.lastId, ...given }: Partial<User> = {}): User {
    const user = {
      id,
      first_name: 'Camille',
      last_name: `Driver${id}`,
      phone_number: `+336${String(id).padStart(8, '0')}`,
      address_line1: '4 rue des Lilas',
      postal_code: '69003',
      city: 'Lyon',
      country: 'FR',
      birth_date: '1988-04-12',
      license_country: 'FR',
      license_first_issue_date: '2008-06-02',
      license_number: `LIC${id}`,
      ...given,
    };
    this.users.set(id, user);
    return user;
  }

  /** Booked three days before its start, or now if that is sooner, unless told otherwise. */
  addRental({ id = ++this.lastId, ...given }: NewRental): Rental {
    const rental = {
      id,
      car_id: given.car_id ?? this.addCar().id,
      user_id: given.user_id ?? this.addUser().id,
      booked_at: toIso(Math.min(Date.now(), Date.parse(given.starts_at) - 3 * DAY_MS)),
      price: 12_000,
      insurance_fee: 1500,
      ...given,
    };
    this.rentals.set(id, rental);
    return rental;
  }

  /** Picked up, returned and invoiced, with a quarter kept as commission. */
  addFinishedRental(given: NewRental, mileage?: { start: number; end: number }): Rental {
    const rental = this.addRental(given);
    this.pickUp(rental.id, { mileage: mileage?.start });
    this.giveBack(rental.id, { mileage: mileage?.end ?? null });
    const charges = { [TRIP_PRICE]: rental.price, [COMMISSION]: -Math.round(rental.price / 4) };
    this.addInvoice(rental.id, charges, { emitted_at: rental.ends_at });
    return rental;
  }

  rental(id: number): Rental {
    const rental = this.rentals.get(id);
    if (!rental) throw new Error(`The stand-in has no rental ${id}.`);
    return rental;
  }

  changeRental(id: number, changes: Partial<Rental>): Rental {
    return Object.assign(this.rental(id), changes);
  }

  pickUp(id: number, given: Partial<Handover> = {}): void {
    this.checkins.set(id, { rental_id: id, occurred_at: notAfterNow(this.rental(id).starts_at), ...given });
  }

  giveBack(id: number, given: Partial<Handover> = {}): void {
    const occurred_at = notAfterNow(this.rental(id).ends_at);
    this.checkouts.set(id, { rental_id: id, occurred_at, distance_driven: 120, ...given });
  }

  /** Only the webhook tells anyone. */
  cancel(id: number): void {
    this.cancelled.add(id);
  }

  /** Charges are cents by type. */
  addInvoice(rentalId: number, cents: Record<string, number>, given: Partial<Invoice> = {}): Invoice {
    const charges = Object.entries(cents).map(([type, amount]) => ({ type, amount }));
    const invoice: Invoice = {
      id: ++this.lastId,
      pdf_url: null,
      product_type: 'Rental',
      product_id: rentalId,
      entity_type: 'Company',
      emitted_at: toIso(Date.now()),
      total_price: charges.reduce((sum, charge) => sum + charge.amount, 0),
      currency: 'EUR',
      charges,
      ...given,
    };
    this.invoices.set(invoice.id, invoice);
    return invoice;
  }

  /** Two upcoming rentals, 9001 and 9002, starting tomorrow and in three days. */
  addSampleRentals(): void {
    const morningIn = (days: number) => `${toIso(Date.now() + days * DAY_MS).slice(0, 10)}T09:00:00.000Z`;
    this.addCar({ id: 101, plate_number: 'GA-101-AA', brand: 'Peugeot', model: '208' });
    this.addCar({ id: 102, plate_number: 'GA-102-BB', brand: 'Renault', model: 'Kangoo' });
    this.addUser({ id: 501, first_name: 'Camille', last_name: 'Moreau' });
    this.addUser({ id: 502, first_name: 'Yanis', last_name: 'Benali' });
    this.addRental({ id: 9001, car_id: 101, user_id: 501, starts_at: morningIn(1), ends_at: morningIn(3) });
    const second = { starts_at: morningIn(3), ends_at: morningIn(6), price: 18_000 };
    this.addRental({ id: 9002, car_id: 102, user_id: 502, ...second });
  }
}

const notAfterNow = (instant: string) => (Date.parse(instant) > Date.now() ? toIso(Date.now()) : instant);

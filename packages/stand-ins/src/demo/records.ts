import { addDays, type Client, type Vehicle } from '@fleet/domain';
import type { Caller } from '../api';
import { FLEET, type Car } from './cars';
import { nth } from './dice';
import { TYPED_CLIENTS, type Person } from './people';

export interface Records {
  vehicles: Map<Car, Vehicle>;
  clients: Map<Person, Client>;
}

async function addVehicles(owner: Caller, today: string): Promise<Records['vehicles']> {
  const vehicles: Records['vehicles'] = new Map();
  for (const car of Object.values(FLEET)) {
    const { listed, ...details } = car;
    const vehicle = await owner.addVehicle({
      ...details,
      year: Number(today.slice(0, 4)) - 2 - (vehicles.size % 3),
      insuranceExpiry: addDays(today, car === FLEET.captur ? 9 : 60 + 19 * vehicles.size),
      nextServiceDate: addDays(today, car === FLEET.kangoo ? 1 : 35 + 13 * vehicles.size),
    });
    vehicles.set(car, vehicle);
  }
  return vehicles;
}

async function addClients(owner: Caller, today: string): Promise<Records['clients']> {
  const clients: Records['clients'] = new Map();
  for (const [index, person] of TYPED_CLIENTS.entries()) {
    const { street, ...details } = person;
    const client = await owner.addClient({
      ...details,
      address: `${street}\n06000 Nice`,
      // The second client's licence runs out during the rental that starts today.
      licenceExpiry: addDays(today, index === 1 ? 2 : 300 + 41 * index),
      notes: index === 0 ? 'Prefers an automatic. Always needs a child seat.' : '',
    });
    clients.set(person, client);
  }
  return clients;
}

export const addRecords = async (owner: Caller, today: string): Promise<Records> => ({
  vehicles: await addVehicles(owner, today),
  clients: await addClients(owner, today),
});

/** What gathers in real records: people typed twice, someone barred, a van at the garage. */
export async function addLooseEnds(owner: Caller, { vehicles, clients }: Records): Promise<void> {
  const retyped = nth(TYPED_CLIENTS, 5);
  await owner.addClient({
    firstName: retyped.firstName,
    lastName: retyped.lastName.toUpperCase(),
    phone: retyped.phone.replace('+33', '0'),
    notes: 'Called about a van for the spring.',
  });
  const { firstName, lastName, email } = nth(TYPED_CLIENTS, 9);
  await owner.addClient({ firstName, lastName, email });
  await owner.patch(`/clients/${clients.get(nth(TYPED_CLIENTS, 40))?.id}`, {
    doNotRent: { reason: 'Came back three days late and never paid for them.' },
  });
  await owner.patch(`/vehicles/${vehicles.get(FLEET.kangoo)?.id}`, { status: 'maintenance' });
}

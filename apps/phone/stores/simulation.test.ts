import { Caller } from '@fleet/stand-ins/api';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ApiError } from '../services/api-error';
import { anInspection, inMarch } from './testing/bodies';
import { Device, ONLINE, standInForFile, type Network } from './testing/device';

const server = standInForFile();
const RUNS = Number(process.env.SIMULATION_RUNS ?? 4);
const KINDS = ['vehicles', 'clients', 'bookings'] as const;

const ACTS = [
  'client',
  'book',
  'book',
  'book',
  'advance',
  'advance',
  'advance',
  'note',
  'move',
  'cancel',
  'delete',
] as const;
const steps = fc.array(
  fc.record({
    device: fc.nat(2),
    act: fc.constantFrom(...ACTS, 'sync', 'sync', 'restart'),
    pick: fc.nat(1000),
  }),
  { minLength: 60, maxLength: 80 },
);
const fates = fc.array(
  fc.constantFrom('ok', 'ok', 'ok', 'ok', 'drop', 'loseReply', 'repeat', 'late', 'slowReply'),
  {
    minLength: 97,
    maxLength: 97,
  },
);

/** Delays are counted in other requests rather than in time. */
function badNetwork(script: string[]) {
  let requests = 0;
  const held: { until: number; go: () => unknown }[] = [];
  const release = (now: number) => {
    const due = held.filter(({ until }) => until <= now);
    for (const entry of due) held.splice(held.indexOf(entry), 1);
    return Promise.allSettled(due.map(({ go }) => go()));
  };
  const network: Network = async (request, send, drop) => {
    const fate = script[requests++ % script.length];
    await release(requests);
    if (fate === 'drop') drop();
    if (fate === 'late') {
      held.push({ until: requests + 9, go: send });
      drop();
    }
    if (fate === 'repeat') await Promise.allSettled([send()]);
    const reply = await send().finally(() => fate === 'loseReply' && drop());
    if (fate === 'slowReply') await new Promise((resolve) => setTimeout(resolve, 5));
    return reply;
  };
  return { network, deliverAll: () => release(Infinity) };
}

async function act(phone: Device, what: string, pick: number, accepted: Set<string>) {
  const any = <K extends (typeof KINDS)[number]>(kind: K) =>
    [...phone.tables[kind].values()][pick % phone.tables[kind].size];
  const [vehicle, client, booking] = [any('vehicles'), any('clients'), any('bookings')];
  const days = inMarch((pick % 12) + 1, (pick % 12) + 3);
  const { create, update, remove, saveInspection } = phone.saving;

  if (what === 'sync') return phone.workspace.sync();
  if (what === 'restart') return phone.restart();
  if (what === 'client' || !client) {
    return accepted.add((await create('clients', { firstName: 'Client', lastName: `${pick}` })).id);
  }
  if (what === 'book' || !booking)
    return create('bookings', { vehicleId: vehicle.id, clientId: client.id, ...days });
  if (what === 'note') return update('bookings', booking, { notes: `Note ${pick}` });
  if (what === 'move') return update('bookings', booking, { ...days, vehicleId: vehicle.id });
  if (what === 'cancel') return update('bookings', booking, { status: 'cancelled' });
  if (what === 'delete') return remove('bookings', booking.id);
  if (booking.status === 'confirmed') return saveInspection(anInspection(booking.id));
  if (booking.status === 'active') return saveInspection(anInspection(booking.id, 'return', 2000 + pick));
  return update('bookings', booking, { status: 'confirmed' });
}

const byId = (rows: Iterable<{ id: string }>) => Object.fromEntries([...rows].map((row) => [row.id, row]));

it(
  'leaves three devices equal to the server after dropped, delayed and repeated requests',
  async () => {
    const property = fc.asyncProperty(steps, fates, async (plan, script) => {
      const owner = await Caller.newOwner(server().url);
      for (let n = 0; n < 3; n++) await owner.addVehicle();
      const phones = await Promise.all(
        [owner, owner, await owner.addStaff()].map((person) => Device.of(person)),
      );
      const { network, deliverAll } = badNetwork(script);
      for (const phone of phones) phone.network = network;

      const acceptedClients = new Set<string>();
      await Promise.all(
        phones.map(async (phone, n) => {
          for (const step of plan.filter(({ device }) => device === n)) {
            await act(phone, step.act, step.pick, acceptedClients).catch((error) => {
              if (!(error instanceof ApiError && error.isRefusal)) throw error;
            });
          }
        }),
      );

      for (const phone of phones) phone.network = ONLINE;
      for (const phone of phones) await phone.sync();
      await deliverAll();
      for (const phone of phones) await phone.sync();

      for (const kind of KINDS) {
        const onServer = byId((await owner.get(`/${kind}?limit=5000`)).items);
        for (const phone of phones) expect(byId(phone.tables[kind].values())).toEqual(onServer);
        if (kind === 'clients') expect(new Set(Object.keys(onServer))).toEqual(acceptedClients);
      }
      expect(phones.map((phone) => phone.view.pending)).toEqual([0, 0, 0]);
      await Promise.all(phones.map((phone) => phone.stop()));
    });
    await fc.assert(property, { numRuns: RUNS, endOnFailure: true });
  },
  RUNS * 20_000,
);

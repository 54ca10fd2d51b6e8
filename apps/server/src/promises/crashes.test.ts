import { clientTotals, DAY_MS, toIso } from '@fleet/domain';
import { Caller, formWith } from '@fleet/stand-ins/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useGetaround } from '../testing/getaround';
import { photoOf } from '../testing/photo';
import { ownStorage } from '../testing/own-storage';

const getaround = await useGetaround();
const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);
const ROWS_PER_FILE = 40;
const everything = async (owner, feed) => (await owner.get(`/${feed}?limit=5000`)).items;

/** Five kinds of work that repeat until the server dies. Each gives a check for what was acknowledged. */
function workOf(owner, photo) {
  let files = 0;
  return [
    async () => {
      const booking = await owner.addBooking();
      return async () => expect(await owner.get(`/bookings/${booking.id}`)).toEqual(booking);
    },
    async () => {
      const invoice = await owner.post(
        `/bookings/${(await owner.addBooking({ status: 'confirmed' })).id}/invoice`,
      );
      return async () => expect(await owner.get(`/invoices/${invoice.id}`)).toEqual(invoice);
    },
    async () => {
      const { id } = await owner.inspect((await owner.addBooking({ status: 'confirmed' })).id, 'checkout', {
        damages: [{ zone: 'Rear' }],
      });
      const { path } = await owner.post(`/inspections/${id}/photos`, formWith(photo, { damageIndex: 0 }));
      return async () =>
        expect((await owner.get(`/inspections/${id}`)).damages[0].photoPaths).toEqual([path]);
    },
    async () => {
      const [kept, merged] = [await owner.addBooking(), await owner.addBooking()];
      await owner.post(`/clients/${kept.clientId}/merge`, { otherId: merged.clientId });
      return async () => expect((await owner.get(`/bookings/${merged.id}`)).clientId).toBe(kept.clientId);
    },
    async () => {
      const plate = `FILE${files++}`;
      const row = (at) =>
        `${plate}-${at},${plate},Anne,Martin,${toIso(Date.UTC(2024, 0, 1 + at))},${toIso(Date.UTC(2024, 0, 2 + at))},60`;
      const csv = [
        'Id,Plate,First name,Last name,Start,End,Price',
        ...Array.from({ length: ROWS_PER_FILE }, (_, at) => row(at)),
      ].join('\n');
      const answer = await owner.send('POST', '/platform/import', formWith(csv, { source: 'other' }));
      return async () =>
        answer.body.imported && expect((await owner.get(`/vehicles?q=${plate}`)).items).not.toEqual([]);
    },
  ];
}

async function expectNothingHalfDone(owner) {
  const [vehicles, clients, bookings, invoices, inspections] = await Promise.all(
    ['vehicles', 'clients', 'bookings', 'invoices', 'inspections'].map((feed) => everything(owner, feed)),
  );
  const having = (rows, key, id) => rows.filter((row) => row[key] === id);
  expect(invoices.map(({ number }) => Number(number.slice(-4))).reverse()).toEqual(
    invoices.map((_, at) => at + 1),
  );
  for (const { id, totals } of clients)
    expect(totals).toEqual(clientTotals(having(bookings, 'clientId', id), having(invoices, 'clientId', id)));
  for (const { id, clientId, invoice, status, source } of bookings) {
    expect(having(clients, 'id', clientId)).toHaveLength(1);
    expect(having(invoices, 'bookingId', id)[0]?.id).toBe(invoice?.id);
    if (source === 'manual')
      expect(having(inspections, 'bookingId', id)).toHaveLength(status === 'active' ? 1 : 0);
  }
  for (const { id, plate, status } of vehicles) {
    const own = having(bookings, 'vehicleId', id);
    expect(status === 'rented').toBe(own.some((booking) => booking.status === 'active'));
    if (plate.startsWith('FILE')) expect(own).toHaveLength(ROWS_PER_FILE);
  }
  for (const path of inspections.flatMap(({ damages }) => damages[0].photoPaths))
    expect((await owner.get(path)).length).toBeGreaterThan(100);
}

test(
  `${ROUNDS} kills during writes lose nothing acknowledged and leave nothing half done`,
  { timeout: 0 },
  async () => {
    const { start } = await ownStorage();
    const photo = await photoOf(1, 800, 600).toBuffer();
    let program = await start();
    let checked = 0;
    for (const [acknowledgements, delayMs] of fc.sample(
      fc.tuple(fc.integer({ min: 5, max: 25 }), fc.nat(20)),
      { numRuns: ROUNDS, unbiased: true },
    )) {
      const owner = await Caller.newOwner(program.url);
      const checks = [];
      const doomed = program;
      const repeat = async (work) => {
        for (;;) if (checks.push(await work()) === acknowledgements) setTimeout(() => doomed.stop(), delayMs);
      };
      const ends = await Promise.allSettled(workOf(owner, photo).map(repeat));
      // fetch throws a TypeError when the connection dies; anything else is a refusal that should not have happened.
      expect(ends.map(({ reason }) => reason).filter((reason) => !(reason instanceof TypeError))).toEqual([]);

      program = await start();
      owner.url = program.url;
      for (const check of checks) await check();
      await expectNothingHalfDone(owner);
      checked += checks.length;
    }
    expect(checked).toBeGreaterThanOrEqual(5 * ROUNDS);
  },
);

test('a sync that is killed does not stay running, and the next one finishes its work', async () => {
  const { start } = await ownStorage({ GETAROUND_URL: getaround.url });
  const doomed = await start();
  const owner = await Caller.newOwner(doomed.url);
  await owner.patch('/platform/connection', {
    token: getaround.token,
    autoSync: false,
    historyFrom: toIso(Date.now() - DAY_MS).slice(0, 10),
  });
  getaround.inject({ path: /users/, meanwhile: () => doomed.stop(), times: 1 });
  await expect(owner.post('/platform/sync')).rejects.toThrow();

  owner.url = (await start()).url;
  expect(await everything(owner, 'bookings')).toEqual([]);
  await expect
    .poll(async () => (await owner.get('/sync-runs')).items.at(-1).status, { timeout: 50_000, interval: 500 })
    .toBe('failed');
  await owner.post('/platform/sync');
  expect(await everything(owner, 'bookings')).toHaveLength(2);
});

import { DAY_MS, monthAt, overlaps, periodOf, periodOfMonth, toIso } from '@fleet/domain';
import { Caller, formWith } from '@fleet/stand-ins/api';
import { describe, expect, it } from 'vitest';
import { aBooking } from '../../testing/records';
import { HELENE } from '../testing/bodies';
import { Device, OFFLINE, ONLINE, standInForFile } from '../testing/device';
import { BUILT_IN_RULES, listedRows } from './local-lists';
import { bookingsRead, listRead, loadNextPage, type Listing } from './questions';
import { KEPT_ENTRIES } from './trimming';

const server = standInForFile();
const MARCH = periodOfMonth('2025-03', 'Europe/Paris');
const listingAt = (phone: Device, address: string) =>
  phone.workspace.source.cache.state.answers.get(address) as Listing;

async function agency() {
  const owner = await Caller.newOwner(server().url);
  const booking = await owner.addBooking();
  const phone = await Device.of(owner);
  await bookingsRead(phone.workspace.source, MARCH).load();
  await phone.sync();
  return { owner, booking, phone };
}

describe('live data', () => {
  it('makes one request for an empty poll, and changes nothing on screen or in storage', async () => {
    const { phone } = await agency();
    const { view, reads, source, health } = phone.workspace;
    const states = () => [view, reads.store, source.cache.store, health].map((store) => store.getState());
    const before = states();
    phone.requests = [];
    phone.storage.writes = [];
    await phone.workspace.sync();
    expect(phone.requests).toEqual([expect.stringMatching(/^GET \/bookings\?.*updatedSince=/)]);
    expect(phone.storage.writes).toEqual([]);
    states().forEach((state, n) => expect(state).toBe(before[n]));
  });

  it('follows edits and deletions, and stores only the values that changed', async () => {
    const { owner, booking, phone } = await agency();
    await owner.patch(`/vehicles/${booking.vehicleId}`, { dailyRate: 70 });
    phone.storage.writes = [];
    await phone.sync();
    expect(phone.tables.vehicles.get(booking.vehicleId)?.dailyRate).toBe(70);
    expect(phone.storage.writes.length).toBeLessThanOrEqual(3);

    await owner.delete(`/bookings/${booking.id}`);
    await owner.patch(`/businesses/${owner.businessId}`, { name: 'Renamed' });
    await phone.sync();
    expect([phone.tables.bookings.size, phone.view.business.name]).toEqual([0, 'Renamed']);
  });

  it('lets no slow answer undo a later edit or deletion', async () => {
    const { owner, booking, phone } = await agency();
    const edited = await owner.addBooking();
    await owner.delete(`/bookings/${booking.id}`);
    await owner.patch(`/bookings/${edited.id}`, { notes: 'Later' });
    await phone.sync();
    phone.workspace.source.cache.keep('bookings', [booking, edited]);
    expect([...phone.tables.bookings.values()]).toMatchObject([{ id: edited.id, notes: 'Later' }]);
  });

  it('after thousands of changes, reloads what is on show and drops what it cannot vouch for', async () => {
    const { owner, booking, phone } = await agency();
    const [shown, hidden] = [await owner.addClient(HELENE), booking.clientId];
    await phone.open('clients', hidden);
    phone.workspace.reads.show({ key: 'shown', load: () => phone.open('clients', shown.id) });
    await phone.sync();

    const rows = Array.from({ length: 4500 }, (_, n) => `First${n},Last${n}`);
    await owner.post(
      '/clients/import',
      formWith(['First name,Last name', ...rows].join('\n'), {}, 'clients.csv'),
    );
    for (const id of [shown.id, hidden]) await owner.patch(`/clients/${id}`, { notes: 'Changed' });
    phone.requests = [];
    await phone.sync();
    expect(phone.requests.filter((request) => request.startsWith('GET /clients?'))).toHaveLength(3);
    expect(phone.tables.clients.get(shown.id)?.notes).toBe('Changed');
    expect(phone.tables.clients.has(hidden)).toBe(false);
  });

  it('starts afresh when the server’s clock has gone back, as after a restore', async () => {
    const { phone } = await agency();
    const { cache } = phone.workspace.source;
    cache.store.setState({ asOf: toIso(Date.now() + DAY_MS) });
    await phone.sync();
    expect([phone.tables.bookings.size, phone.tables.vehicles.size]).toEqual([0, 1]);
  });

  it('gives the survivor for a merged client, and forgets what it remembered of an erased one', async () => {
    const { owner, phone } = await agency();
    const [kept, merged] = [await owner.addClient(HELENE), await owner.addClient(HELENE)];
    await owner.post(`/clients/${kept.id}/merge`, { otherId: merged.id });
    await phone.open('clients', merged.id);
    expect(listingAt(phone, `/clients/${merged.id}`)).toEqual({ survivorId: kept.id });

    phone.workspace.source.cache.remember('/clients/similar', { items: [{ client: kept }] });
    await owner.post(`/clients/${kept.id}/erase`);
    await phone.sync();
    expect([...phone.storage.values.values()].join()).not.toContain(HELENE.lastName);
  });
});

describe('lists', () => {
  it('page, stay readable after a cold start offline, and take in a queued record', async () => {
    const { owner, booking, phone } = await agency();
    const { clientId, vehicleId } = booking;
    const on = (day: number) => ({ start: `2025-04-${day}T09:00:00Z`, end: `2025-04-${day}T18:00:00Z` });
    for (const day of [10, 20]) await owner.addBooking({ clientId, vehicleId, ...on(day) });
    const question = { address: `/bookings?clientId=${clientId}`, kind: 'bookings', pageSize: 2 } as const;
    await listRead(phone.workspace.source, question).load();
    await loadNextPage(phone.workspace.source, question);
    await phone.sync();

    phone.network = OFFLINE;
    await phone.restart();
    await phone.saving.create('bookings', { clientId, vehicleId, priceExVat: 1, ...on(15) });
    const rules = BUILT_IN_RULES.bookings!({ clientId });
    const rows = listedRows(
      listingAt(phone, question.address),
      phone.tables.bookings,
      phone.view.queuedIds,
      rules,
    );
    expect(rows.map(({ start }) => start.slice(5, 10))).toEqual(['04-20', '04-15', '04-10', '03-10']);
    expect(phone.tables.vehicles.has(vehicleId)).toBe(true);
  });
});

describe('storage', () => {
  const MB = 1024 * 1024;
  const manyBookings = () =>
    Array.from({ length: 10_000 }, (_, n) => {
      const start = Date.now() + ((n - 8000) * DAY_MS) / 10;
      return aBooking({ start: toIso(start), end: toIso(start + DAY_MS), notes: 'Привет '.repeat(10) });
    });

  it('keeps the queue and the current month out of 10,000 bookings, within a phone’s limits', async () => {
    const { booking, phone } = await agency();
    Object.assign(phone.storage, { mostPerValue: 2 * MB, mostInAll: 6 * MB });
    const bookings = manyBookings();
    phone.workspace.source.cache.keep('bookings', bookings);
    phone.network = OFFLINE;
    for (let n = 0; n < 20; n++) await phone.saving.create('clients', { ...HELENE, notes: `${n}` });
    await phone.sync();
    await phone.restart();

    expect(phone.writes.map(({ body }) => Number(body.notes))).toEqual([...Array(20).keys()]);
    const month = periodOfMonth(monthAt(Date.now(), 'Europe/Paris'), 'Europe/Paris');
    const thisMonth = bookings.filter((row) => overlaps(periodOf(row), month));
    expect(thisMonth.length).toBeGreaterThan(250);
    expect(thisMonth.filter(({ id }) => !phone.tables.bookings.has(id))).toEqual([]);
    expect(phone.tables.vehicles.has(booking.vehicleId)).toBe(true);

    const sizes = [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(500_000);
    expect(sizes.reduce((a, b) => a + b)).toBeLessThan(4_000_000);
    expect(phone.workspace.health.getState().storageFull).toBe(false);
  });

  it('when full, gives up the cache for the queue and says so; with no room at all, refuses the save', async () => {
    const { owner, phone } = await agency();
    phone.workspace.source.cache.keep('bookings', manyBookings().slice(-100));
    await phone.sync();
    phone.network = OFFLINE;
    phone.storage.mostInAll = phone.storage.size;
    await phone.saving.create('clients', HELENE);
    expect(phone.workspace.health.getState().storageFull).toBe(true);

    phone.storage.mostInAll = phone.storage.size;
    await expect(phone.saving.create('clients', HELENE)).rejects.toMatchObject({ code: 'storage_full' });
    await phone.sync();
    await phone.restart();
    phone.network = ONLINE;
    await phone.sync();
    expect((await owner.get('/clients?q=helene')).items).toHaveLength(1);
  });
});

it('bounds its memory in a long run, keeping what is on show and loading again what it dropped', async () => {
  const { booking, phone } = await agency();
  const { source, reads } = phone.workspace;
  const longAgo = { start: '2020-01-01T10:00:00.000Z', end: '2020-01-02T10:00:00.000Z' };
  const browse = async () => {
    source.cache.keep(
      'bookings',
      Array.from({ length: 2 * KEPT_ENTRIES }, () => aBooking(longAgo)),
    );
    await phone.sync();
  };
  const march = bookingsRead(source, MARCH);
  const hide = reads.show(march);
  const tomorrows = aBooking({ start: toIso(Date.now() + DAY_MS), end: toIso(Date.now() + 2 * DAY_MS) });
  source.cache.merge('bookings', [tomorrows]);
  await browse();
  expect(phone.tables.bookings.size).toBeLessThanOrEqual(KEPT_ENTRIES);
  expect([booking, tomorrows].map(({ id }) => phone.tables.bookings.has(id))).toEqual([true, true]);
  expect(phone.tables.vehicles.has(booking.vehicleId)).toBe(true);

  hide();
  source.cache.usedAt.set(`bookings ${booking.id}`, 0);
  await browse();
  expect(phone.tables.bookings.has(booking.id)).toBe(false);
  expect(source.cache.state.answers.has(march.key)).toBe(false);
  reads.show(march);
  await expect.poll(() => phone.tables.bookings.has(booking.id)).toBe(true);
});

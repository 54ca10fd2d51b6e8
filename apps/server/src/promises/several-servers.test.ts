import { DAY_MS, toIso } from '@fleet/domain';
import { Caller } from '@fleet/stand-ins/api';
import { describe, expect, test } from 'vitest';
import { useGetaround } from '../testing/getaround';
import { ownStorage } from '../testing/own-storage';
import { POSTGRES_URL } from '../testing/server';

const getaround = await useGetaround();
const connect = (owner) =>
  owner.patch('/platform/connection', {
    token: getaround.token,
    autoSync: false,
    historyFrom: toIso(Date.now() - DAY_MS).slice(0, 10),
  });

/** One owner, reaching two processes that start together on an empty database. */
async function ownerOnTwoServers(settings = {}) {
  const { start } = await ownStorage({ GETAROUND_URL: getaround.url, ...settings });
  const [one, two] = await Promise.all([start(), start()]);
  const owner = await Caller.newOwner(one.url);
  return [owner, new Caller(two.url, owner.token)];
}

describe.skipIf(!POSTGRES_URL)('two processes on one PostgreSQL', () => {
  test('never double-book, repeat an invoice number or hide a change from a poll', async () => {
    const servers = await ownerOnTwoServers();
    const [owner] = servers;
    const ids = { vehicleId: (await owner.addVehicle()).id, clientId: (await owner.addClient()).id };
    const seen = new Map();
    let { asOf } = await owner.get('/bookings');
    let polls = 0;
    const poll = async () => {
      const feed = await servers[polls++ % 2].get(`/bookings?limit=5000&updatedSince=${asOf}`);
      for (const booking of feed.items) seen.set(booking.id, booking);
      asOf = feed.asOf;
    };
    let isWriting = true;
    const polling = (async () => {
      while (isWriting) await poll();
    })();

    const race = async (day) => {
      const booking = {
        ...ids,
        start: toIso(Date.UTC(2025, 2, day)),
        end: toIso(Date.UTC(2025, 2, day + 1)),
        priceExVat: 10,
      };
      const answers = await Promise.all(
        [...servers, ...servers].map((server) => server.send('POST', '/bookings', booking)),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
      const path = `/bookings/${answers.find(({ status }) => status === 201).body.id}`;
      await servers[day % 2].patch(path, { status: 'confirmed' });
      return Number((await servers[day % 2].post(`${path}/invoice`)).number.slice(-4));
    };
    const days = Array.from({ length: 20 }, (_, at) => at + 1);
    const numbers = await Promise.all(days.map(race)).finally(() => (isWriting = false));
    await polling;
    await poll();

    expect(numbers.sort((a, b) => a - b)).toEqual(days);
    expect(seen).toEqual(
      new Map((await owner.get('/bookings')).items.map((booking) => [booking.id, booking])),
    );
  });

  test('each find a client that the other has just changed', async () => {
    const [one, two] = await ownerOnTwoServers();
    const { id } = await one.addClient();
    expect((await two.get('/clients?q=dupont')).items).toHaveLength(1);
    await one.patch(`/clients/${id}`, { lastName: 'Martin' });
    expect((await two.get('/clients?q=dupont')).items).toEqual([]);
  });

  test('run one sync for a business, with a token that either sealed', async () => {
    const [one, two] = await ownerOnTwoServers();
    await connect(one);
    const before = getaround.count(/rentals\/9001\.json/);
    const runs = await Promise.all([one, two].map((server) => server.post('/platform/sync')));
    expect(runs[1].id).toBe(runs[0].id);
    expect([
      (await two.get('/bookings')).items.length,
      getaround.count(/rentals\/9001\.json/) - before,
    ]).toEqual([2, 1]);
  });

  test('share one limit on requests to the platform', async () => {
    const [one, two] = await ownerOnTwoServers({ GETAROUND_RATE_PER_MIN: '6' });
    const owners = [one, await Caller.newOwner(two.url)];
    await Promise.all(owners.map(connect));
    const before = getaround.count();
    const answers = await Promise.all(owners.map((owner) => owner.send('POST', '/platform/sync')));
    expect(answers.map(({ status }) => status)).toEqual([202, 202]);
    expect(getaround.count() - before).toSatisfy((requests) => requests > 0 && requests <= 6);
  });
});

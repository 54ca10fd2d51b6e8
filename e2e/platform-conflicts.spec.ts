import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { answer, button, field, text } from './support/controls';
import { bookingsOf, expect, nextWeek, test as base, wallTimeNextWeek } from './support/platform';

const test = base.extend<{ clash: { vehicleId: string; clientId: string } }>({
  /** Jean has the Clio from Monday to Wednesday; on the platform, not yet synced, Camille has it from Tuesday. */
  clash: async ({ owner, getaround, connect }, use) => {
    const { id: vehicleId } = await owner.addVehicle({ plate: 'AB-123-CD', category: 'City' });
    await owner.addVehicle({ plate: 'AA-111-AA', model: 'Trafic', category: 'Van' });
    await owner.addVehicle({ plate: 'EF-456-GH', model: 'Twingo', category: 'City' });
    const { id: clientId } = await owner.addClient();
    const period = { start: nextWeek(0), end: nextWeek(2) };
    await owner.addBooking({ vehicleId, clientId, ...period, status: 'confirmed', notes: 'Child seat.' });
    getaround.addRental({
      car_id: getaround.addCar({ plate_number: 'ab 123 cd' }).id,
      user_id: getaround.addUser({ last_name: 'Moreau' }).id,
      starts_at: nextWeek(1),
      ends_at: nextWeek(4),
    });
    await connect();
    await use({ vehicleId, clientId });
  },
});

const barsInConflict = (page: Page) => button(page, /, conflict$/);

const WAYS_OUT: Record<string, { take: (page: Page) => Promise<void>; leaves: object[] }> = {
  'moving ours to a free vehicle': {
    async take(page) {
      await expect(button(page, /Twingo|Trafic/)).toHaveText([/Twingo.*Same category/, /Trafic/]);
      await expectAccessible(page);
      await button(page, /Twingo/).click();
      await answer(page, 'Move');
    },
    leaves: [{ status: 'confirmed' }, { status: 'confirmed', end: nextWeek(2) }],
  },
  'changing our dates': {
    async take(page) {
      await button(page, /Change the dates/).click();
      await field(page, 'End').fill(wallTimeNextWeek(1));
      await button(page, 'Save').click();
    },
    leaves: [{ start: nextWeek(1) }, { end: nextWeek(1) }],
  },
  'cancelling one': {
    async take(page) {
      await button(page, /Cancel the booking.*Camille Moreau/).click();
      await answer(page, 'Cancel booking');
    },
    leaves: [{ source: 'platform', status: 'cancelled' }, { status: 'confirmed' }],
  },
  'joining them as the same rental': {
    async take(page) {
      await button(page, /Same rental/).click();
      await answer(page, 'Join');
    },
    leaves: [{ clientName: 'Jean Dupont', notes: 'Child seat.', end: nextWeek(4), totalIncVat: 120 }],
  },
};

for (const [way, { take, leaves }] of Object.entries(WAYS_OUT))
  test(`a conflict from a sync is cleared on a second device by ${way}`, async ({
    page,
    open,
    openDevice,
    server,
    owner,
    clash,
  }) => {
    const counter = await openDevice('calendar', server.staff);
    await button(counter, 'Next week').click();
    await expect(button(counter, /Jean Dupont/)).toBeVisible();
    await expect(barsInConflict(counter)).toHaveCount(0);

    await open('platform');
    await button(page, 'Sync now').click();
    await expect(barsInConflict(counter)).toHaveCount(2);
    expect(await bookingsOf(owner)).toMatchObject([{ vehicleId: clash.vehicleId }, clash]);

    await button(page, 'Back').click();
    await button(page, 'Next week').click();
    await button(page, /Camille Moreau.*conflict$/).click();
    await button(page, 'Resolve').click();
    await expect(text(page, 'Booked twice for 24 hours')).toBeVisible();
    await take(page);

    await expect(text(page, 'This booking no longer overlaps another.')).toBeVisible();
    await expect(barsInConflict(counter)).toHaveCount(0);
    expect(await bookingsOf(owner)).toMatchObject(leaves);
    await button(page, 'Done').click();
    await expect(text(page, 'Changes here do not reach the platform.')).toBeVisible();
  });

test('both histories lead to the conflict, and a join is undone from there or from the booking', async ({
  page,
  open,
  owner,
  server,
  clash,
  sync,
}) => {
  await sync();
  await open(`vehicles/${clash.vehicleId}`, server.staff);
  await expect(button(page, 'Conflict: resolve')).toHaveCount(2);
  await open(`clients/${clash.clientId}`, server.staff);
  await button(page, 'Conflict: resolve').click();
  const join = async () => {
    await button(page, /Same rental/).click();
    await answer(page, 'Join');
    await expect(text(page, 'Joined as one rental')).toBeVisible();
  };

  await join();
  await expectAccessible(page);
  await button(page, 'Undo the join').click();
  await expect(text(page, 'Booked twice for 24 hours')).toBeVisible();

  await join();
  await button(page, /Jean Dupont/).click();
  await button(page, 'Undo the join').click();
  await answer(page, 'Separate');
  await expect(button(page, 'Resolve')).toBeVisible();
  expect(await bookingsOf(owner)).toMatchObject([
    { source: 'platform', clientName: 'Camille Moreau' },
    { source: 'manual', notes: 'Child seat.', end: nextWeek(2) },
  ]);
});

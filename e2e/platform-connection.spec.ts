import { HOUR_MS, type PlatformConnection } from '@fleet/domain';
import { expectAccessible } from './support/accessibility';
import { answer, button, field, tab, text } from './support/controls';
import { bookingsOf, expect, nextWeek, test } from './support/platform';

test('acceptance check 10: Sync now creates two platform bookings, and syncing again creates none', async ({
  page,
  open,
  owner,
  getaround,
  connect,
}) => {
  getaround.addSampleRentals();
  await connect();
  await open('settings');
  await button(page, /Platform connection/).click();
  await expect(text(page, 'Never')).toBeVisible();

  await button(page, 'Sync now').click();
  await expect(text(page, '2 imported')).toBeVisible();
  await expect(text(page, 'Never')).toBeHidden();
  const imported = await bookingsOf(owner);
  expect(imported.map(({ externalId, source }) => [externalId, source])).toEqual([
    ['9002', 'platform'],
    ['9001', 'platform'],
  ]);

  await button(page, 'Sync now').click();
  await expect(text(page, 'Nothing new')).toBeVisible();
  expect(await bookingsOf(owner)).toEqual(imported);
  await expectAccessible(page);
});

test('a pasted token starts the import, which shows its progress; disconnecting keeps the rentals', async ({
  page,
  open,
  owner,
  getaround,
}) => {
  getaround.addSampleRentals();
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  getaround.inject({ path: /rentals\/\d+\.json/, meanwhile: () => held });
  await open('platform');
  await button(page, 'Connect').click();
  await expect(text(page, 'Paste the token.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Token').fill(`Bearer ${getaround.token} `);
  await button(page, 'Connect').click();
  await expect(page.getByRole('progressbar', { name: 'Import' })).toBeVisible();
  release();
  await expect(text(page, 'Latest: 2 imported')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Auto-sync' })).toBeChecked();

  await button(page, /Disconnect/).click();
  await answer(page, 'Disconnect');
  await expect(text(page, 'Not connected')).toBeVisible();
  expect(await bookingsOf(owner)).toHaveLength(2);
});

test('the toggle, the VAT basis, the history and the webhook secret are saved and take effect', async ({
  page,
  open,
  owner,
  server,
  getaround,
  connect,
  sync,
}) => {
  const rental = getaround.addRental({ starts_at: nextWeek(1), ends_at: nextWeek(3) });
  await connect();
  await sync();
  await open('platform');
  const saved = () => owner.get<PlatformConnection>('/platform/connection');

  await page.getByRole('switch', { name: 'Prices include VAT' }).click();
  await answer(page, 'Change');
  await expect.poll(() => bookingsOf(owner)).toMatchObject([{ priceExVat: 120 }]);

  await page.getByRole('switch', { name: 'Auto-sync' }).click();
  await expect.poll(saved).toMatchObject({ autoSync: true });

  await button(page, /History/).click();
  await field(page, 'Import history from').fill('2024-05-01');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'From 1 May 2024')).toBeVisible();

  await button(page, /cancellations show late/).click();
  const address = server.url + (await saved()).webhookPath;
  await expect(text(page, address)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Secret').fill(getaround.webhookSecret);
  await button(page, 'Save').click();
  await expect(text(page, 'No event received yet')).toBeVisible();

  getaround.cancel(rental.id);
  expect(await getaround.sendEvent(address, 'rental.canceled', { rental_id: rental.id })).toBeLessThan(300);
  await expect.poll(() => bookingsOf(owner)).toMatchObject([{ status: 'cancelled' }]);
  await expect(text(page, /^Last event /)).toBeVisible();
});

test('the log tells what changed, and the booking what the platform paid', async ({
  page,
  open,
  getaround,
  connect,
  sync,
}) => {
  const { id } = getaround.addRental({ starts_at: nextWeek(1), ends_at: nextWeek(3), price: 10_000 });
  await connect();
  await sync();
  getaround.changeRental(id, { price: 13_200 });
  getaround.addInvoice(id, {
    driver_rental_payment: 12_000,
    extra_distance_payment: 1200,
    drivy_service_fee: -3000,
  });
  await sync();
  await sync();

  await open('platform/log');
  await expect(button(page, /1 imported/)).toBeVisible();
  await expect(text(page, 'Nothing new')).toBeHidden();
  await expectAccessible(page);
  await button(page, /1 updated/).click();
  await expect(text(page, 'Was €83.33')).toBeVisible();
  await expect(text(page, 'Now €110.00')).toBeVisible();
  await expectAccessible(page);

  await button(page, new RegExp(`Rental ${id}`)).click();
  for (const shown of [
    '€110.00',
    'Commission',
    '-€30.00',
    '€102.00',
    'Changes here do not reach the platform.',
  ])
    await expect(text(page, shown)).toBeVisible();
  await expect(text(page, 'Vehicle: added by the import.')).toBeVisible();
  await expectAccessible(page);
});

test('a refused token warns everyone on the calendar until the owner replaces it', async ({
  page,
  open,
  openDevice,
  server,
  getaround,
  connect,
  sync,
}) => {
  getaround.addSampleRentals();
  await connect();
  await sync();
  getaround.token = 'a-new-token';
  await sync();
  const warning = /Getaround refuses the token/;

  const counter = await openDevice('calendar', server.staff);
  await expect(button(counter, warning)).toContainText('Tell the owner');
  await expectAccessible(counter);

  await open('calendar');
  await button(page, warning).click();
  await expect(text(page, 'Token refused')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Enter a new token').click();
  await field(page, 'Token').fill('a-new-token');
  await expectAccessible(page);
  await button(page, 'Save and sync').click();
  await expect(text(page, 'Connected')).toBeVisible();

  await tab(counter, 'Vehicles').click();
  await tab(counter, 'Calendar').click();
  await expect(button(counter, warning)).toBeHidden();
});

test('the owner’s app syncs when it opens and six hours later', async ({
  page,
  open,
  owner,
  getaround,
  connect,
}) => {
  getaround.addSampleRentals();
  await connect({ autoSync: true });
  await page.clock.install();
  await open('vehicles');
  await expect(text(page, 'GA-101-AA')).toBeVisible();

  getaround.addRental({ starts_at: nextWeek(1), ends_at: nextWeek(3) });
  await page.clock.fastForward(6 * HOUR_MS + 60_000);
  await expect.poll(() => bookingsOf(owner)).toHaveLength(3);
});

import { DAY_MS, toIso, type Page as Listing, type Vehicle } from '@fleet/domain';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { answer, button, field, text } from './support/controls';
import { bookingsOf, expect, nextWeek, test } from './support/platform';

const card = (page: Page, title: string | RegExp) => page.getByRole('group', { name: title });

test('staff complete one new vehicle and join another to one of theirs', async ({
  page,
  open,
  owner,
  server,
  getaround,
  connect,
  sync,
}) => {
  getaround.addSampleRentals();
  const ours = await owner.addVehicle({ plate: 'WW-102-BB', model: 'Kangoo' });
  await connect();
  await sync();
  await open('calendar', server.staff);
  await button(page, 'Inbox, 2').click();

  await button(card(page, /GA-102-BB/), 'It is one of ours').click();
  await expectAccessible(page);
  await button(page, /WW-102-BB/).click();
  await answer(page, 'Join');
  await expect(card(page, /GA-102-BB/)).toBeHidden();

  await button(card(page, /GA-101-AA/), 'Complete it').click();
  await field(page, 'Daily rate').fill('39');
  await button(page, 'Save').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Inbox')).toBeVisible();

  expect((await owner.get<Listing<Vehicle>>('/vehicles')).items).toMatchObject([
    { plate: 'GA-101-AA', dailyRate: 39, needsReview: false },
    { plate: 'WW-102-BB' },
  ]);
  expect(await bookingsOf(owner)).toMatchObject([{ externalId: '9002', vehicleId: ours.id }, {}]);
});

test('a disputed date, old doubtful rentals and a duplicate each take a tap or two, once', async ({
  page,
  open,
  owner,
  getaround,
  connect,
  sync,
}) => {
  await owner.addVehicle({ plate: 'AB-123-CD' });
  const car_id = getaround.addCar({ plate_number: 'AB-123-CD' }).id;
  const daysAgo = (days: number) => toIso(Date.now() - days * DAY_MS);
  for (const days of [60, 70, 80])
    getaround.addRental({ car_id, starts_at: daysAgo(days), ends_at: daysAgo(days - 2) });
  const moved = getaround.addRental({ car_id, starts_at: nextWeek(1), ends_at: nextWeek(2) });
  await connect();
  await sync();
  const [booking] = await bookingsOf(owner);
  await owner.patch(`/bookings/${booking!.id}`, { end: nextWeek(3, '11:00') });
  getaround.changeRental(moved.id, { ends_at: nextWeek(4, '18:00') });
  await sync();
  await owner.addClient({ phone: '06 12 34 56 78' });
  await owner.addClient({ phone: '+33612345678' });

  await open('inbox');
  const dispute = card(page, /changed on Getaround/);
  await expect(dispute).toContainText(/Here.*11:00.*Platform.*18:00/);
  await expectAccessible(page);
  await button(dispute, 'Use Getaround’s').click();
  await expect(dispute).toBeHidden();

  const old = card(page, 'Did 3 old rentals take place?');
  await button(old, 'See them').click();
  await expect(button(page.getByRole('dialog'), /AB-123-CD/)).toHaveCount(3);
  await button(page, 'Close').click();
  await button(old, 'All took place').click();
  await answer(page, 'All took place');
  await expect(old).toBeHidden();

  await button(page, 'Same person: merge').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Different people').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();

  await sync();
  expect(await owner.get('/reviews')).toMatchObject({ items: [] });
  const completed = { status: 'completed' };
  expect(await bookingsOf(owner)).toMatchObject([
    { end: nextWeek(4, '18:00') },
    completed,
    completed,
    completed,
  ]);
});

test('rentals typed before the first import are joined all at once, or all but some', async ({
  page,
  open,
  owner,
  getaround,
  connect,
  sync,
}) => {
  const { id: vehicleId } = await owner.addVehicle({ plate: 'AB-123-CD' });
  const { id: clientId } = await owner.addClient({ phone: '+33612345678' });
  const car_id = getaround.addCar({ plate_number: 'AB-123-CD' }).id;
  const user_id = getaround.addUser({
    first_name: 'Jean',
    last_name: 'Dupont',
    phone_number: '0612345678',
  }).id;
  for (const day of [0, 3, 6, 9, 12, 15]) {
    await owner.addBooking({ vehicleId, clientId, start: nextWeek(day), end: nextWeek(day + 2) });
    getaround.addRental({ car_id, user_id, starts_at: nextWeek(day, '10:30'), ends_at: nextWeek(day + 2) });
  }
  await connect();
  await sync();

  await open('inbox');
  await button(page, 'See them').click();
  for (const left of [5, 4, 3]) {
    await page.getByRole('checkbox', { checked: true }).first().click();
    await expect(button(page, `Join ${left} pairs`)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Join 3 pairs').click();
  await answer(page, 'Join all');
  await expect(text(page, '3 pairs joined')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'The bookings are separate again')).toBeVisible();
  expect(await bookingsOf(owner)).toHaveLength(12);

  // Pairs that someone separated are not suggested again.
  await button(page, 'Back').click();
  await button(page, 'Join them all').click();
  await answer(page, 'Join them all');
  await expect(text(page, '3 pairs joined')).toBeVisible();
  expect(await bookingsOf(owner)).toHaveLength(9);
});

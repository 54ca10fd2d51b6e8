import type { Booking, Feed } from '@fleet/domain';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { addParties, bar, FIRST_OF_MARCH, formLink } from './support/bookings';
import { answer, button, field, fill, text } from './support/controls';
import { expect, test } from './support/fixtures';

const isCached = (page: Page, id: string) =>
  page.evaluate((wanted) => {
    const keys = Object.keys(localStorage);
    return keys.some((key) => key.endsWith('.asOf')) && Object.values(localStorage).join().includes(wanted);
  }, id);

test('a cold start offline shows the calendar, and a new client, their booking and Confirm are sent later', async ({
  page,
  server,
  owner,
  open,
}) => {
  const parties = await addParties(owner);
  const cached = await owner.addBooking(parties);
  await page.clock.setFixedTime('2025-03-10T12:00:00Z');
  await open('calendar');
  for (const id of [cached.id, 'AB-123-CD']) await expect.poll(() => isCached(page, id)).toBe(true);

  server.faults = { offline: true };
  await page.reload();
  await expect(bar(page)).toBeVisible();
  await expect(text(page, 'Offline · showing saved data')).toBeVisible();

  await button(page, 'Book AB-123-CD').click({ position: { x: 240, y: 20 } });
  await button(page, /^Client: /).click();
  await button(page, 'New client').click();
  await fill(page, { 'First name': 'Hélène', 'Last name': 'Lefèvre' });
  await button(page.getByRole('dialog'), /^(Add|Save)/).click();
  await expect(button(page, 'Client: Hélène Lefèvre')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Confirm').click();
  await expect(button(page, 'Start')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Offline · 3 changes pending')).toBeVisible();
  server.faults = {};
  await expect(text(page, /pending$|^Offline/)).toBeHidden();
  const { items } = await owner.get<Feed<Booking>>('/bookings');
  expect(items).toMatchObject([{ clientName: 'Hélène Lefèvre', status: 'confirmed' }, { id: cached.id }]);
});

test('a refused booking waits under Not saved with what depends on it, until it is corrected', async ({
  page,
  context,
  owner,
  open,
}) => {
  const parties = await addParties(owner);
  await page.clock.setFixedTime(FIRST_OF_MARCH);
  await open(formLink({ ...parties, day: '2025-03-10' }));
  await expect(button(page, 'Client: Jean Dupont')).toBeVisible();
  await expect(field(page, 'Price excluding VAT')).toHaveValue('45.00');

  await context.setOffline(true);
  await fill(page, { Notes: 'Child seat' });
  await button(page, 'Save').click();
  await button(page, 'Confirm').click();
  await expect(text(page, 'Offline · 2 changes pending')).toBeVisible();
  await owner.addBooking(parties);
  await context.setOffline(false);

  await button(page, '2 changes not saved').click();
  await expect(text(page, /^Booking conflict: AB-123-CD is already booked/)).toBeVisible();
  await expect(text(page, /^It needs “New booking/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Discard').first().click();
  await answer(page, 'Cancel');

  await button(page, 'Correct').click();
  await expect(field(page, 'Notes')).toHaveValue('Child seat');
  await fill(page, { Start: '2025-03-20T09:00' });
  await button(page, 'Save').click();
  await expect(text(page, 'Everything is saved')).toBeVisible();
  const { items } = await owner.get<Feed<Booking>>('/bookings');
  expect(items[0]).toMatchObject({
    start: '2025-03-20T08:00:00.000Z',
    notes: 'Child seat',
    status: 'confirmed',
  });
});

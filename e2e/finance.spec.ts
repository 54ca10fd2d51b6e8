import { readFile } from 'node:fs/promises';
import { pdfText } from '../apps/server/src/testing/pdf-text';
import { expectAccessible } from './support/accessibility';
import { button, field, text } from './support/controls';
import { expect, nextWeek, test, wallTimeNextWeek } from './support/platform';

const tile = (page, spoken: string) => page.getByRole('group', { name: spoken });

async function chooseMarch2025(page) {
  await button(page, /^Month: /).click();
  const sheet = page.getByRole('dialog');
  const shown = Number(await text(sheet, /^\d{4}$/).textContent());
  for (let year = shown; year > 2025; year--) await button(sheet, 'Previous year').click();
  await expectAccessible(page);
  await field(sheet, 'March 2025').click();
}

test('check 8, finance: two March rentals show 150.00, 30.00 and 180.00, on screen and in the report', async ({
  page,
  open,
  owner,
}) => {
  const { id: vehicleId } = await owner.addVehicle({ plate: 'AB-123-CD' });
  await owner.addBooking({ vehicleId, status: 'completed', priceExVat: 100 });
  await owner.addBooking({ status: 'completed', priceExVat: 50 });
  await owner.addBooking({ status: 'confirmed', priceExVat: 999 });
  await open('finance');
  await chooseMarch2025(page);

  await expect(tile(page, 'Revenue excl. VAT: €150.00')).toBeVisible();
  await expect(tile(page, 'VAT collected: €30.00')).toBeVisible();
  await expect(tile(page, 'Revenue incl. VAT: €180.00')).toBeVisible();
  await expect(tile(page, 'Rentals: 2')).toBeVisible();
  await expect(tile(page, 'Utilisation: 4.3%')).toBeVisible();
  await expect(page.getByRole('img', { name: /April 2024, €0.00;.*March 2025, €150.00$/ })).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, 'Export monthly report').click();
  const report = await downloading;
  expect(report.suggestedFilename()).toBe('report-2025-03.pdf');
  expect(await pdfText(await readFile(await report.path()))).toMatch(
    /March 2025.*€150\.00.*€30\.00.*€180\.00/s,
  );

  await button(page, /AB-123-CD.*€100\.00/).click();
  await expect(tile(page, 'Revenue: €100.00')).toBeVisible();
});

test('what is owed follows the invoices, and leads to them', async ({ page, open, owner }) => {
  const booking = await owner.addBooking({ status: 'completed' });
  await open('finance');
  await expect(text(page, 'Nothing is owed')).toBeVisible();
  await owner.post(`/bookings/${booking.id}/invoice`);
  await button(page, /€120\.00 owed on 1 invoice/).click();
  await expect(page).toHaveURL(/\/invoices$/);
});

test('offline, a month seen before stays readable and another shows no figures', async ({
  page,
  open,
  server,
}) => {
  await open('finance');
  await expect(tile(page, 'Rentals: 0')).toBeVisible();
  await expectAccessible(page);
  server.faults = { offline: true };

  await button(page, 'Previous month').click();
  await expect(text(page, 'Could not load this')).toBeVisible();
  await expect(tile(page, 'Rentals: 0')).toBeHidden();

  await button(page, 'Next month').click();
  await expect(text(page, 'These are the last figures received.')).toBeVisible();
  await button(page, 'Export monthly report').click();
  await expect(text(page, /^Exporting a report needs a connection/)).toBeVisible();
});

test('a counted booking that is in conflict is listed for its month', async ({
  page,
  open,
  owner,
  getaround,
  connect,
  sync,
}) => {
  const { id: vehicleId } = await owner.addVehicle({ plate: 'AB-123-CD' });
  await owner.addBooking({ vehicleId, start: nextWeek(0), end: nextWeek(2), status: 'active' });
  getaround.addRental({
    car_id: getaround.addCar({ plate_number: 'AB-123-CD' }).id,
    user_id: getaround.addUser({ last_name: 'Moreau' }).id,
    starts_at: nextWeek(1),
    ends_at: nextWeek(4),
  });
  await connect();
  await sync();
  await open(`finance/${wallTimeNextWeek(2).slice(0, 7)}/conflicts`);
  await expect(text(page, 'Jean Dupont')).toBeVisible();
  await expect(button(page, 'Conflict: resolve')).toBeVisible();
  await expectAccessible(page);
});

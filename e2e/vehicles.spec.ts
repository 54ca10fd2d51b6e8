import { expectAccessible } from './support/accessibility';
import { answer, button, field, fill, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

const CLIO = { Plate: 'ab-123-cd', Make: 'Renault', Model: 'Clio' };

test('check 2, vehicle add: it is listed as available', async ({ page, open, owner }) => {
  await open('vehicles');
  await button(page, 'Add vehicle').click();
  await fill(page, { ...CLIO, 'Daily rate': '1 107,00', Mileage: '45 200' });
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(button(page, /AB-123-CD/)).toContainText('Available');
  await expectAccessible(page);
  expect((await owner.get('/vehicles')).items).toMatchObject([
    { plate: 'AB-123-CD', status: 'available', dailyRate: 1107, mileage: 45_200 },
  ]);
});

test('a plate in use is refused at its field, and leaving asks before the text is lost', async ({
  page,
  open,
  owner,
}) => {
  await owner.addVehicle({ plate: 'AB 123 CD' });
  await open('vehicles');
  await button(page, 'Add vehicle').click();
  await fill(page, CLIO);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('already in your fleet');
  await expect(field(page, 'Plate')).toBeFocused();

  await button(page, 'Back').click();
  await expectAccessible(page);
  await answer(page, 'Keep editing');
  await expect(field(page, 'Make')).toHaveValue('Renault');
  await page.goBack();
  await answer(page, 'Discard');
  await expect(button(page, /AB 123 CD/)).toBeVisible();
  await expect(page).toHaveURL(/\/app\/vehicles$/);
});

test('a date saved from Los Angeles, then Auckland, stays 31 March', async ({ openDevice, owner }) => {
  const { id } = await owner.addVehicle();
  const edits = [
    ['America/Los_Angeles', { 'Insurance expiry': '2026-03-31' }],
    ['Pacific/Auckland', { 'Next service': '2026-03-31' }],
  ] as const;
  for (const [timezoneId, values] of edits) {
    const device = await openDevice(`vehicles/${id}`, owner, { timezoneId });
    await button(device, 'Edit').click();
    await fill(device, values);
    await expect(field(device, 'Insurance expiry')).toHaveValue('2026-03-31');
    await button(device, 'Save').click();
    await expect(text(device, '31 Mar 2026').first()).toBeVisible();
  }
  expect(await owner.get(`/vehicles/${id}`)).toMatchObject({
    insuranceExpiry: '2026-03-31',
    nextServiceDate: '2026-03-31',
  });
});

test('a vehicle with bookings shows its revenue, and is archived and restored', async ({
  page,
  open,
  owner,
}) => {
  const { vehicleId } = await owner.addBooking({ status: 'completed' });
  await open(`vehicles/${vehicleId}`);
  await expect(field(page, 'Revenue: €100.00, €120.00 with VAT')).toBeVisible();
  await expect(button(page, /Jean Dupont/)).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Archive').click();
  await answer(page, 'Archive');
  await expect(text(page, 'Archived')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(text(page, 'Available')).toBeVisible();
});

test('a vehicle that was never booked can be deleted', async ({ page, open, owner }) => {
  await owner.addVehicle({ plate: 'AB-123-CD' });
  await open('vehicles');
  await button(page, /AB-123-CD/).click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(text(page, 'No vehicles yet')).toBeVisible();
  await expect.poll(async () => (await owner.get('/vehicles?archived=true')).items).toEqual([]);
});

test('a vehicle archived while it is out stays on the calendar and in due back until it is returned', async ({
  page,
  open,
  owner,
}) => {
  const { id: vehicleId } = await owner.addVehicle({ plate: 'AB-123-CD' });
  await owner.addBooking({ vehicleId, status: 'active' });
  await open(`vehicles/${vehicleId}`);
  await expect(text(page, 'Out with Jean Dupont')).toBeVisible();
  await button(page, 'Archive').click();
  await answer(page, 'Archive');
  await button(page, 'Back').click();
  await tab(page, 'Calendar').click();
  await expect(button(page, /^AB-123-CD ?Archived/)).toBeVisible();

  await button(page, /1 late/).click();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), /Jean Dupont/).click();
  await button(page, 'Return').click();
  await expect(text(page, 'Late return')).toBeVisible();
  await fill(page, { Mileage: '1200' });
  await expectAccessible(page);
  await button(page, 'Save and complete').click();
  await button(page, 'Create invoice').waitFor();
  await button(page, 'Back').click();
  await expect(text(page, 'Your calendar is empty')).toBeVisible();
});

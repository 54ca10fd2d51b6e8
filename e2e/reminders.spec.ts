import { expectAccessible } from './support/accessibility';
import { button, text } from './support/controls';
import { expect, test } from './support/fixtures';

test('the bell lists returns due and dates within 14 days, and follows the data', async ({
  page,
  open,
  owner,
}) => {
  await page.clock.setSystemTime('2025-03-12T07:00:00Z');
  const vehicle = await owner.addVehicle({
    plate: 'AB-123-CD',
    nextServiceDate: '2025-03-26',
    insuranceExpiry: '2025-03-27',
  });
  const { id: clientId } = await owner.addClient();
  const dueToday = await owner.addBooking({ clientId, vehicleId: vehicle.id, status: 'active' });
  await owner.addBooking({ clientId, status: 'active', end: '2025-03-11T09:00:00Z' });
  await owner.addBooking({ clientId, status: 'active', end: '2025-03-13T09:00:00Z' });
  await open('settings');

  await button(page, 'Inbox, 3').click();
  await expect(button(page, /AB-123-CD: due back today.*at 10:00/)).toBeVisible();
  await expect(button(page, /return overdue/)).toBeVisible();
  await expect(text(page, /insurance ends/)).toBeHidden();
  await expectAccessible(page);

  await owner.inspect(dueToday.id, 'return', { mileage: 1200 });
  await expect(button(page, /due back today/)).toBeHidden();
  await button(page, /AB-123-CD: service due in 14 days/).click();
  await expect(page).toHaveURL(new RegExp(`/vehicles/${vehicle.id}$`));
});

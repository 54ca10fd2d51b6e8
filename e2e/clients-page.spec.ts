import { expectAccessible } from './support/accessibility';
import { bookingRows, card, chip, more, scrollTo, tile, twoDaysFrom } from './support/clients';
import { answer, button, field, fill, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

// Tall enough for the whole page, since a virtualised list draws only the rows in view.
test.use({ viewport: { width: 390, height: 2000 } });

const year = (page, name) => page.getByRole('heading', { name, exact: true });

test('check 9, client history: three bookings, the total spent, and Archive in place of Delete', async ({
  page,
  open,
  owner,
}) => {
  await open('clients');
  await expectAccessible(page);
  await button(page, 'Add a client').click();
  await fill(page, { 'First name': 'Jean', 'Last name': 'Dupont', 'Licence expiry': '2031-03-25' });
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, '25 Mar 2031')).toBeVisible();
  await expect(button(page, 'Delete')).toBeVisible();

  const [{ id: clientId }] = (await owner.get('/clients')).items;
  for (const [month, priceExVat, vatRate] of [
    ['03', 100, 20],
    ['04', 50, 20],
    ['05', 42.5, 19],
  ] as const) {
    const days = twoDaysFrom(`2025-${month}-10`);
    await owner.addBooking({ clientId, status: 'completed', priceExVat, vatRate, ...days });
  }
  await expect(bookingRows(page)).toHaveCount(3);
  for (const amount of ['€120.00', '€60.00', '€50.58']) {
    await expect(bookingRows(page).filter({ hasText: amount })).toBeVisible();
  }
  await expect(tile(page, 'Total spent')).toHaveAccessibleName('Total spent: €230.58, €192.50 excl. VAT');
  await expect(button(page, 'Delete')).toBeHidden();
  await expect(button(page, 'Archive')).toBeVisible();
  await expectAccessible(page);
});

test('the client’s page: years, filters, invoices, insights and the rows behind each tile', async ({
  page,
  open,
  owner,
}) => {
  const { id: clientId } = await owner.addClient({
    phone: '0612345678',
    email: 'jean@example.test',
    notes: 'Likes vans',
  });
  const { id: vehicleId } = await owner.addVehicle({ plate: 'AB-123-CD' });
  const book = (day, status, priceExVat) =>
    owner.addBooking({ clientId, vehicleId, status, priceExVat, ...twoDaysFrom(day) });
  const paid = await book('2024-05-01', 'completed', 100);
  const owed = await book('2025-03-10', 'completed', 50);
  await book('2025-04-10', 'cancelled', 900);
  await book('2025-05-10', 'confirmed', 200);
  await owner.post(`/bookings/${paid.id}/invoice`, { paid: true });
  await owner.post(`/bookings/${owed.id}/invoice`);
  await open(`clients/${clientId}`);

  for (const shown of ['06 12 34 56 78', 'Likes vans']) await expect(text(page, shown)).toBeVisible();
  await expect(year(page, '2025 · 1 rental · €60.00 · €240.00 upcoming')).toBeVisible();
  await expect(year(page, '2024 · 1 rental · €120.00')).toBeVisible();
  await chip(page, 'Cancelled').click();
  await expect(bookingRows(page)).toHaveText([/€1,080.00.*Cancelled/]);
  await chip(page, 'Platform').click();
  await button(page, 'Show all').click();
  await expect(bookingRows(page)).toHaveCount(4);

  const behind = {
    'Total spent': ['€180.00', bookingRows(page), 2],
    Rentals: ['2', bookingRows(page), 2],
    Days: ['4', text(page, '2 days'), 2],
    Upcoming: ['€240.00', bookingRows(page), 1],
    Paid: ['€120.00', button(page, /^AZ-.*€120.00/), 1],
    Owed: ['€60.00', button(page, /^AZ-.*€60.00/), 1],
  } as const;
  for (const [label, [value, rows, count]] of Object.entries(behind)) {
    await button(page, new RegExp(`^${label}: ${value}`)).click();
    await expect(page.getByRole('heading', { name: label, exact: true })).toBeVisible();
    await expect(rows, label).toHaveCount(count);
    if (label === 'Days' || label === 'Owed') await expectAccessible(page);
    await button(page, 'Back').click();
  }

  await tab(page, 'Invoices').click();
  await expect(button(page, /^AZ-/)).toHaveCount(2);
  await tab(page, 'Insights').click();
  for (const shown of ['1 May 2024', '€90.00 · 2 days', '400 km', 'AB-123-CD · 2 rentals']) {
    await expect(text(page, shown)).toBeVisible();
  }
  await expectAccessible(page);
});

test('the client’s page: a year’s subtotal counts bookings that are not loaded yet', async ({
  page,
  open,
  owner,
}) => {
  const [{ id: clientId }, { id: vehicleId }] = [await owner.addClient(), await owner.addVehicle()];
  for (let week = 0; week < 45; week++) {
    const day = new Date(Date.UTC(2025, 0, 6 + 7 * week)).toISOString().slice(0, 10);
    await owner.addBooking({ clientId, vehicleId, ...twoDaysFrom(day) });
  }
  await open(`clients/${clientId}`);
  await expect(year(page, '2025 · €5,400.00 upcoming')).toBeVisible();
  await scrollTo(page, button(page, / 6 Jan, 10:00/));
});

test('keys or not: a licence that ends before the rental warns on the page, in the form and at Start', async ({
  page,
  open,
  owner,
}) => {
  const lastYear = new Date().getFullYear() + 2;
  const { id: clientId } = await owner.addClient({
    licenceNumber: 'AB1',
    licenceExpiry: `${lastYear}-03-11`,
  });
  const { id: vehicleId } = await owner.addVehicle();
  const warning = text(page, `The licence expires on 11 Mar ${lastYear}, before the rental ends.`);
  await open(`booking-form?vehicleId=${vehicleId}&clientId=${clientId}`);
  await expect(button(page, 'Client: Jean Dupont')).toBeVisible();
  await expect(warning).toBeHidden();
  await fill(page, {
    Start: `${lastYear}-03-10T10:00`,
    End: `${lastYear}-03-12T10:00`,
    'Price excluding VAT': '100',
  });
  await expect(warning).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(async () => (await owner.get('/bookings')).items.length).toBe(1);

  const [{ id }] = (await owner.get('/bookings')).items;
  await owner.patch(`/bookings/${id}`, { status: 'confirmed' });
  await open(`bookings/${id}`);
  await button(page, 'Start').click();
  await expect(field(page, 'Mileage')).toBeVisible();
  await expect(warning).toBeVisible();

  await open(`clients/${clientId}`);
  await expect(warning).toBeVisible();
  await button(page, 'Update licence').click();
  await fill(page, { 'Licence expiry': `${lastYear + 10}-03-11` });
  await button(page, 'Save').click();
  await expect(tile(page, 'Total spent')).toBeVisible();
  await expect(text(page, 'Licence ends too soon')).toBeHidden();
});

test('keys or not: a mark warns on a record with the same phone, and going ahead takes a confirmation', async ({
  page,
  open,
  owner,
}) => {
  const marked = await owner.addClient({ phone: '+33612345678', licenceNumber: 'AB1' });
  const alias = await owner.addClient({ firstName: 'Jo', lastName: 'Pont', phone: '06 12 34 56 78' });
  const vehicle = await owner.addVehicle();
  await open(`clients/${marked.id}`);
  await more(page, 'Mark do not rent');
  await button(page, 'Mark do not rent').click();
  await expect(field(page, 'Reason')).toBeFocused();
  await fill(page, { Reason: 'Never paid' });
  await expectAccessible(page);
  await button(page, 'Mark do not rent').click();
  await expect(page.getByRole('alert')).toContainText(`Never paid (${owner.email}, `);

  await open(`booking-form?vehicleId=${vehicle.id}&clientId=${alias.id}`);
  await expect(page.getByRole('alert')).toContainText('Same phone number as Jean Dupont');
  await fill(page, { 'Price excluding VAT': '100' });
  await button(page, 'Save').click();
  await answer(page, 'Cancel');
  expect((await owner.get('/bookings')).items).toEqual([]);
  await button(page, 'Save').click();
  await answer(page, 'Book anyway');
  await expect.poll(async () => (await owner.get('/bookings')).items.length).toBe(1);

  const { id } = await owner.addBooking({ clientId: alias.id, status: 'confirmed' });
  await open(`bookings/${id}`);
  await button(page, 'Start').click();
  await expect(page.getByRole('dialog')).toContainText('Never paid');
  await answer(page, 'Start anyway');
  await expect(field(page, 'Mileage')).toBeVisible();

  await open(`clients/${marked.id}`);
  await more(page, 'Lift the mark');
  await answer(page, 'Lift the mark');
  await expect(tile(page, 'Total spent')).toBeVisible();
  await expect(text(page, 'Do not rent')).toBeHidden();
});

test('archive and privacy: delete without bookings, else archive and restore', async ({
  page,
  open,
  owner,
}) => {
  await owner.addClient({ firstName: 'Zoé' });
  await owner.post(`/bookings/${(await owner.addBooking({ status: 'completed' })).id}/invoice`);
  await open('clients');
  await card(page, 'Zoé').click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(text(page, '1 client')).toBeVisible();

  await card(page, 'Jean').click();
  await button(page, 'Archive').click();
  await expect(page.getByRole('dialog')).toContainText('They still owe €120.00.');
  await answer(page, 'Archive');
  await expect(button(page, 'Restore')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '0 clients')).toBeVisible();
  await chip(page, 'Archived').click();
  await card(page, 'Jean').click();
  await button(page, 'Restore').click();
  await expect.poll(async () => (await owner.get('/clients')).items).toMatchObject([{ firstName: 'Jean' }]);
});

test('archive and privacy: only the owner erases, after the last rental, and the device forgets too', async ({
  page,
  open,
  openDevice,
  owner,
  server,
}) => {
  const { id } = await owner.addClient({
    lastName: 'Vasseur',
    email: 'vasseur@example.test',
    notes: 'Private',
  });
  await owner.addBooking({ clientId: id, status: 'completed' });
  const upcoming = await owner.addBooking({ clientId: id });
  const staff = await openDevice(`clients/${id}/more`, server.staff);
  await expect(button(staff, /^Export their data/)).toBeVisible();
  await expect(button(staff, /^Erase/)).toBeHidden();

  await open('clients');
  await field(page, 'Search clients').fill('vasseur');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('q=vasseur'));
  await card(page, 'Jean Vasseur').click();
  await button(page, 'More').click();
  await expect(text(page, 'Possible once their bookings are completed or cancelled')).toBeVisible();
  await expect(button(page, /^Erase/)).toBeHidden();
  await expectAccessible(page);

  await owner.patch(`/bookings/${upcoming.id}`, { status: 'cancelled' });
  await button(page, /^Erase/).click();
  await answer(page, 'Erase for good');
  await expect(page.getByRole('heading', { name: 'Erased client' })).toBeVisible();
  await expect(tile(page, 'Total spent')).toContainText('€120.00');
  await expect(button(page, 'Edit')).toBeHidden();
  await page.waitForFunction(() => {
    const stored = JSON.stringify(localStorage);
    return stored.includes('Erased') && !/vasseur|Private/i.test(stored);
  });
});

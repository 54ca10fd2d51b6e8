import type { Booking, Feed, Invoice } from '@fleet/domain';
import type { Caller } from '@fleet/stand-ins/api';
import { expectAccessible } from './support/accessibility';
import { addParties, bar, FIRST_OF_MARCH, formLink } from './support/bookings';
import { answer, button, field, fill, text } from './support/controls';
import { expect, test } from './support/fixtures';

const bookingsOf = async (owner: Caller) => (await owner.get<Feed<Booking>>('/bookings')).items;

test('acceptance check 3: a booking that overlaps another fails with a conflict message', async ({
  page,
  owner,
  open,
}) => {
  const parties = await addParties(owner);
  await owner.addBooking(parties);
  await open(formLink(parties));
  await fill(page, { Start: '2025-03-11T10:00', End: '2025-03-13T10:00' });
  await button(page, 'Save').click();
  await expect(
    text(
      page,
      'Booking conflict: AB-123-CD is already booked by Jean Dupont, 10 Mar, 10:00 – 12 Mar 2025, 10:00.',
    ),
  ).toBeVisible();
  expect(await bookingsOf(owner)).toHaveLength(1);
  await expectAccessible(page);

  await fill(page, { Start: '2025-03-12T10:00' });
  await expect(text(page, /^Booking conflict/)).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, 'Confirm')).toBeVisible();
  expect(await bookingsOf(owner)).toHaveLength(2);
});

test('acceptance check 4: a booking made on one device appears on the other at its next poll', async ({
  page,
  server,
  owner,
  open,
  openDevice,
}) => {
  await addParties(owner);
  const other = await openDevice('calendar', server.staff);
  await expect(button(other, 'Book AB-123-CD')).toBeVisible();

  await open('calendar');
  const today = (await page.getByLabel(/^Today, /).boundingBox())!;
  const row = (await button(page, 'Book AB-123-CD').boundingBox())!;
  await page.mouse.click(today.x + today.width / 2, row.y + row.height / 2);
  await page.waitForURL(/day=/);
  // Late in the evening the suggested start is tomorrow's first hour.
  await fill(page, { Start: `${new URL(page.url()).searchParams.get('day')}T09:00` });
  await button(page, /^Client: /).click();
  await button(page.getByRole('dialog'), /Jean Dupont/).click();

  const poll = other.waitForResponse(
    async (reply) => reply.url().includes('/bookings?') && (await reply.text()).includes('Jean Dupont'),
  );
  await button(page, 'Save').click();
  expect((await poll).url()).toContain('updatedSince=');
  await expect(bar(other, /Pending, manual$/)).toBeVisible();

  await button(page, 'Confirm').click();
  await expect(bar(other, /Confirmed, manual$/)).toBeVisible();
  await expectAccessible(other);
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(bar(other)).toBeHidden();
});

test('an empty cell opens the form with its vehicle and day; swipes and arrows change the period', async ({
  page,
  owner,
  open,
}) => {
  const parties = await addParties(owner);
  await owner.addBooking(parties);
  await page.clock.install({ time: FIRST_OF_MARCH });
  await open('calendar');
  await button(page, 'Next week').click();
  const row = (await button(page, 'Book AB-123-CD').boundingBox())!;
  await page.mouse.move(row.x + 250, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 50, row.y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(text(page, '10 – 16 Mar')).toBeVisible();
  await expect(bar(page)).toBeVisible();

  await button(page, 'Book AB-123-CD').click({ position: { x: (row.width * 4.5) / 7, y: 20 } });
  await expect(field(page, 'Vehicle')).toHaveValue(parties.vehicleId);
  await expect(field(page, 'Start')).toHaveValue('2025-03-14T09:00');
  await fill(page, { End: '2025-03-17T09:00' });
  await expect(field(page, 'Price excluding VAT')).toHaveValue('135.00');
});

test('times are the business’s on a phone in any zone, across a clock change', async ({
  owner,
  openDevice,
}) => {
  const link = formLink(await addParties(owner));
  const page = await openDevice(link, owner, { timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime(FIRST_OF_MARCH);
  await fill(page, { Start: '2025-03-29T10:00', End: '2025-03-31T10:00' });
  await button(page, 'Save').click();
  await expect(text(page, '10:00')).toHaveCount(2);

  const [booking] = await bookingsOf(owner);
  expect(booking).toMatchObject({
    start: '2025-03-29T09:00:00.000Z',
    end: '2025-03-31T08:00:00.000Z',
    priceExVat: 90,
  });
  const far = await openDevice(`bookings/${booking!.id}`, owner, { timezoneId: 'Pacific/Auckland' });
  await expect(text(far, '10:00')).toHaveCount(2);
  await expect(text(far, '31 Mar 2025')).toBeVisible();
});

test('prices are read as people type them, and VAT is exact to the cent', async ({ page, owner, open }) => {
  await open(formLink(await addParties(owner)));
  for (const [typed, total] of Object.entries({
    '110,7': '€132.84',
    '1 107,00': '€1,328.40',
    '110.70 €': '€132.84',
  })) {
    await fill(page, { 'Price excluding VAT': typed });
    await expect(text(page, total)).toBeVisible();
  }
  await fill(page, {
    'Price excluding VAT': '42.50',
    'VAT rate': '19',
    Start: '2030-03-10T10:00',
    End: '2030-03-09T10:00',
  });
  await expect(text(page, 'VAT €8.08')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();

  await fill(page, { End: '2030-03-15T10:00' });
  await button(page, 'Save').click();
  await expect(text(page, '€8.08')).toBeVisible();
  expect(await bookingsOf(owner)).toMatchObject([{ priceExVat: 42.5, vat: 8.08, totalIncVat: 50.58 }]);
});

test('cancelling offers to void the invoice, and the booking is reinstated only onto a free vehicle', async ({
  page,
  owner,
  open,
}) => {
  const parties = await addParties(owner);
  const { id } = await owner.addBooking({ ...parties, status: 'confirmed' });
  const invoice = await owner.post<Invoice>(`/bookings/${id}/invoice`);
  await open(`bookings/${id}`);
  await button(page, 'Cancel booking').click();
  await answer(page, 'Cancel and void the invoice');
  await expect.poll(() => owner.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'void' });
  await expectAccessible(page);

  const rival = await owner.addBooking(parties);
  await button(page, 'Reinstate').click();
  await expect(text(page, /^Booking conflict/)).toBeVisible();
  await answer(page, 'OK');

  const deletion = page.waitForResponse(async (reply) =>
    (await reply.text()).includes(`"deleted":["${rival.id}"]`),
  );
  await owner.delete(`/bookings/${rival.id}`);
  await deletion;
  // The next question shows that the answer has been taken in.
  await page.waitForRequest(/updatedSince=/);
  await button(page, 'Reinstate').click();
  await expect(button(page, 'Start')).toBeVisible();
});

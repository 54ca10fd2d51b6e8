import { expectAccessible } from './support/accessibility';
import { card, chip, more, search, tile } from './support/clients';
import { answer, button, field, fill, text } from './support/controls';
import { expect, test } from './support/fixtures';

test('one record per person: the form warns as it is typed, and still saves a second person', async ({
  page,
  open,
  owner,
}) => {
  await owner.addClient({ email: 'family@example.test' });
  await open('client-form');
  await fill(page, { 'First name': 'Marie', 'Last name': 'Dupont', 'E-mail': 'Family@Example.test' });
  await button(page, /^Jean Dupont Same e-mail/).click();
  await expect(page.getByRole('heading', { name: 'Jean Dupont' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'First name')).toHaveValue('Marie');
  await button(page, 'Save').click();

  await button(page, '1 possible duplicate').click();
  await expect(text(page, 'Same e-mail')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Not the same').click();
  await expect(text(page, 'No duplicates')).toBeVisible();
  await open('client-duplicates');
  await expect(text(page, 'No duplicates')).toBeVisible();
  expect((await owner.get('/clients')).items).toMatchObject([{ firstName: 'Jean' }, { firstName: 'Marie' }]);
});

test('one record per person: a merge keeps the chosen fields and all history, and is undone with later work kept', async ({
  page,
  open,
  owner,
}) => {
  const a = await owner.addClient({ email: 'old@example.test' });
  const b = await owner.addClient({
    email: 'new@example.test',
    notes: 'Pays by transfer',
    externalId: '4711',
  });
  const rent = (client, priceExVat) =>
    owner.addBooking({ clientId: client.id, status: 'completed', priceExVat });
  await rent(a, 100);
  await rent(a, 100);
  await owner.post(`/bookings/${(await rent(b, 50)).id}/invoice`);

  await open('clients');
  await button(page, '1 possible duplicate').click();
  await button(page, 'Compare').click();
  await expect(text(page, '€300.00')).toBeVisible();
  await chip(page, 'new@example.test').click();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(text(page, 'No duplicates')).toBeVisible();

  await open(`clients/${b.id}`);
  await expect(tile(page, 'Total spent')).toContainText('€300.00');
  await expect(tile(page, 'Owed')).toContainText('€60.00');
  for (const kept of ['new@example.test', 'Pays by transfer']) await expect(text(page, kept)).toBeVisible();

  await rent(a, 10);
  await button(page, 'More').click();
  await button(page, 'Undo').click();
  await answer(page, 'Undo merge');
  await expect(text(page, 'Merge undone')).toBeVisible();
  await open('clients');
  await expect(card(page, 'Jean Dupont old@')).toContainText('€252.00');
  await expect(card(page, 'Jean Dupont new@')).toContainText('€60.00');
});

test('one record per person: any two clients merge, it needs a connection, and Undo is at hand', async ({
  page,
  open,
  owner,
  server,
}) => {
  const { id } = await owner.addClient();
  await owner.addClient({ firstName: 'Jeannot', lastName: 'Dupond', doNotRent: { reason: 'Never paid' } });
  await open(`clients/${id}`);
  await more(page, 'Merge with another client');
  await search(page, 'dup');
  await expect(card(page, 'Jean')).toHaveText([/Jeannot/]);
  await expectAccessible(page);
  await card(page, 'Jeannot').click();
  await expect(text(page, 'The do-not-rent mark stays')).toBeVisible();

  server.faults = { offline: true };
  await button(page, 'Merge').click();
  await expect(page.getByRole('dialog')).toContainText('Merging clients needs a connection');
  await answer(page, 'OK');
  server.faults = {};
  await button(page, 'Merge').click();
  await expect(text(page, 'Do not rent')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Do not rent')).toBeHidden();
  expect((await owner.get('/clients')).total).toBe(2);
});

import { search, tile } from './support/clients';
import { button, field, fill, text } from './support/controls';
import { expect, test } from './support/fixtures';

test('a small phone shows the warning, the name and the money without scrolling', async ({
  page,
  open,
  owner,
}) => {
  const { id } = await owner.addClient({
    company: 'Studio Mistral',
    phone: '0612345678',
    email: 'jean@example.test',
    address: '4 rue Arson\n06300 Nice',
    licenceNumber: '12AB34567',
    notes: 'Always needs a child seat.',
    doNotRent: { reason: 'Never paid' },
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await open(`clients/${id}`);
  const name = page.getByRole('heading', { name: 'Jean Dupont' });
  for (const part of [page.getByRole('alert'), name, tile(page, 'Total spent'), tile(page, 'Owed')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('a search that finds nobody starts the new client', async ({ page, open, owner }) => {
  await owner.addClient();
  await open('clients');
  await search(page, 'zoé le gall');
  await button(page, 'Add as a new client').click();
  await expect(field(page, 'Last name')).toHaveValue('Le Gall');
  await fill(page, { Company: 'Studio Mistral', 'Legal ID': 'FR40303265045' });
  await button(page, 'Save').click();
  await expect(text(page, 'FR40303265045')).toBeVisible();
  expect((await owner.get('/clients?q=zoe')).items).toMatchObject([
    { firstName: 'Zoé', legalId: 'FR40303265045' },
  ]);
});

test('a licence expiry saved from Los Angeles, then Auckland, stays 31 March', async ({
  openDevice,
  owner,
}) => {
  const { id } = await owner.addClient();
  for (const [timezoneId, values] of [
    ['America/Los_Angeles', { 'Licence expiry': '2026-03-31' }],
    ['Pacific/Auckland', { 'Date of birth': '1990-03-31' }],
  ] as const) {
    const device = await openDevice(`clients/${id}`, owner, { timezoneId });
    await button(device, 'Edit').click();
    await fill(device, values);
    await expect(field(device, 'Licence expiry')).toHaveValue('2026-03-31');
    await button(device, 'Save').click();
    await expect(text(device, '31 Mar 2026')).toBeVisible();
  }
  expect(await owner.get(`/clients/${id}`)).toMatchObject({
    licenceExpiry: '2026-03-31',
    birthDate: '1990-03-31',
  });
});

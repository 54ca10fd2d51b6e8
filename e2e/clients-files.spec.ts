import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expectAccessible } from './support/accessibility';
import { chooseFile, csvOf } from './support/choose-file';
import { card, chip, search } from './support/clients';
import { answer, button, field, fill, text } from './support/controls';
import { expect, test } from './support/fixtures';

const FRENCH_EXCEL = fileURLToPath(
  new URL('../apps/server/src/clients/testing/clients-excel-fr.csv', import.meta.url),
);

async function saved(page, press) {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

test('in and out: a French Excel file is previewed, imported, and adds nothing a second time', async ({
  page,
  open,
  owner,
}) => {
  await open('clients');
  await button(page, 'Import from a file').click();
  await expectAccessible(page);
  await chooseFile(page, FRENCH_EXCEL);
  await expect(text(page, 'François D’Aubigné')).toBeVisible();
  await expectAccessible(page);
  expect((await owner.get('/clients')).total).toBe(0);
  await button(page, 'Import 3 clients').click();
  await expect(text(page, /^3 clients added/)).toBeVisible();

  await chooseFile(page, FRENCH_EXCEL);
  await expect(text(page, 'Nothing to import')).toBeVisible();
  await expect(field(page, 'Matched: 3')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, '3 clients')).toBeVisible();
  await card(page, 'Hélène Lefèvre').click();
  for (const shown of ['06 12 34 56 78', '25 Mar 2031']) await expect(text(page, shown)).toBeVisible();
});

test('in and out: the import asks about unknown headings and dates, and says why a row is skipped', async ({
  page,
  open,
  owner,
}) => {
  await open('client-import');
  await chooseFile(page, csvOf([]));
  await expect(page.getByRole('alert')).toContainText('This file cannot be imported');

  await chooseFile(page, csvOf(['Kolumna A;Kolumna B;Kolumna C', 'Łukasz;Żółć;03/04/2031', ';;05/06/2031']));
  await field(page, 'First name').selectOption({ label: 'Kolumna A' });
  await field(page, 'Last name').selectOption({ label: 'Kolumna B' });
  await field(page, 'Licence expiry').selectOption({ label: 'Kolumna C' });
  await expect(text(page, 'For example: Łukasz')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await button(page, /3 Apr/).click();
  await chip(page, 'Skipped').click();
  await expect(text(page, /^Line 3 · .*name/)).toBeVisible();

  await button(page, 'Change columns').click();
  await expect(field(page, 'Licence expiry')).toHaveValue('2');
  await button(page, 'Preview').click();
  await button(page, 'Import 1 client').click();
  await expect(text(page, 'Imported')).toBeVisible();
  expect((await owner.get('/clients')).items).toMatchObject([
    { lastName: 'Żółć', licenceExpiry: '2031-04-03' },
  ]);
});

test('in and out: the list as shown exports as CSV, and a client as a statement or all their data', async ({
  page,
  open,
  owner,
}) => {
  const { id } = await owner.addClient({ company: '=1+1' });
  await owner.addClient({ firstName: 'Zoé', lastName: 'Müller' });
  await owner.addBooking({ clientId: id, status: 'completed' });
  await open('clients');
  await search(page, 'jean');
  await button(page, 'Import, export and duplicates').click();
  const list = await saved(page, () => answer(page, /^Export .* as CSV$/));
  expect(list.content).toContain('Dupont');
  expect(list.content).toContain("'=1+1");
  expect(list.content).not.toContain('Müller');

  await card(page, 'Jean Dupont').click();
  await button(page, 'More').click();
  const data = await saved(page, () => button(page, /^Export their data/).click());
  expect(JSON.parse(data.content)).toMatchObject({ client: { id }, bookings: [{ totalIncVat: 120 }] });

  await button(page, /^Statement/).click();
  await fill(page, { From: '2025-03-31', To: '2025-03-01' });
  await button(page, 'Share PDF').click();
  await expect(text(page, 'The last day cannot be before the first.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { From: '2025-03-01', To: '2025-03-31' });
  const asked = page.waitForRequest(/statement\?from=2025-03-01&to=2025-03-31$/);
  const statement = await saved(page, () => button(page, 'Share PDF').click());
  await asked;
  expect(statement.name).toBe('Statement-Jean-Dupont.pdf');
  expect(statement.content).toMatch(/^%PDF-/);
});

import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { chooseFile, csvOf } from './support/choose-file';
import { button, field, text } from './support/controls';
import { bookingsOf, expect, test } from './support/platform';

const choose = (page: Page, rows: string[]) => chooseFile(page, csvOf(rows, 'rentals.csv'));

const radio = (page: Page, name: string) => page.getByRole('radio', { name });

test('a file is mapped, questioned and previewed before anything is saved', async ({ page, open, owner }) => {
  await open('platform');
  await button(page, /Import from a file/).click();
  await choose(page, [
    'Id,Tag,First name,Last name,Start,End,Price',
    'A-1,AB-123-CD,Zoé,Müller,03/04/2025 09:00,05/04/2025 09:00,120.00',
    'A-2,AB-123-CD,Zoé,Müller,07/04/2025 09:00,soon,60.00',
  ]);
  await field(page, 'Plate').selectOption({ label: 'Tag' });
  await button(page, 'Preview').click();
  await button(page, 'Day first (3 Apr)').click();

  await expect(text(page, /“soon” is not a date/)).toBeVisible();
  await expect(radio(page, 'Include VAT')).toBeChecked();
  await expect(button(page, 'Choose the platform first')).toBeDisabled();
  await expectAccessible(page);
  for (const choice of ['Exclude VAT', 'Getaround']) {
    await radio(page, choice).click();
    await expect(radio(page, choice)).toBeChecked();
  }
  expect(await bookingsOf(owner)).toEqual([]);

  await button(page, 'Import 1 rental').click();
  await expect(button(page, /Rental A-1/)).toBeVisible();
  expect(await bookingsOf(owner)).toMatchObject([
    { externalId: 'A-1', platform: 'getaround', priceExVat: 120, start: '2025-04-03T07:00:00.000Z' },
  ]);
});

test('another currency is refused by name, and the same file twice changes nothing', async ({
  page,
  open,
}) => {
  const rows = (price: string) => [
    'Référence;Immatriculation;Prénom;Nom;Début;Fin;Prix HT',
    `L-1;ab 123 cd;Hélène;Lefèvre;14/03/2025 09:00;16/03/2025 18:30;${price}`,
  ];
  await open('platform/file');
  await expectAccessible(page);
  await choose(page, rows('£100.00'));
  await expect(page.getByRole('alert')).toContainText(/GBP|£/);

  await choose(page, rows('100,00 €'));
  await expect(radio(page, 'Exclude VAT')).toBeChecked();
  await radio(page, 'Another').click();
  await button(page, 'Import 1 rental').click();
  await expect(button(page, /Rental L-1/)).toBeVisible();

  await open('platform/file');
  await choose(page, rows('100,00 €'));
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
});

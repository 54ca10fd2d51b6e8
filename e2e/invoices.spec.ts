import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible } from './support/accessibility';
import { answer, button, text } from './support/controls';
import { expect, test } from './support/fixtures';

const MARCH_2025 = Date.parse('2025-03-14T10:00:00Z');
const NUMBER = 'AZ-2025-0001';

test.use({ serverOptions: { now: () => MARCH_2025 } });
test.beforeEach(({ page }) => page.clock.install({ time: MARCH_2025 }));

async function expectPreview(page: Page, fileName: string) {
  const image = button(page, `Preview of ${fileName}`).locator('img');
  await expect(image).toBeVisible({ timeout: 45_000 });
  const png = await image.evaluate((drawn: HTMLImageElement) => drawn.src.replace(/^.*,/, ''));
  const shades = await sharp(Buffer.from(png, 'base64')).greyscale().removeAlpha().raw().toBuffer();
  const inkedPixels = shades.filter((shade) => shade < 100).length;
  expect(inkedPixels).toBeGreaterThan(10_000);
}

/** The list recycles its rows, so their order in the document says nothing. */
const numbersFromTop = (page: Page) =>
  text(page, /^AZ-/).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.textContent),
  );

test('Check 7, invoice: 100.00 at 20% gives 20.00 VAT, 120.00 in all, number AZ-2025-0001 and a PDF to share', async ({
  page,
  open,
  owner,
}) => {
  const booking = await owner.addBooking({ status: 'completed' });
  const scripts: string[] = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  await open(`bookings/${booking.id}`);
  await expect(button(page, 'Create invoice')).toBeVisible();
  expect(scripts.join()).not.toContain('PdfPages');
  await button(page, 'Create invoice').click();

  await expectPreview(page, `${NUMBER}.pdf`);
  expect(scripts.join()).toContain('PdfPages');
  for (const shown of [NUMBER, '€100.00', '€20.00', '€120.00']) await expect(text(page, shown)).toBeVisible();
  await expectAccessible(page);

  const saving = page.waitForEvent('download');
  await button(page, 'Share').click();
  const download = await saving;
  const [invoice] = (await owner.get('/invoices')).items;
  expect(invoice).toMatchObject({ number: NUMBER, totalVat: 20, totalIncVat: 120 });
  expect(download.suggestedFilename()).toBe(`${NUMBER}.pdf`);
  const shared = await readFile(await download.path());
  expect(shared.subarray(0, 5).toString()).toBe('%PDF-');
  expect(shared.equals(await owner.get(invoice.pdfPath))).toBe(true);

  await page.evaluate(() => (window.print = () => void (document.title = 'Printing')));
  await button(page, 'Print').click();
  await expect(page).toHaveTitle('Printing');
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('img').filter({ visible: true })).toHaveCount(1);
  await expect(button(page, 'Share')).toBeHidden();
});

test('an invoice is paid, voided and reissued as already paid; the list totals and filters them', async ({
  page,
  open,
  owner,
}) => {
  const booking = await owner.addBooking({ status: 'completed' });
  const { id } = await owner.post(`/bookings/${booking.id}/invoice`);
  await owner.post(
    `/bookings/${(await owner.addBooking({ status: 'confirmed', priceExVat: 50 })).id}/invoice`,
  );
  await open(`invoices/${id}`);
  await button(page, 'Mark paid').click();
  await answer(page, 'Mark paid');
  await expect(text(page, 'Paid')).toBeVisible();
  await button(page, 'Void').click();
  await answer(page, 'Void');
  await expectPreview(page, `${NUMBER}-void.pdf`);
  await expect(button(page, /^(Void|Mark paid)$/)).toHaveCount(0);

  await expectAccessible(page);
  await button(page, 'Create invoice').click();
  await answer(page, 'Already paid');
  await expect(button(page, 'Preview of AZ-2025-0003.pdf')).toBeVisible();

  await page.goto('./invoices');
  await expect(page.getByLabel('Paid: €120.00')).toBeVisible();
  await expect(page.getByLabel('Owed: €60.00')).toBeVisible();
  await expect.poll(() => numbersFromTop(page)).toEqual(['AZ-2025-0003', 'AZ-2025-0002', NUMBER]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Void' }).click();
  await expect(text(page, /^AZ-/)).toHaveText([NUMBER]);
});

test('offline, numbering says that it needs a connection, and the preview comes once there is one', async ({
  page,
  context,
  open,
  owner,
  server,
}) => {
  const booking = await owner.addBooking({ status: 'confirmed' });
  await open(`bookings/${booking.id}`);
  await expect(button(page, 'Create invoice')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Create invoice').click();
  await expect(
    text(page, 'Numbering an invoice needs a connection. Try again once you are online.'),
  ).toBeVisible();
  await answer(page, 'OK');
  expect((await owner.get('/invoices')).items).toEqual([]);

  server.faults = { refuseWith: 503, only: /pdf/ };
  await context.setOffline(false);
  await button(page, 'Create invoice').click();
  await expect(text(page, 'No preview')).toBeVisible();
  await expectAccessible(page);
  server.faults = {};
  await button(page, 'Try again').click();
  await expectPreview(page, `${NUMBER}.pdf`);
});

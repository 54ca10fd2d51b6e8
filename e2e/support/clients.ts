import { expect, type Locator, type Page } from '@playwright/test';
import { button, field } from './controls';

export const search = (within: Page | Locator, query: string) => field(within, 'Search clients').fill(query);

/** The cards in a list of clients whose name matches. The initial in front is not part of the name. */
export const card = (within: Page | Locator, name: string) => button(within, new RegExp(`^${name}`));

export const chip = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

export const tile = (page: Page, label: string) => button(page, new RegExp(`^${label}: `));

export const bookingRows = (page: Page) => button(page, /Renault Clio.*€/);

/** Opens one of the tasks under a client's More. */
export async function more(page: Page, task: string): Promise<void> {
  await button(page, 'More').click();
  await button(page, new RegExp(`^${task}`)).click();
}

/** Two days from 09:00 UTC on a day. */
export function twoDaysFrom(day: string) {
  const start = Date.parse(`${day}T09:00:00Z`);
  return { start: new Date(start).toISOString(), end: new Date(start + 2 * 86_400_000).toISOString() };
}

/** Scrolls a virtualised list until a row has been loaded and drawn. */
export async function scrollTo(page: Page, row: Locator): Promise<void> {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(row).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

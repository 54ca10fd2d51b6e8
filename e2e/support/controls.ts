import type { Locator, Page } from '@playwright/test';

// Screens behind the one in front stay in the document, hidden; these find only what a user sees.

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, label: string) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });

export const text = (within: Page | Locator, shown: string | RegExp) =>
  within.getByText(shown, { exact: true }).filter({ visible: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** Types into several fields, by label. */
export async function fill(within: Page | Locator, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await field(within, label).fill(value);
}

/** Presses a button of the dialog in front. */
export const answer = (page: Page, name: string | RegExp) =>
  button(page.getByRole('dialog').last(), name).click();

import type { FileChooser, Page } from '@playwright/test';
import { button } from './controls';

export const csvOf = (rows: string[], name = 'list.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(rows.join('\n')),
});

/** Picks a file on either import page. */
export async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose a|Change) file$/).click();
  await (await chooser).setFiles(file);
}

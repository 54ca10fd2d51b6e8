import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './controls';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A plain picture. The server stores identical photos of a damage once, so give each its own `shade`. */
export const picture = (shade: number, width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: { r: shade * 30, g: 90, b: 160 } } });

export const asFile = (buffer: Buffer): PickedFile => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

export const photos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, shade) => asFile(await picture(shade).jpeg().toBuffer())),
  );

export async function addPhotos(page: Page, damage: Locator, files: PickedFile[], source = 'Library') {
  const chooser = page.waitForEvent('filechooser');
  await button(damage, source).click();
  await (await chooser).setFiles(files);
}

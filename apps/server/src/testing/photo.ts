import sharp from 'sharp';

/** A small JPEG; each shade gives different bytes. */
export const photoOf = (shade: number, width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: { r: shade % 256, g: 120, b: 200 } } })
    .withExif({ IFD0: { ImageDescription: String(shade) } })
    .jpeg();

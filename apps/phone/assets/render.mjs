// Renders every picture in this folder from mark.svg: node apps/phone/assets/render.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));

const PICTURES = [
  { name: 'icon.png', size: 1024, margin: 130, background: '#0B1120' },
  // Android may crop an adaptive icon to a circle that spans 61% of it.
  { name: 'adaptive-icon.png', size: 1024, margin: 216 },
  { name: 'mark.png', size: 512, margin: 0 },
  { name: 'notification-icon.png', size: 96, margin: 4 },
  { name: 'favicon.png', size: 64, margin: 2, background: '#0B1120' },
];

for (const { name, size, margin, background } of PICTURES) {
  const picture = sharp(here('mark.svg'), { density: 144 })
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: background ?? '#0000' });
  await (background ? picture.flatten({ background }) : picture).png().toFile(here(name));
}

import sharp from 'sharp';
import { nth } from './dice';

/** How much lighter (up to 1) or darker (down to -1) the paint is at a point; x and y run from 0 to 1. */
type Shading = (x: number, y: number) => number;

const near = (distance: number, width: number) => Math.exp(-((distance / width) ** 2));

const scratch: Shading = (x, y) => {
  const below = y - (0.53 + 0.5 * (x - 0.6) ** 2);
  return (
    near((x - 0.5) ** 2, 0.045) * (near(below, 0.004) + 0.6 * near(below - 0.03 + 0.02 * x, 0.002)) * 0.9
  );
};
const dent: Shading = (x, y) => near(Math.hypot(x - 0.5, y - 0.56), 0.11) * (y - 0.58) * 11;

const door: Shading = (x, y) => {
  if (y < 0.17 - 0.05 * x || y > 0.92 || Math.hypot(x - 1.05, (y - 1) * 0.75) < 0.22) return -0.88;
  if (Math.abs(x - 0.74) < 0.09 && Math.abs(y - 0.3) < 0.022) return 0.75 - (y - 0.28) * 12;
  const seams = near(x - 0.1 - 0.1 * (y - 0.5) ** 2, 0.004) + near(x - 0.9 + 0.35 * (y - 0.3) ** 2, 0.004);
  return 0.28 * near(y - 0.24, 0.1) - 0.5 * y ** 3 - seams;
};

export const DAMAGES = [
  { zone: 'Left side', description: 'Scratch of about 20 cm on the rear door.', mark: scratch },
  { zone: 'Right side', description: 'Small dent under the door handle.', mark: dent },
];

const PAINTS = [
  [159, 29, 36],
  [30, 78, 140],
  [100, 112, 125],
];
const SIZE = { width: 560, height: 420, channels: 3 } as const;

// Pixel by pixel, because the server turns off sharp's reading of SVG for the whole process.
function draw(mark: Shading, paint: number[], zoom: number): Promise<Buffer> {
  const pixels = new Uint8ClampedArray(SIZE.width * SIZE.height * SIZE.channels);
  let next = 0;
  for (let row = 0; row < SIZE.height; row++)
    for (let column = 0; column < SIZE.width; column++) {
      const x = 0.5 + (column / SIZE.width - 0.5) / zoom;
      const y = 0.5 + (row / SIZE.height - 0.5) / zoom;
      const light = door(x, y) + mark(x, y);
      for (const level of paint) pixels[next++] = level + light * (light > 0 ? 255 - level : level);
    }
  return sharp(pixels, { raw: SIZE }).jpeg().toBuffer();
}

/** A door with a mark on it, from afar and then close up. */
export const drawPhotos = (mark: Shading, paintNumber: number): Promise<Buffer[]> =>
  Promise.all([1, 1.8].map((zoom) => draw(mark, nth(PAINTS, paintNumber), zoom)));

import { PHOTO_LIMITS } from '@fleet/domain';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

// 1600 × 1600 pixels take 7.7 MB uncompressed, so at this quality no picture comes near the 8 MB limit.
const QUALITY = 0.8;

/** An upright JPEG within the photo limits. Rejects if the file is not a picture. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // Measured here, once it is upright: a picker may give no size, or that of the picture on its side.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > PHOTO_LIMITS.pixels) {
      image.release();
      context.resize(width >= height ? { width: PHOTO_LIMITS.pixels } : { height: PHOTO_LIMITS.pixels });
      image = await context.renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

import { createHash } from 'node:crypto';
import { PHOTO_LIMITS } from '@fleet/domain';
import type { Scope, Write } from '../db/scope';
import { forbiddenByRule, invalid, notFound, tooLarge } from '../errors';
import { businessFolder, type FileStore } from '../storage/files';
import { takingTurns } from '../turns';
import { damagesOf } from './queries';
import type { InspectionRow } from './tables';

export const MOST_MEGAPIXELS = 50;

export interface PreparedPhoto {
  name: string;
  jpeg: Buffer;
}

const photoFile = (scope: Scope, inspectionId: string, name = '') =>
  `${businessFolder(scope.business.id)}/photos/${inspectionId}/${name}`;

// Loaded on first use: it costs memory that a server with no uploads need not pay.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  // Only what a camera makes is decoded; a drawing format such as SVG is not a photo.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  return sharp;
}
let loading: ReturnType<typeof loadSharp> | undefined;
const inTurn = takingTurns();

async function toUprightJpeg(upload: Buffer): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  const notAPhoto = (): never => {
    throw invalid({ file: 'This file is not a photo that can be read. Send a JPEG, PNG or WebP image.' });
  };
  if (upload.length === 0) notAPhoto();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(notAPhoto);
  if (width * height > MOST_MEGAPIXELS * 1e6)
    throw tooLarge(`This photo is over the limit of ${MOST_MEGAPIXELS} megapixels.`);
  const { pixels } = PHOTO_LIMITS;
  return image
    .autoOrient()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(notAPhoto);
}

/** Upright, at most 1600 px, with no metadata. One is converted at a time, which bounds memory. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto> {
  const jpeg = await inTurn(() => toUprightJpeg(upload));
  return {
    name: `${createHash('sha256').update(upload).digest('hex').slice(0, 32)}.jpg`,
    jpeg,
  };
}

export async function addPhoto(
  tx: Write,
  files: FileStore,
  { inspectionId, damageIndex }: { inspectionId: string; damageIndex: number },
  { name, jpeg }: PreparedPhoto,
): Promise<string> {
  const damages = damagesOf(await tx.get('inspections', inspectionId));
  const damage = damages[damageIndex];
  if (!damage)
    throw invalid({ damageIndex: `This inspection has ${damages.length} damages, numbered from 0.` });
  if (damage.photos.includes(name)) return name;
  if (damage.photos.length >= PHOTO_LIMITS.perDamage) {
    throw forbiddenByRule(
      'too_many_photos',
      `A damage holds at most ${PHOTO_LIMITS.perDamage} photos.`,
      'file',
    );
  }
  // The file comes first: a crash may leave one unlisted, but never a listed one missing.
  await files.write(photoFile(tx, inspectionId, name), jpeg);
  damage.photos.push(name);
  await tx.patch('inspections', inspectionId, { damages: JSON.stringify(damages) });
  return name;
}

export async function readPhoto(
  scope: Scope,
  files: FileStore,
  inspectionId: string,
  name: string,
): Promise<Buffer> {
  const isListed = damagesOf(await scope.get('inspections', inspectionId)).some(({ photos }) =>
    photos.includes(name),
  );
  const jpeg = isListed && (await files.read(photoFile(scope, inspectionId, name)));
  if (!jpeg) throw notFound('photo');
  return jpeg;
}

export async function removePhotos(
  scope: Scope,
  files: FileStore,
  inspectionIds: InspectionRow['id'][],
): Promise<void> {
  for (const id of inspectionIds) await files.remove(photoFile(scope, id));
}

import { PHOTO_LIMITS } from '@fleet/domain';
import { useState } from 'react';
import { choosePhotos, mayUseCamera, takePhoto } from '@/services/camera';
import { compressPhoto } from '@/services/photo-compression';
import { countPhotos } from './wording';

export type PhotoSource = 'camera' | 'library';

const LIMIT = `A damage holds at most ${PHOTO_LIMITS.perDamage} photos.`;
const NOT_A_PHOTO = 'That file is not a photo that can be read. Choose a JPEG or PNG picture.';
const NO_CAMERA = 'The camera did not open. Choose a photo from the library instead.';

/** Gets photos from the camera or the library, ready to upload. */
export function usePhotoPicker() {
  const [preparing, setPreparing] = useState(false);
  const [cameraRefused, setCameraRefused] = useState(false);

  async function prepare(originals: string[], room: number) {
    const uris: string[] = [];
    const problems = new Set<string>();
    setPreparing(true);
    // One at a time: a decoded photo takes some 50 MB.
    for (const [index, original] of originals.entries()) {
      if (uris.length === room) {
        problems.add(`${LIMIT} ${countPhotos(originals.length - index)} could not be added.`);
        break;
      }
      try {
        uris.push(await compressPhoto(original));
      } catch {
        problems.add(NOT_A_PHOTO);
      }
    }
    setPreparing(false);
    return { uris, problem: [...problems].join(' ') };
  }

  /** Gives the photos that fit beside the `held` ones, and says what was left out. */
  async function pick(source: PhotoSource, held: number): Promise<{ uris: string[]; problem: string }> {
    const room = PHOTO_LIMITS.perDamage - held;
    if (room <= 0) return { uris: [], problem: `${LIMIT} Remove one to add another.` };
    let usesCamera = source === 'camera';
    try {
      if (usesCamera) {
        usesCamera = await mayUseCamera();
        setCameraRefused(!usesCamera);
      }
      return await prepare(await (usesCamera ? takePhoto() : choosePhotos(room)), room);
    } catch {
      return { uris: [], problem: usesCamera ? NO_CAMERA : NOT_A_PHOTO };
    }
  }

  return { pick, preparing, cameraRefused };
}
export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

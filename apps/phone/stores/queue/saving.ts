import { toIso, type NewInspection } from '@fleet/domain';
import { ApiError, storageFullError } from '../../services/api-error';
import type { Ports } from '../../services/ports';
import type { Records } from '../records';
import type { Queue } from './queue';
import type { Sender } from './sender';
import { changedFields, type Change, type NewBodies, type Patches, type Write } from './write';

export interface Saved {
  id: string;
  /** True if it is on the device only, for now. */
  queued: boolean;
}

export interface SaveOptions {
  /** The write under "Not saved" that this one corrects. */
  unsavedId?: string;
}

export interface NewPhoto {
  damageIndex: number;
  uri: string;
}

interface Options {
  ports: Ports;
  queue: Queue;
  sender: Sender;
  isOnline(): boolean;
  describe(change: Change): string;
}

const withoutUndefined = <Body>(body: Body): Body => JSON.parse(JSON.stringify(body));

/** Every ordinary write: stored first, then sent. Each rejects with the server's refusal, if it comes in time. */
export function createSaving({ ports, queue, sender, isOnline, describe }: Options) {
  function writeOf(change: Change, replaced?: Write): Write {
    return {
      ...change,
      id: replaced?.id ?? ports.newId(),
      order: replaced?.order ?? queue.nextOrder(),
      idempotencyKey: ports.newId(),
      at: toIso(Date.now()),
      label: describe(change),
    };
  }

  /** A photo that is already waiting keeps its file, which the form may be showing. */
  async function keepPhotos(inspection: Write, photos: readonly NewPhoto[]): Promise<Write[]> {
    const { recordId, label } = inspection;
    const waiting = new Map<string | null, Write>();
    const kept: Write[] = [];
    try {
      for (const photo of queue.photosOf(inspection)) waiting.set(await ports.photos.uri(photo.id), photo);
      for (const { damageIndex, uri } of photos) {
        const change: Change = { action: 'photo', kind: 'inspections', recordId, body: { damageIndex } };
        const photo = writeOf(change, waiting.get(uri));
        kept.push({ ...photo, order: queue.nextOrder(), label: `Photo ${kept.length + 1}, ${label}` });
        if (!waiting.has(uri)) await ports.photos.keep(photo.id, uri);
      }
      return kept;
    } catch {
      await queue.remove(kept.filter(({ id }) => !queue.find(id)));
      throw storageFullError();
    }
  }

  function markAwaited(id: string): () => void {
    queue.store.setState(({ awaited }) => ({ awaited: [...awaited, id] }));
    return () =>
      queue.store.setState(({ awaited }) => ({ awaited: awaited.filter((other) => other !== id) }));
  }

  async function submit(change: Change, replaced?: Write, photos: readonly NewPhoto[] = []): Promise<Saved> {
    const write = writeOf(change, replaced);
    const photoWrites = await keepPhotos(write, photos);
    await queue.remove(queue.photosOf(write).filter((old) => !photoWrites.some(({ id }) => id === old.id)));

    const { verdict, giveUp } = sender.verdictOn(write.id, Boolean(replaced));
    const unmark = markAwaited(write.id);
    try {
      // The inspection goes first: if the app dies here, photos without it could never be sent.
      await queue.add([write, ...photoWrites]);
      if (replaced) await queue.release(write.id);
      void sender.send();
      if (!isOnline()) giveUp();
      const outcome = await verdict;
      if (outcome instanceof ApiError) throw outcome;
      return { id: change.recordId, queued: outcome === 'queued' };
    } finally {
      giveUp();
      unmark();
    }
  }

  function unsaved({ unsavedId }: SaveOptions): Write | undefined {
    const write = queue.find(unsavedId);
    return write?.refusal && write;
  }

  function create<K extends keyof NewBodies>(
    kind: K,
    fields: NewBodies[K],
    options: SaveOptions = {},
    photos?: readonly NewPhoto[],
  ): Promise<Saved> {
    const replaced = unsaved(options);
    const recordId = replaced?.recordId ?? fields.id ?? ports.newId();
    const body = withoutUndefined({ ...fields, id: recordId });
    return submit({ action: 'create', kind, recordId, body } as Change, replaced, photos);
  }

  return {
    create,

    /** Sends only the values that differ from `original`, the record as the user saw it. */
    async update<K extends keyof Patches>(
      kind: K,
      original: Records[K],
      values: Patches[K],
      options: SaveOptions = {},
    ): Promise<Saved> {
      const body = changedFields(original, values);
      const replaced = unsaved(options);
      if (!replaced && Object.keys(body).length === 0) return { id: original.id, queued: false };
      return submit({ action: 'update', kind, recordId: original.id, body } as Change, replaced);
    },

    remove: (kind: 'vehicles' | 'clients' | 'bookings', recordId: string): Promise<Saved> =>
      submit({ action: 'delete', kind, recordId }),

    saveInspection(inspection: NewInspection, photos: readonly NewPhoto[] = [], options?: SaveOptions) {
      const damages = inspection.damages.map((damage, index) => ({
        ...damage,
        photoCount: photos.filter(({ damageIndex }) => damageIndex === index).length,
      }));
      const at = inspection.at ?? toIso(Date.now());
      return create('inspections', { ...inspection, damages, at }, options, photos);
    },

    async sendAgain(id: string): Promise<void> {
      await queue.release(id);
      await sender.send();
    },

    async discard(id: string): Promise<void> {
      const write = unsaved({ unsavedId: id });
      if (write) await queue.discard(write);
    },
  };
}
export type Saving = ReturnType<typeof createSaving>;

import { createStore } from 'zustand/vanilla';
import { storageFullError } from '../../services/api-error';
import { keysUnder, readJson, type Ports } from '../../services/ports';
import { dependsOn, isPhoto, isWaiting, type Write } from './write';

export interface QueueState {
  /** In the order they were made. */
  writes: readonly Write[];
  /** Writes whose form is still waiting for the server's answer. Until then, nothing else shows them. */
  awaited: readonly string[];
}

const HELD = 'held';
const withoutRefusal = ({ refusal, heldBy, failures, ...write }: Write): Write => write;

/** One account's writes. Each is a value of its own on the device, apart from the cache, and never evicted. */
export class Queue {
  readonly store = createStore<QueueState>(() => ({ writes: [], awaited: [] }));
  private readonly prefix: string;
  private lastOrder = 0;

  constructor(
    private readonly ports: Ports,
    owner: string,
    private readonly makeRoom: () => Promise<void>,
  ) {
    this.prefix = `fleet.queue.${owner}.`;
  }

  get writes(): readonly Write[] {
    return this.store.getState().writes;
  }

  find(id: string | undefined): Write | undefined {
    return this.writes.find((write) => write.id === id);
  }

  /** The photos that go with an inspection not yet saved. */
  photosOf({ action, recordId }: Write): Write[] {
    return action === 'create' ? this.writes.filter((w) => isPhoto(w) && w.recordId === recordId) : [];
  }

  nextOrder(): number {
    return (this.lastOrder = Math.max(this.lastOrder + 1, Date.now()));
  }

  async open(): Promise<void> {
    const { storage } = this.ports;
    const keys = await keysUnder(storage, this.prefix);
    const stored = await Promise.all(keys.map((key) => readJson<Write>(storage, key)));
    this.show(stored.flatMap((write) => write ?? []));
    this.lastOrder = this.writes.at(-1)?.order ?? 0;
  }

  /** Adds writes, or replaces those of the same id. Resolves once they would survive a restart. */
  async add(writes: readonly Write[]): Promise<void> {
    try {
      for (const write of writes) await this.persist(write);
    } catch {
      await this.unpersist(writes.filter(({ id }) => !this.find(id)));
      throw storageFullError();
    }
    this.show(writes);
  }

  /** If a change of state cannot be stored, the stored write is sent again and meets the same answer. */
  async amend(writes: readonly Write[]): Promise<void> {
    if (writes.length) this.show(writes);
    await Promise.allSettled(writes.map((write) => this.persist(write)));
  }

  async remove(writes: readonly Write[]): Promise<void> {
    const ids = new Set(writes.map(({ id }) => id));
    if (ids.size) this.store.setState({ writes: this.writes.filter(({ id }) => !ids.has(id)) });
    await this.unpersist(writes);
  }

  /** Puts a write under "Not saved", with every later one that depends on it. */
  refuse(write: Write, refusal: NonNullable<Write['refusal']>): Promise<void> {
    const unsaved: Write[] = [{ ...write, refusal }];
    for (const later of this.writes) {
      if (later.order <= write.order || isPhoto(later) || isPhoto(write)) continue;
      const needed = unsaved.filter((earlier) => dependsOn(later, earlier));
      if (!needed[0] || !(isWaiting(later) || later.heldBy)) continue;
      unsaved.push({
        ...later,
        heldBy: [...new Set([...(later.heldBy ?? []), ...needed.map(({ id }) => id)])],
        refusal: { code: HELD, message: `It needs “${needed[0].label}”, which was not saved.` },
      });
    }
    return this.amend(unsaved);
  }

  /** Puts a write back in its place in the line, with those that only it was holding. */
  release(id: string): Promise<void> {
    const released = new Set([id]);
    const changed = this.writes.flatMap((write): Write[] => {
      if (write.id === id) return [withoutRefusal(write)];
      if (!write.heldBy?.some((holder) => released.has(holder))) return [];
      const heldBy = write.heldBy.filter((holder) => !released.has(holder));
      if (heldBy.length) return [{ ...write, heldBy }];
      released.add(write.id);
      return [withoutRefusal(write)];
    });
    return this.amend(changed);
  }

  /** What depended on it stays under "Not saved", for the user to decide on. */
  async discard(write: Write): Promise<void> {
    const message = `It needed “${write.label}”, which was discarded.`;
    const orphans = this.writes.flatMap((other): Write[] => {
      if (!other.heldBy?.includes(write.id)) return [];
      const heldBy = other.heldBy.filter((holder) => holder !== write.id);
      return [
        heldBy.length
          ? { ...other, heldBy }
          : { ...other, heldBy: undefined, refusal: { code: HELD, message } },
      ];
    });
    await this.amend(orphans);
    await this.remove([...this.photosOf(write), write]);
  }

  private show(writes: readonly Write[]): void {
    const byId = new Map([...this.writes, ...writes].map((write) => [write.id, write]));
    this.store.setState({ writes: [...byId.values()].sort((a, b) => a.order - b.order) });
  }

  private async persist(write: Write): Promise<void> {
    const store = () => this.ports.storage.setItem(this.prefix + write.id, JSON.stringify(write));
    await store().catch(() => this.makeRoom().then(store));
  }

  private async unpersist(writes: readonly Write[]): Promise<void> {
    const { storage, photos } = this.ports;
    await Promise.allSettled(
      writes.map(async (write) => {
        await storage.removeItem(this.prefix + write.id);
        if (isPhoto(write)) await photos.remove(write.id);
      }),
    );
  }
}

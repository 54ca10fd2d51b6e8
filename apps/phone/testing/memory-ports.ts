import type { PhotoFiles, Storage } from '../services/ports';

/** Storage that refuses what a phone's would, and counts what is written to it. */
export class MemoryStorage implements Storage {
  values = new Map<string, string>();
  writes: string[] = [];
  mostPerValue = Infinity;
  mostInAll = Infinity;

  get size() {
    return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
  }

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key: string) => this.values.get(key) ?? null;
  removeItem = async (key: string) => void this.values.delete(key);
  setItem = async (key: string, value: string) => {
    const growth = value.length - (this.values.get(key)?.length ?? 0);
    if (value.length > this.mostPerValue || this.size + growth > this.mostInAll) throw new Error('Disk full');
    this.values.set(key, value);
    this.writes.push(key);
  };
}

/** `sources` stands for the system's cache folder, where the camera leaves its pictures. */
export class MemoryPhotos implements PhotoFiles {
  sources = new Map<string, Uint8Array<ArrayBuffer>>();
  kept = new Map<string, Uint8Array<ArrayBuffer>>();

  keep = async (id: string, uri: string) =>
    void this.kept.set(
      id,
      this.sources.get(uri) ?? this.kept.get(uri.replace('kept:', '')) ?? new Uint8Array(),
    );
  part = async (id: string) =>
    this.kept.has(id) ? new File([this.kept.get(id)!], `${id}.jpg`, { type: 'image/jpeg' }) : null;
  uri = async (id: string) => (this.kept.has(id) ? `kept:${id}` : null);
  remove = async (id: string) => void this.kept.delete(id);
}

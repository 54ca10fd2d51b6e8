import { del, get, set } from 'idb-keyval';
import type { PhotoFiles } from './ports';

const keyOf = (id: string) => `waiting-photo.${id}`;
const shown = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async keep(id, sourceUri) {
    await set(keyOf(id), await (await fetch(sourceUri)).blob());
  },
  async part(id) {
    const blob = await get<Blob>(keyOf(id));
    return blob ? new File([blob], `${id}.jpg`, { type: 'image/jpeg' }) : null;
  },
  async uri(id) {
    const blob = await get<Blob>(keyOf(id));
    if (blob && !shown.has(id)) shown.set(id, URL.createObjectURL(blob));
    return shown.get(id) ?? null;
  },
  async remove(id) {
    const url = shown.get(id);
    if (url) URL.revokeObjectURL(url);
    shown.delete(id);
    await del(keyOf(id));
  },
};

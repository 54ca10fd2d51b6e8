import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './ports';

// Looked up each time, because iOS moves the app's folder when the app is updated.
const folder = () => new Directory(Paths.document, 'waiting-photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const photoFiles: PhotoFiles = {
  async keep(id, sourceUri) {
    folder().create({ idempotent: true });
    await new File(sourceUri).copy(fileOf(id));
  },
  async part(id) {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },
  async uri(id) {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  },
  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultServer, newId, secrets } from './host';
import { photoFiles } from './photo-files';
import type { Ports } from './ports';

export const devicePorts = (): Ports => ({
  storage: AsyncStorage,
  secrets,
  photos: photoFiles,
  newId,
  defaultServer: defaultServer(),
});

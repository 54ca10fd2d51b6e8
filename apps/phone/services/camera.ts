import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/** Asks the first time. A browser always agrees, and decides for itself when the camera opens. */
export const mayUseCamera = async (): Promise<boolean> => (await requestCameraPermissionsAsync()).granted;

/** Empty if cancelled. */
export const takePhoto = async (): Promise<string[]> =>
  urisOf(await launchCameraAsync({ mediaTypes: ['images'] }));

/** The system's picker needs no permission. Browsers and older Androids may give more than `most`. */
export const choosePhotos = async (most: number): Promise<string[]> =>
  urisOf(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: most,
    }),
  );

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValues } from './ports';

/** A browser has no keychain. */
export const secrets: KeyValues = AsyncStorage;

/** `crypto.randomUUID` exists only under HTTPS, and an office server often has none. */
export const newId = (): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => {
    const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (byte % 16).toString(16);
  });

export const defaultServer = (): string => (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin;

import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { KeyValues } from './ports';

export const secrets: KeyValues = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

export const newId = (): string => randomUUID();

export const defaultServer = (): string => process.env.EXPO_PUBLIC_API_URL ?? '';

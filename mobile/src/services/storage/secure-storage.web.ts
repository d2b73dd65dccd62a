import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain, so secrets live in the origin's own storage. */
export const secureStorage = {
  get: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  set: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),

  watch(key: string, changed: () => void): () => void {
    const listener = (event: StorageEvent) => event.key === key && changed();
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};

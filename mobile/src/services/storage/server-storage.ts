import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverPrefix } from '@/services/api/server';
import type { KeyValueStorage } from './key-value';

/** The current server's part of async-storage. It stays that server's, should the app move to another. */
export function serverStorage(): KeyValueStorage {
  const prefix = serverPrefix();
  const whole = (key: string) => prefix + key;
  const own = (key: string) => key.slice(prefix.length);
  return {
    getAllKeys: async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(own),
    getItem: (key) => AsyncStorage.getItem(whole(key)),
    multiGet: async (keys) =>
      (await AsyncStorage.multiGet(keys.map(whole))).map(([key, value]) => [own(key), value] as const),
    setItem: (key, value) => AsyncStorage.setItem(whole(key), value),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(whole)),
  };
}

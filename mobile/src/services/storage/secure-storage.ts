import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall and async-storage does not, so an item without its mark is from an old install.
const markOf = (key: string) => `secure/${key}`;

export const secureStorage = {
  async get(key: string): Promise<string | null> {
    if (await AsyncStorage.getItem(markOf(key))) return SecureStore.getItemAsync(key, options);
    await SecureStore.deleteItemAsync(key, options);
    return null;
  },

  async set(key: string, value: string): Promise<void> {
    if (!(await AsyncStorage.getItem(markOf(key)))) await AsyncStorage.setItem(markOf(key), '1');
    await SecureStore.setItemAsync(key, value, options);
  },

  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),

  /** Hears what other tabs do to an item. A phone has none. Returns the function that stops listening. */
  watch: (_key: string, _changed: () => void) => (): void => undefined,
};

import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Strings in the iOS keychain or the Android keystore. */
export const secureStore = {
  /** @returns {Promise<string | null>} */
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};

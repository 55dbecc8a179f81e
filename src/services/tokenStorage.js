import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'tokens';
// Refresh tokens rotate, so a copy restored from a backup onto another phone would revoke the session.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps both tokens in one item, so that they are replaced atomically. */
export const tokenStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS)),
  save: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};

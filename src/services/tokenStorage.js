import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'tokens';
// Refresh tokens rotate, so a copy restored from a backup onto another phone would revoke the session.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The iOS keychain outlives an uninstall and AsyncStorage does not, so this item tells a reinstall apart.
const INSTALLATION_KEY = 'hasSavedTokens';

/** Keeps both tokens in one item, so that they are replaced atomically. */
export const tokenStorage = {
  async load() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) await tokenStorage.clear();
    return JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS));
  },

  async save(tokens) {
    await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },

  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};

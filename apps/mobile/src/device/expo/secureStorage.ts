import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../storage';

// The token must be readable when the system starts the app on a locked phone, and must stay out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const INSTALLATION_MARKER_KEY = 'isInstalled';

/** The iOS keychain outlives the app and AsyncStorage does not, so an empty AsyncStorage means a new installation. */
export const expoSecureStorage: SecureStorage = {
  async getItem(key) {
    const isNewInstallation = (await AsyncStorage.getAllKeys()).length === 0;
    if (isNewInstallation) await SecureStore.deleteItemAsync(key, OPTIONS);
    return SecureStore.getItemAsync(key, OPTIONS);
  },

  async setItem(key, value) {
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "../storage";

// Readable during a call with the screen locked, and never copied to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain outlives an uninstall and AsyncStorage does not, so each value has a marker there. */
const getMarkerKey = (key: string) => `secure-storage.${key}`;

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key)))
      return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), "true");
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

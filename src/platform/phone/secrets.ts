import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '../../engine/ports/secrets';

// An install's id stands for one seat of a purchase, so it must not travel to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: Secrets = {
  get: async (key) => (await SecureStore.getItemAsync(key, OPTIONS)) ?? undefined,
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  delete: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

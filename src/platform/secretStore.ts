import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from '@/services/storage/types';

// A queued download may need its source's credentials while the phone is locked.
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStore: SecretStore = {
  getItem: key => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  removeItem: key => deleteItemAsync(key, OPTIONS),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/storage/types';

export const keyValueStorage: KeyValueStorage = {
  async getItem(key) {
    try {
      // Unlike `getItem`, `multiGet` merges concurrent calls into one native call.
      const [entry] = await AsyncStorage.multiGet([key]);
      return entry?.[1] ?? null;
    } catch {
      // One unreadable value fails all of the merged calls.
      return AsyncStorage.getItem(key);
    }
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
};

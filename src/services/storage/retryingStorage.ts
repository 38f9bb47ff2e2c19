import type { KeyValueStorage } from './types';

export interface RetryingStorage extends KeyValueStorage {
  /** Writes the latest value of each key whose write failed. */
  retryFailedWrites(): Promise<void>;
}

/** `setItem` never rejects: it keeps the value for a retry and calls `onWriteFailed`. */
export function createRetryingStorage(
  storage: KeyValueStorage,
  onWriteFailed: () => void,
): RetryingStorage {
  const unwrittenValues = new Map<string, string>();

  async function setItem(key: string, value: string): Promise<void> {
    unwrittenValues.set(key, value);
    try {
      await storage.setItem(key, value);
      if (unwrittenValues.get(key) === value) unwrittenValues.delete(key);
    } catch {
      onWriteFailed();
    }
  }

  return {
    getItem: key => storage.getItem(key),
    setItem,
    removeItem(key) {
      unwrittenValues.delete(key);
      return storage.removeItem(key);
    },
    async retryFailedWrites() {
      for (const [key, value] of unwrittenValues) await setItem(key, value);
    },
  };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../platform';
import { chunks } from '../timing';

/** AsyncStorage binds one SQL variable per key, and SQLite before Android 12 allows 999. */
const MAX_KEYS_PER_QUERY = 900;

export function openKeyValueStore(name: string): KeyValueStore {
  const storage = createAsyncStorage(name);
  return {
    getAllKeys: () => storage.getAllKeys(),
    setMany: entries => storage.setMany(entries),
    clear: () => storage.clear(),

    async getMany(keys) {
      const entries = {};
      for (const batch of chunks(keys, MAX_KEYS_PER_QUERY)) {
        Object.assign(entries, await storage.getMany(batch));
      }
      return entries;
    },

    async removeMany(keys) {
      for (const batch of chunks(keys, MAX_KEYS_PER_QUERY)) {
        await storage.removeMany(batch);
      }
    },
  };
}

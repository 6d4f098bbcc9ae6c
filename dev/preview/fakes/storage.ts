import type { KeyValueStore } from '@levelmark/mobile/services/adapters/storage';
import { createStore, del, get, keys, set } from 'idb-keyval';

interface StorageFailures {
  isFull?: boolean;
  /** Reading a key that contains this text fails. */
  unreadableKeyPart?: string | null;
}

export function createBrowserStore(
  databaseName: string,
  { isFull = false, unreadableKeyPart }: StorageFailures = {},
): KeyValueStore {
  const store = createStore(databaseName, 'values');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => {
      if (unreadableKeyPart && key.includes(unreadableKeyPart))
        throw new Error(`Cannot read ${key}: the value is unreadable`);
      return (await get<string>(key, store)) ?? null;
    },
    setItem: async (key, value) => {
      if (isFull) throw new Error(`Cannot write ${key}: the storage is full`);
      await set(key, value, store);
    },
    removeItem: (key) => del(key, store),
  };
}

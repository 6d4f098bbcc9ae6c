import type { KeyValueStore } from '@levelmark/mobile/services/adapters/storage';
import { createStore, del, get, keys, set } from 'idb-keyval';

export function createBrowserStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'values');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}

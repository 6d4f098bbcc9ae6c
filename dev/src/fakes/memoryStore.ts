import type { KeyValueStore } from '@levelmark/mobile/services/adapters/storage';

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
}

export function createMemoryStore(values = new Map<string, string>()): MemoryStore {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

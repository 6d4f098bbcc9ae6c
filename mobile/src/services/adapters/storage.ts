export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface KeyValueStore extends SecureStore {
  getAllKeys: () => Promise<readonly string[]>;
}
